import type { JSX } from 'react';
import type { Order, OrderEarnings } from '../../types/api';
import { formatCents } from '../../utils/money';
import { getOrderStage } from '../../utils/orderStage';
import { formatDate } from '../../utils/time';
import { Badge, Card, Divider, Row, Text, type BadgeProps } from '../common';
import { FeeRows } from '../selling/FeeRows';

const STATUS_BADGES: Record<OrderEarnings['status'], BadgeProps> = {
  pending: { label: 'Pending', tone: 'accent' },
  released: { label: 'Released', tone: 'success' },
  voided: { label: 'Not paid', tone: 'neutral' },
};

/** Renders nothing for anyone but the seller. */
export const OrderEarningsCard = ({ order }: { order: Order }): JSX.Element | null => {
  const { earnings } = order;
  if (earnings === null) {
    return null;
  }
  return (
    <Card gap={8}>
      <Row justify="space-between">
        <Text role="heading" variant="headline">
          Your earnings
        </Text>
        <Badge {...STATUS_BADGES[earnings.status]} />
      </Row>
      {earnings.status !== 'voided' && <EarningsBreakdown earnings={earnings} />}
      <Text variant="caption" color="textSecondary">
        {describeRelease(order, earnings)}
      </Text>
    </Card>
  );
};

const EarningsBreakdown = ({ earnings }: { earnings: OrderEarnings }): JSX.Element => (
  <>
    <FeeRows priceLabel="Sale price" fees={earnings} />
    <Divider />
    <Row accessible justify="space-between">
      <Text variant="headline">You earn</Text>
      <Text variant="title2" color={earnings.status === 'released' ? 'success' : 'text'}>
        {formatCents(earnings.earningsCents)}
      </Text>
    </Row>
  </>
);

function describeRelease(order: Order, { status, releasedAt, releasesAt }: OrderEarnings): string {
  if (status === 'voided') {
    return 'A cancelled order earns nothing, and you pay no fees.';
  }
  if (releasedAt !== null) {
    return `Added to your wallet on ${formatDate(releasedAt)}.`;
  }
  if (releasesAt !== null) {
    return `Released on delivery, or on ${formatDate(releasesAt)} if that comes first.`;
  }
  return getOrderStage(order) === 'disputed'
    ? 'On hold while we review the reported problem.'
    : 'Released on delivery, or 14 days after you ship.';
}
