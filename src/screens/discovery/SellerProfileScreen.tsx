import Tag from 'lucide-react-native/icons/tag';
import type { JSX } from 'react';
import {
  CardsSkeleton,
  Column,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
} from '../../components/common';
import { ListingGrid } from '../../components/discovery/ListingGrid';
import { SectionHeading } from '../../components/discovery/SectionHeading';
import { SellerRatingsPreview } from '../../components/discovery/SellerRatingsPreview';
import { SellerSummary } from '../../components/discovery/SellerSummary';
import { StackHeader } from '../../components/navigation/Header';
import type { StackScreenProps } from '../../navigation/types';
import {
  useGetSellerProfileQuery,
  useListSellerListingsInfiniteQuery,
} from '../../services/sellersApi';

export const SellerProfileScreen = ({ route }: StackScreenProps<'SellerProfile'>): JSX.Element => {
  const profileQuery = useGetSellerProfileQuery(route.params.userId);
  const listingsQuery = useListSellerListingsInfiniteQuery(route.params.userId);
  const refetchQueries = (): unknown =>
    Promise.all([profileQuery.refetch(), listingsQuery.refetch()]);

  return (
    <Screen header={<StackHeader title="Seller" />}>
      <QueryView query={profileQuery}>
        {profile => (
          <ListingGrid
            query={{ ...listingsQuery, refetch: refetchQueries }}
            skeleton={<CardsSkeleton />}
            header={
              <Column>
                <SellerSummary profile={profile} />
                <SellerRatingsPreview profile={profile} />
                <SectionHeading title="Live listings" />
              </Column>
            }
            emptyState={
              <ListGroup>
                <ListRow
                  icon={Tag}
                  tone="neutral"
                  title="Nothing live right now"
                  subtitle="New listings appear here once they're approved."
                />
              </ListGroup>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
};
