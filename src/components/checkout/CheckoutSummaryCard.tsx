import type { JSX } from 'react';
import type { Listing } from '../../types/api';
import { formatCents } from '../../utils/money';
import { formatInteger } from '../../utils/text';
import { Card, DetailRow, Divider, Row, Text } from '../common';

interface CheckoutSummaryCardProps {
  listing: Listing;
  pickedCount: number;
  totalCents: number;
}

export const CheckoutSummaryCard = ({
  listing,
  pickedCount,
  totalCents,
}: CheckoutSummaryCardProps): JSX.Element => (
  <Card gap={8}>
    <Text role="heading" variant="headline">
      Summary
    </Text>
    <DetailRow label="Spot price" value={formatCents(listing.spotPriceCents)} />
    <DetailRow label="Spots" value={`× ${formatInteger(pickedCount)}`} />
    <Divider />
    <Row accessible justify="space-between" isWrapping>
      <Text variant="headline">Total</Text>
      <Row gap={6} align="baseline">
        <Text variant="caption" color="textSecondary">
          {listing.currency}
        </Text>
        <Text variant="title2">{formatCents(totalCents)}</Text>
      </Row>
    </Row>
  </Card>
);
