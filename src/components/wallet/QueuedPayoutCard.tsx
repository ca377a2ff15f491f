import Landmark from 'lucide-react-native/icons/landmark';
import type { JSX } from 'react';
import type { QueuedPayout } from '../../types/api';
import { formatCents } from '../../utils/money';
import { formatHandle } from '../../utils/text';
import { formatDate } from '../../utils/time';
import { Avatar, Button, Card, Column, Divider, ListRow, Notice, Row, Text } from '../common';
import { WaitingTimeBadge } from '../review/WaitingTimeBadge';

export type PayoutDecision = 'release' | 'reject';

const KIND_LABELS = { withdrawal: 'First withdrawal', closing: 'Closing payout' };

interface QueuedPayoutCardProps {
  payout: QueuedPayout;
  onOpenMember: () => void;
  onDecide: (decision: PayoutDecision) => void;
}

export const QueuedPayoutCard = ({
  payout,
  onOpenMember,
  onDecide,
}: QueuedPayoutCardProps): JSX.Element => {
  const { member, blockedReason } = payout;
  return (
    <Card gap={8}>
      <PayoutHeading payout={payout} />
      <Column gap={0}>
        <Divider />
        <ListRow
          leading={<Avatar handle={member.handle} />}
          title={formatHandle(member.handle)}
          subtitle={`Joined ${formatDate(member.createdAt)}`}
          onPress={member.handle === null ? undefined : onOpenMember}
        />
        <Divider />
        <ListRow icon={Landmark} title="PayPal" subtitle={payout.email ?? 'No destination'} />
      </Column>
      {blockedReason !== null && <Notice tone="accent" message={blockedReason} />}
      {payout.canReject && (
        <Row gap={12}>
          <Button
            label="Reject"
            variant="dangerOutlined"
            isSmall
            isFlexible
            requiresConnection
            onPress={() => onDecide('reject')}
          />
          <Button
            label="Release"
            isSmall
            isFlexible
            requiresConnection
            isDisabled={!payout.canRelease}
            onPress={() => onDecide('release')}
          />
        </Row>
      )}
    </Card>
  );
};

const PayoutHeading = ({ payout }: { payout: QueuedPayout }): JSX.Element => (
  <Column gap={0}>
    <Row justify="space-between">
      <Text variant="overline" color="textSecondary">
        {KIND_LABELS[payout.kind]}
      </Text>
      <WaitingTimeBadge queuedAt={payout.createdAt} />
    </Row>
    <Row accessible align="baseline">
      <Text variant="title1">{formatCents(payout.amountCents)}</Text>
      <Text variant="label" color="textSecondary">
        {payout.currency}
      </Text>
    </Row>
  </Column>
);
