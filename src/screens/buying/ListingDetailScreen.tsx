import { useState, type JSX } from 'react';
import { CardsSkeleton, QueryView, Screen } from '../../components/common';
import { ListingDetail } from '../../components/listings/detail/ListingDetail';
import { StackHeader } from '../../components/navigation/Header';
import { usePolledListing } from '../../hooks/usePolledListing';
import type { StackScreenProps } from '../../navigation/types';

const SKELETON_HEIGHTS = [220, 56, 120, 120];

export const ListingDetailScreen = ({ route }: StackScreenProps<'ListingDetail'>): JSX.Element => {
  const query = usePolledListing(route.params.listingId);
  const [isOverPhoto, setIsOverPhoto] = useState(true);
  const isLoaded = query.currentData !== undefined;

  return (
    <Screen
      header={isLoaded ? undefined : <StackHeader title="Listing" />}
      hasDarkTop={isLoaded && isOverPhoto}
    >
      <QueryView query={query} skeleton={<CardsSkeleton heights={SKELETON_HEIGHTS} />}>
        {listing => (
          <ListingDetail
            listing={listing}
            isOverPhoto={isOverPhoto}
            onOverPhotoChange={setIsOverPhoto}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
};
