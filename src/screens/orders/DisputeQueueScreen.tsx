import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Scale from 'lucide-react-native/icons/scale';
import type { JSX } from 'react';
import {
  Card,
  Column,
  Divider,
  EmptyState,
  Icon,
  PagedList,
  Row,
  Screen,
  Text,
  Touchable,
} from '../../components/common';
import { ListingRow } from '../../components/listings/ListingRow';
import { StackHeader } from '../../components/navigation/Header';
import { WaitingTimeBadge } from '../../components/review/WaitingTimeBadge';
import { DISPUTE_CATEGORY_LABELS } from '../../constants/orderLabels';
import type { StackScreenProps } from '../../navigation/types';
import { useListDisputedOrdersInfiniteQuery } from '../../services/ordersApi';
import type { Dispute, Order } from '../../types/api';
import { formatCents } from '../../utils/money';
import { formatHandle } from '../../utils/text';

export const DisputeQueueScreen = ({
  navigation,
}: StackScreenProps<'DisputeQueue'>): JSX.Element => {
  const query = useListDisputedOrdersInfiniteQuery();
  return (
    <Screen
      header={<StackHeader title="Disputes" />}
      offlineMessage="Reconnect to decide disputes."
    >
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <Touchable onPress={() => navigation.navigate('DisputeDetail', { orderId: item.id })}>
            <DisputedOrderCard order={item} />
          </Touchable>
        )}
        emptyState={
          <EmptyState
            icon={Scale}
            title="No open disputes"
            message="Problems that buyers report appear here, oldest first."
          />
        }
      />
    </Screen>
  );
};

const DisputedOrderCard = ({ order }: { order: Order }): JSX.Element => (
  <Card>
    <ListingRow
      listing={order.listing}
      subtitle={`${formatHandle(order.seller.handle)} · ${formatCents(order.priceCents)} ${order.listing.currency}`}
      trailing={<Icon icon={ChevronRight} color="textSecondary" />}
    />
    <Divider />
    {order.dispute && <DisputeExcerpt dispute={order.dispute} />}
  </Card>
);

const DisputeExcerpt = ({ dispute }: { dispute: Dispute }): JSX.Element => (
  <Column gap={4}>
    <Row justify="space-between" isWrapping>
      <Text variant="bodyStrong">{DISPUTE_CATEGORY_LABELS[dispute.category]}</Text>
      <WaitingTimeBadge queuedAt={dispute.createdAt} />
    </Row>
    <Text color="textSecondary" numberOfLines={2}>
      {dispute.description}
    </Text>
  </Column>
);
