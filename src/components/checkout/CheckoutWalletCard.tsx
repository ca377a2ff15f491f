import Check from 'lucide-react-native/icons/check';
import WalletIcon from 'lucide-react-native/icons/wallet';
import type { JSX } from 'react';
import { formatCents } from '../../utils/money';
import { Badge, Card, Column, Divider, IconCircle, Row, Text } from '../common';
import { RemainingBalanceRow } from './RemainingBalanceRow';

interface CheckoutWalletCardProps {
  balanceCents: number;
  shortfallCents: number;
}

export const CheckoutWalletCard = ({
  balanceCents,
  shortfallCents,
}: CheckoutWalletCardProps): JSX.Element => (
  <Card>
    <Row justify="space-between" isWrapping>
      <Row gap={12}>
        <IconCircle icon={WalletIcon} tone="gold" />
        <Column accessible gap={2}>
          <Text variant="bodyStrong">Pay from wallet</Text>
          <Text variant="caption" color="textSecondary">
            Balance {formatCents(balanceCents)}
          </Text>
        </Column>
      </Row>
      {shortfallCents > 0 ? (
        <Badge tone="danger" label="Too low" />
      ) : (
        <Badge tone="success" icon={Check} label="Enough funds" />
      )}
    </Row>
    <Divider />
    <RemainingBalanceRow shortfallCents={shortfallCents} />
  </Card>
);
