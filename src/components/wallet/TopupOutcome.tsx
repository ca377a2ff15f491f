import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { JSX } from 'react';
import { useGetWalletQuery } from '../../services/walletApi';
import type { Topup, TopupStage } from '../../types/api';
import { formatCents } from '../../utils/money';
import { ActionBar, Button, DetailRow, Divider, ErrorNotice } from '../common';
import { METHOD_LABELS } from './describeTransaction';
import { TransferOutcome, type OutcomeSummary } from './TransferOutcome';

const NOT_CHARGED = 'You were not charged.';

const SUMMARIES: Record<TopupStage, OutcomeSummary> = {
  // Shown only when the provider never supplied a payment page.
  awaiting_approval: {
    icon: X,
    tone: 'neutral',
    title: 'Payment not started',
    message: NOT_CHARGED,
  },
  capturing: {
    icon: Clock,
    tone: 'accent',
    title: 'Confirming payment',
    message:
      "You don't need to pay again or wait here. The funds are added as soon as the provider confirms.",
  },
  credited: {
    icon: Check,
    tone: 'success',
    title: 'Funds added',
    message: 'They are in your wallet and ready to use.',
  },
  declined: { icon: CircleAlert, tone: 'danger', title: 'Payment declined', message: NOT_CHARGED },
  cancelled: { icon: X, tone: 'neutral', title: 'Payment cancelled', message: NOT_CHARGED },
  expired: { icon: Clock, tone: 'neutral', title: 'Payment expired', message: NOT_CHARGED },
};

interface TopupOutcomeProps {
  topup: Topup;
  doneLabel: string;
  onDone: () => void;
  onRetry: () => void;
}

export const TopupOutcome = ({
  topup,
  doneLabel,
  onDone,
  onRetry,
}: TopupOutcomeProps): JSX.Element => {
  const { stage } = topup;
  const canRetry = stage !== 'credited' && stage !== 'capturing';
  return (
    <>
      <TransferOutcome {...SUMMARIES[stage]}>
        {stage === 'declined' && <ErrorNotice message={topup.failureMessage} />}
        <DetailRow label="Amount" value={formatCents(topup.amountCents)} />
        <DetailRow label="Method" value={METHOD_LABELS[topup.method]} />
        <Divider />
        {/* The key makes the row request the balance again for each stage. */}
        <LatestBalanceRow key={stage} />
      </TransferOutcome>
      <ActionBar>
        {canRetry ? (
          <Button label="Try again" onPress={onRetry} />
        ) : (
          <Button label={doneLabel} onPress={onDone} />
        )}
      </ActionBar>
    </>
  );
};

/** Waits for a new response, because the cached balance predates the payment. */
const LatestBalanceRow = (): JSX.Element => {
  const { currentData: wallet, isFetching, isError } = useGetWalletQuery();
  const isCurrent = wallet !== undefined && !isFetching && !isError;
  return (
    <DetailRow label="Wallet balance" value={isCurrent ? formatCents(wallet.balanceCents) : '–'} />
  );
};
