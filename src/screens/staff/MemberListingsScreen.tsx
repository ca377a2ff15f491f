import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Tag from 'lucide-react-native/icons/tag';
import type { JSX } from 'react';
import { Card, EmptyState, Icon, PagedList, Screen, Touchable } from '../../components/common';
import { ListingRow } from '../../components/listings/ListingRow';
import { SoldProgress } from '../../components/listings/SoldProgress';
import { StackHeader } from '../../components/navigation/Header';
import type { StackScreenProps } from '../../navigation/types';
import { useListMemberListingsInfiniteQuery } from '../../services/staffApi';
import { formatCents } from '../../utils/money';

export const MemberListingsScreen = ({
  navigation,
  route,
}: StackScreenProps<'MemberListings'>): JSX.Element => {
  const listingsQuery = useListMemberListingsInfiniteQuery(route.params.userId);
  return (
    <Screen
      header={<StackHeader title="Member's listings" />}
      offlineMessage="Reconnect to cancel a listing."
    >
      <PagedList
        query={listingsQuery}
        renderItem={({ item }) => (
          <Touchable onPress={() => navigation.navigate('ReviewDetail', { listingId: item.id })}>
            <Card>
              <ListingRow
                listing={item}
                subtitle={`${formatCents(item.soldCount * item.spotPriceCents)} ${item.currency} paid`}
                trailing={<Icon icon={ChevronRight} color="textSecondary" />}
              />
              <SoldProgress listing={item} />
            </Card>
          </Touchable>
        )}
        emptyState={
          <EmptyState
            icon={Tag}
            title="No live listings"
            message="This member has nothing on sale right now."
          />
        }
      />
    </Screen>
  );
};
