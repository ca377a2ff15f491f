import { useEffect, useState, type JSX } from 'react';
import { useGetListingQuery } from '../../services/listingsApi';
import type { Listing } from '../../types/api';
import { CardsSkeleton, ErrorState, ScrollContent } from '../common';

interface ListingFormLoaderProps {
  listingId: string;
  onLoad: (listing: Listing) => void;
}

/** Fetches the listing to edit or duplicate. A cached copy could overwrite newer edits. */
export const ListingFormLoader = ({ listingId, onLoad }: ListingFormLoaderProps): JSX.Element => {
  const [mountedAtMs] = useState(Date.now);
  const {
    currentData: listing,
    fulfilledTimeStamp = 0,
    isError,
    error,
    refetch,
  } = useGetListingQuery(listingId);

  useEffect(() => {
    if (listing && fulfilledTimeStamp >= mountedAtMs) {
      onLoad(listing);
    }
  }, [fulfilledTimeStamp, listing, mountedAtMs, onLoad]);

  if (isError) {
    return (
      <ScrollContent>
        <ErrorState error={error} onRetry={refetch} />
      </ScrollContent>
    );
  }
  return <CardsSkeleton heights={[32, 380, 44]} />;
};
