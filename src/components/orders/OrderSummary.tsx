import Trophy from 'lucide-react-native/icons/trophy';
import type { JSX } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Order } from '../../types/api';
import { formatCents } from '../../utils/money';
import { getOrderStage } from '../../utils/orderStage';
import { Badge, Icon, Row, Text } from '../common';
import { ListingRow } from '../listings/ListingRow';
import { STAGE_BADGES } from './stageBadges';

// Outside these limits a badge beside the title would leave the title too little room.
const MIN_TRAILING_BADGE_SCREEN_WIDTH = 375;
const MAX_TRAILING_BADGE_LENGTH = 10;

export const OrderSummary = ({ order }: { order: Order }): JSX.Element => {
  const { width, fontScale } = useWindowDimensions();
  const badgeProps = STAGE_BADGES[getOrderStage(order)];
  const isBadgeTrailing =
    width / fontScale >= MIN_TRAILING_BADGE_SCREEN_WIDTH &&
    badgeProps.label.length <= MAX_TRAILING_BADGE_LENGTH;
  const badge = (
    <Row>
      <Badge {...badgeProps} />
    </Row>
  );
  return (
    <ListingRow listing={order.listing} trailing={isBadgeTrailing && badge}>
      <OrderSource order={order} />
      {!isBadgeTrailing && badge}
    </ListingRow>
  );
};

const OrderSource = ({ order }: { order: Order }): JSX.Element => {
  if (order.source === 'draw' && order.role === 'buyer') {
    return (
      <Row gap={4}>
        <Icon icon={Trophy} size={13} color="accentText" />
        <Text variant="captionStrong" color="accentText">
          Won with spot {order.listing.winnerSpot}
        </Text>
      </Row>
    );
  }
  return (
    <Text variant="caption" color="textSecondary">
      {order.source === 'bin' ? 'Buy It Now' : 'All spots sold'} · {formatCents(order.priceCents)}
    </Text>
  );
};
