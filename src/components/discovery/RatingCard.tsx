import type { JSX } from 'react';
import type { SellerRating } from '../../types/api';
import { formatHandle } from '../../utils/text';
import { formatDate } from '../../utils/time';
import { Avatar, Card, Column, Row, Text } from '../common';
import { StarRow } from './StarRow';

export const RatingCard = ({ rating }: { rating: SellerRating }): JSX.Element => (
  <Card>
    <Row gap={12}>
      <Avatar handle={rating.buyerHandle} />
      <Column gap={2} isFlexible>
        <Text variant="bodyStrong" numberOfLines={1}>
          {formatHandle(rating.buyerHandle)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatDate(rating.createdAt)}
        </Text>
      </Column>
      <StarRow value={rating.stars} />
    </Row>
    {rating.comment ? <Text>{rating.comment}</Text> : null}
  </Card>
);
