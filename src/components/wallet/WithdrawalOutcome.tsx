import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { JSX } from 'react';
import type { Wallet, WalletTransaction } from '../../types/api';
import { formatCents } from '../../utils/money';
import { ActionBar, Button, Column, DetailRow, Divider, Text } from '../common';
import { TransferOutcome, type OutcomeSummary } from './TransferOutcome';

interface WithdrawalOutcomeProps {
  payout: WalletTransaction;
  wallet: Wallet;
  onDone: () => void;
}

export const WithdrawalOutcome = ({
  payout,
  wallet,
  onDone,
}: WithdrawalOutcomeProps): JSX.Element => (
  <>
    <TransferOutcome {...summarizePayout(payout)}>
      <DetailRow label="Amount" value={`${formatCents(-payout.amountCents)} ${wallet.currency}`} />
      <Divider />
      <Column accessible gap={2}>
        <Text color="textSecondary">To your PayPal account</Text>
        <Text variant="bodyStrong">{wallet.payoutEmail}</Text>
      </Column>
    </TransferOutcome>
    <ActionBar>
      <Button label="Done" onPress={onDone} />
    </ActionBar>
  </>
);

function summarizePayout({ status, payoutStage }: WalletTransaction): OutcomeSummary {
  if (status === 'failed') {
    return {
      icon: CircleAlert,
      tone: 'danger',
      title: 'Withdrawal failed',
      message: 'The money is back in your wallet.',
    };
  }
  if (payoutStage === 'awaiting_review') {
    return {
      icon: ShieldCheck,
      tone: 'accent',
      title: 'Withdrawal in review',
      message:
        "Our staff check the first withdrawal to each address. We'll tell you when it's paid.",
    };
  }
  return {
    icon: Check,
    tone: 'success',
    title: 'On its way',
    message: "We'll tell you when it's paid. If it fails, the money returns to your wallet.",
  };
}
