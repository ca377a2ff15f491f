import type { JSX } from 'react';
import type { Order } from '../../types/api';
import { Card, Row, Text } from '../common';
import { StarRow } from '../discovery/StarRow';

/** Renders nothing until the order is rated. */
export const OrderRatingCard = ({ order }: { order: Order }): JSX.Element | null => {
  const { rating, role } = order;
  if (rating === null) {
    return null;
  }
  return (
    <Card gap={8}>
      <Row justify="space-between">
        <Text role="heading" variant="headline">
          {role === 'buyer' ? 'Your rating' : "Buyer's rating"}
        </Text>
        <StarRow value={rating.stars} />
      </Row>
      {rating.comment !== null && <Text>{rating.comment}</Text>}
    </Card>
  );
};
