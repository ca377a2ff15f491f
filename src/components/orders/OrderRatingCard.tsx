import Star from 'lucide-react-native/icons/star';
import type { JSX } from 'react';
import type { Order } from '../../types/api';
import { Card, Icon, Row, Text } from '../common';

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
        <Row accessible role="img" aria-label={`${rating.stars} out of 5 stars`} gap={2}>
          {[1, 2, 3, 4, 5].map(stars => (
            <Icon
              key={stars}
              icon={Star}
              size={18}
              color="progressHigh"
              isFilled={stars <= rating.stars}
            />
          ))}
        </Row>
      </Row>
      {rating.comment !== null && <Text>{rating.comment}</Text>}
    </Card>
  );
};
