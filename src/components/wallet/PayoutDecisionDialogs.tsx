import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import type { JSX } from 'react';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useRejectPayoutMutation, useReleasePayoutMutation } from '../../services/payoutReviewApi';
import type { QueuedPayout } from '../../types/api';
import { formatCents } from '../../utils/money';
import { ConfirmDialog, ReasonDialog } from '../common';
import type { PayoutDecision } from './QueuedPayoutCard';

const REJECTION_PRESETS = [
  { label: 'Check email', reason: 'Please contact support to confirm your PayPal email.' },
  { label: 'Check sale', reason: 'We are still checking the payments for your sale.' },
];

const DECISION_EFFECTS: Record<QueuedPayout['kind'], Record<PayoutDecision, string>> = {
  withdrawal: {
    release: "This member's later withdrawals to that address skip review.",
    reject: 'The money returns to their wallet, and they see your reason.',
  },
  closing: {
    release: 'It is the balance of a deleted account.',
    reject: 'The money stays in the closed wallet and returns to this queue in 7 days.',
  },
};

interface PayoutDecisionDialogsProps {
  payout: QueuedPayout;
  decision: PayoutDecision | null;
  onClose: () => void;
}

export const PayoutDecisionDialogs = ({
  payout,
  decision,
  onClose,
}: PayoutDecisionDialogsProps): JSX.Element => {
  const showSnackbar = useSnackbar();
  const [releasePayout] = useReleasePayoutMutation();
  const [rejectPayout] = useRejectPayoutMutation();
  const amount = `${formatCents(payout.amountCents)} ${payout.currency}`;
  const effects = DECISION_EFFECTS[payout.kind];

  return (
    <>
      <ConfirmDialog
        isVisible={decision === 'release'}
        icon={Banknote}
        title={`Release ${amount}?`}
        message={`It goes to ${payout.email} and can't be recalled. ${effects.release}`}
        confirmLabel="Release payout"
        requiresConnection
        onConfirm={async () => {
          await releasePayout(payout.id).unwrap();
          showSnackbar('Payout released');
        }}
        onClose={onClose}
      />
      <ReasonDialog
        isVisible={decision === 'reject'}
        icon={Ban}
        title={`Reject ${amount}?`}
        message={effects.reject}
        confirmLabel="Reject payout"
        isDestructive
        presets={REJECTION_PRESETS}
        onConfirm={async reason => {
          await rejectPayout({ payoutId: payout.id, reason }).unwrap();
          showSnackbar('Payout rejected');
        }}
        onClose={onClose}
      />
    </>
  );
};
