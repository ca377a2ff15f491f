import type { JSX } from 'react';
import { DISPUTE_CATEGORY_LABELS } from '../../constants/orderLabels';
import type { Dispute } from '../../types/api';
import { formatDate } from '../../utils/time';
import { Badge, Card, Column, Divider, Row, Text, type BadgeProps } from '../common';

const OUTCOMES: Record<NonNullable<Dispute['outcome']>, { badge: BadgeProps; summary: string }> = {
  dismissed: { badge: { label: 'Dismissed' }, summary: 'We reviewed it, and the order stands' },
  refunded: {
    badge: { label: 'Refunded', tone: 'success' },
    summary: 'We cancelled and refunded the order',
  },
  withdrawn: { badge: { label: 'Withdrawn' }, summary: 'The order was marked as delivered' },
};

const OPEN_BADGE: BadgeProps = { label: 'Open', tone: 'accent' };

interface DisputeEventProps {
  caption: string;
  title: string;
  text: string | null;
}

export const DisputeCard = ({ dispute }: { dispute: Dispute }): JSX.Element => {
  const { category, description, createdAt, resolvedAt, decisionReason } = dispute;
  const outcome = dispute.outcome && OUTCOMES[dispute.outcome];
  return (
    <Card>
      <Row justify="space-between">
        <Text role="heading" variant="headline">
          Reported problem
        </Text>
        <Badge {...(outcome?.badge ?? OPEN_BADGE)} />
      </Row>
      <DisputeEvent
        caption={`Reported ${formatDate(createdAt)}`}
        title={DISPUTE_CATEGORY_LABELS[category]}
        text={description}
      />
      {outcome && resolvedAt !== null && (
        <>
          <Divider />
          <DisputeEvent
            caption={`Closed ${formatDate(resolvedAt)}`}
            title={outcome.summary}
            text={decisionReason}
          />
        </>
      )}
    </Card>
  );
};

const DisputeEvent = ({ caption, title, text }: DisputeEventProps): JSX.Element => (
  <Column gap={2}>
    <Text variant="caption" color="textSecondary">
      {caption}
    </Text>
    <Text variant="bodyStrong">{title}</Text>
    {text !== null && <Text selectable>{text}</Text>}
  </Column>
);
