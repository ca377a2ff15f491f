import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import { useState, type JSX } from 'react';
import {
  CardsSkeleton,
  ConfirmDialog,
  EmptyState,
  PagedList,
  ReasonDialog,
  Screen,
} from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { QueuedPayoutCard, type PayoutDecision } from '../../components/wallet/QueuedPayoutCard';
import { useSnackbar } from '../../contexts/SnackbarContext';
import type { StackScreenProps } from '../../navigation/types';
import {
  useListPayoutQueueInfiniteQuery,
  useRejectPayoutMutation,
  useReleasePayoutMutation,
} from '../../services/payoutReviewApi';
import type { QueuedPayout } from '../../types/api';
import { formatCents } from '../../utils/money';

const REJECTION_PRESETS = [
  { label: 'Check email', reason: 'Please contact support to confirm your PayPal email.' },
  { label: 'Check sale', reason: 'We are still checking the payments for your sale.' },
];

export const PayoutQueueScreen = ({ navigation }: StackScreenProps<'PayoutQueue'>): JSX.Element => {
  const queueQuery = useListPayoutQueueInfiniteQuery();
  // The payout outlives the decision, so that a closing dialog keeps its text.
  const [selectedPayout, setSelectedPayout] = useState<QueuedPayout | null>(null);
  const [decision, setDecision] = useState<PayoutDecision | null>(null);

  return (
    <Screen
      header={<StackHeader title="Payouts" />}
      offlineMessage="Reconnect to decide on payouts."
    >
      <PagedList
        query={queueQuery}
        skeleton={<CardsSkeleton heights={[230, 230]} />}
        renderItem={({ item: payout }) => (
          <QueuedPayoutCard
            payout={payout}
            onOpenMember={() => navigation.navigate('MemberDetail', { userId: payout.member.id })}
            onDecide={chosenDecision => {
              setSelectedPayout(payout);
              setDecision(chosenDecision);
            }}
          />
        )}
        emptyState={
          <EmptyState
            icon={Banknote}
            title="No payouts to review"
            message="First withdrawals to a new address and balances of deleted accounts wait here."
          />
        }
      />
      {selectedPayout && (
        <DecisionDialogs
          key={selectedPayout.id}
          payout={selectedPayout}
          decision={decision}
          onClose={() => setDecision(null)}
        />
      )}
    </Screen>
  );
};

interface DecisionDialogsProps {
  payout: QueuedPayout;
  decision: PayoutDecision | null;
  onClose: () => void;
}

const DecisionDialogs = ({ payout, decision, onClose }: DecisionDialogsProps): JSX.Element => {
  const showSnackbar = useSnackbar();
  const [releasePayout] = useReleasePayoutMutation();
  const [rejectPayout] = useRejectPayoutMutation();
  const amount = `${formatCents(payout.amountCents)} ${payout.currency}`;
  const rejectionMessage =
    payout.kind === 'closing'
      ? 'The money stays in the closed wallet and returns to this queue in 7 days.'
      : 'The money returns to their wallet, and they see your reason.';

  return (
    <>
      <ConfirmDialog
        isVisible={decision === 'release'}
        icon={Banknote}
        title={`Release ${amount}?`}
        message={`It goes to ${payout.email} and can't be recalled. This member's later withdrawals to that address skip review.`}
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
        message={rejectionMessage}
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
