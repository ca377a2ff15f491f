import type { JSX } from 'react';
import { CardsSkeleton, QueryView, Screen } from '../../components/common';
import { ListingDetail } from '../../components/listings/detail/ListingDetail';
import { StackHeader } from '../../components/navigation/Header';
import { usePolledListing } from '../../hooks/usePolledListing';
import type { StackScreenProps } from '../../navigation/types';

const SKELETON_HEIGHTS = [220, 56, 120, 120];

export const ListingDetailScreen = ({ route }: StackScreenProps<'ListingDetail'>): JSX.Element => {
  const query = usePolledListing(route.params.listingId);
  const isLoaded = query.currentData !== undefined;

  return (
    <Screen header={isLoaded ? undefined : <StackHeader title="Listing" />} hasDarkTop={isLoaded}>
      <QueryView query={query} skeleton={<CardsSkeleton heights={SKELETON_HEIGHTS} />}>
        {listing => (
          // A link can change `listingId` while a dialog for the previous listing is open.
          <ListingDetail key={listing.id} listing={listing} onRefresh={query.refetch} />
        )}
      </QueryView>
    </Screen>
  );
};
