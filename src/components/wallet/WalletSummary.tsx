import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import type { Wallet } from '../../types/api';
import { formatCents } from '../../utils/money';
import { Button, Card, Column, Notice, Row, StatisticRow, Text } from '../common';
import { BalanceCard } from './BalanceCard';

interface WalletSummaryProps {
  wallet: Wallet;
  onAddFunds: () => void;
  onWithdraw: () => void;
}

/** Everything on the Wallet screen above the transactions. */
export const WalletSummary = ({
  wallet,
  onAddFunds,
  onWithdraw,
}: WalletSummaryProps): JSX.Element => (
  <Column>
    <BalanceCard label="Balance" amountCents={wallet.balanceCents} currency={wallet.currency}>
      <Row isWrapping>
        <Button
          label="Add funds"
          icon={Plus}
          variant="gold"
          isSmall
          requiresConnection
          style={styles.action}
          onPress={onAddFunds}
        />
        <Button
          label="Withdraw"
          icon={ArrowUpRight}
          variant="onHero"
          isSmall
          requiresConnection
          style={styles.action}
          onPress={onWithdraw}
        />
      </Row>
    </BalanceCard>
    {wallet.balanceCents < 0 && (
      <Notice
        tone="danger"
        icon={TriangleAlert}
        title="Your balance is below zero"
        message="A payment was reversed after you spent it. Add funds to buy or withdraw again."
      />
    )}
    <Card style={styles.earnings}>
      <StatisticRow
        statistics={[
          { label: 'Ready to withdraw', value: formatCents(wallet.withdrawableCents) },
          { label: 'Pending earnings', value: formatCents(wallet.pendingEarningsCents) },
        ]}
      />
    </Card>
    <Text role="heading" variant="title3" style={styles.heading}>
      Transactions
    </Text>
  </Column>
);

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: 8 },
  earnings: { paddingVertical: 12 },
  heading: { marginTop: 4 },
});
