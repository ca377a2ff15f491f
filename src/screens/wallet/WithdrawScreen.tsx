import Tag from 'lucide-react-native/icons/tag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type JSX } from 'react';
import { EmptyState, QueryView, Screen, ScrollContent } from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { WithdrawalForm } from '../../components/wallet/WithdrawalForm';
import { WithdrawalOutcome } from '../../components/wallet/WithdrawalOutcome';
import type { StackScreenProps } from '../../navigation/types';
import { useGetWalletQuery } from '../../services/walletApi';
import type { Wallet, WalletTransaction } from '../../types/api';
import { formatCents } from '../../utils/money';

export const WithdrawScreen = ({ navigation }: StackScreenProps<'Withdraw'>): JSX.Element => {
  const walletQuery = useGetWalletQuery();
  const [payout, setPayout] = useState<WalletTransaction | null>(null);

  const renderContent = (wallet: Wallet): JSX.Element => {
    if (payout) {
      return (
        <WithdrawalOutcome payout={payout} wallet={wallet} onDone={() => navigation.goBack()} />
      );
    }
    if (wallet.withdrawableCents === 0) {
      return (
        <ScrollContent onRefresh={walletQuery.refetch}>
          <NothingWithdrawable wallet={wallet} onAddFunds={() => navigation.navigate('AddFunds')} />
        </ScrollContent>
      );
    }
    return (
      <WithdrawalForm
        wallet={wallet}
        onEditMethod={() => navigation.navigate('PayoutMethod')}
        onRequested={setPayout}
      />
    );
  };

  return (
    <Screen header={<StackHeader title="Withdraw" />} offlineMessage="Reconnect to withdraw.">
      <QueryView query={walletQuery}>{renderContent}</QueryView>
    </Screen>
  );
};

interface NothingWithdrawableProps {
  wallet: Wallet;
  onAddFunds: () => void;
}

const NothingWithdrawable = ({ wallet, onAddFunds }: NothingWithdrawableProps): JSX.Element => {
  if (wallet.balanceCents < 0) {
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="urgent"
        title="Withdrawals are paused"
        message={`A reversed payment left your balance at ${formatCents(wallet.balanceCents)}. Bring it above zero to withdraw again.`}
        action={{ label: 'Add funds', requiresConnection: true, onPress: onAddFunds }}
      />
    );
  }
  const message =
    wallet.pendingEarningsCents > 0
      ? `Your ${formatCents(wallet.pendingEarningsCents)} of pending earnings is released on delivery, or 14 days after you ship.`
      : 'Only earnings from your sales can be withdrawn. They are released on delivery, or 14 days after you ship.';
  return <EmptyState icon={Tag} title="Nothing to withdraw yet" message={message} />;
};
