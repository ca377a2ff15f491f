import type { JSX } from 'react';
import type { Order } from '../../types/api';
import { formatHandle } from '../../utils/text';
import { formatDate } from '../../utils/time';
import { Card, Divider, Row, Text, Touchable } from '../common';
import { OrderSummary } from '../orders/OrderSummary';

interface MemberOrderCardProps {
  order: Order;
  memberId: string;
  onPress: () => void;
}

/** Names the other party, so that a reviewer notices repeated trades between two accounts. */
export const MemberOrderCard = ({
  order,
  memberId,
  onPress,
}: MemberOrderCardProps): JSX.Element => (
  <Touchable onPress={onPress}>
    <Card>
      <OrderSummary order={order} />
      <Divider />
      <Row justify="space-between" isWrapping>
        <Text variant="captionStrong">
          {order.seller.id === memberId
            ? `Buyer: ${formatHandle(order.buyer.handle)}`
            : `Seller: ${formatHandle(order.seller.handle)}`}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatDate(order.createdAt)}
        </Text>
      </Row>
    </Card>
  </Touchable>
);
