import Star from 'lucide-react-native/icons/star';
import type { JSX } from 'react';
import { EmptyState, PagedList, Screen } from '../../components/common';
import { RatingCard } from '../../components/discovery/RatingCard';
import { RatingDistribution } from '../../components/discovery/RatingDistribution';
import { StackHeader } from '../../components/navigation/Header';
import type { StackScreenProps } from '../../navigation/types';
import {
  useGetSellerProfileQuery,
  useListSellerRatingsInfiniteQuery,
} from '../../services/sellersApi';

export const SellerRatingsScreen = ({ route }: StackScreenProps<'SellerRatings'>): JSX.Element => {
  const { currentData: profile, refetch: refetchProfile } = useGetSellerProfileQuery(
    route.params.userId,
  );
  const query = useListSellerRatingsInfiniteQuery(route.params.userId);
  return (
    <Screen header={<StackHeader title="Ratings" />} offlineMessage="Reconnect to see the latest.">
      <PagedList
        query={{ ...query, refetch: () => Promise.all([refetchProfile(), query.refetch()]) }}
        ListHeaderComponent={
          profile && profile.ratingCount > 0 ? <RatingDistribution profile={profile} /> : undefined
        }
        renderItem={({ item }) => <RatingCard rating={item} />}
        emptyState={
          <EmptyState
            icon={Star}
            title="No ratings yet"
            message="Buyers can rate an order once it's delivered."
          />
        }
      />
    </Screen>
  );
};
