import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type JSX } from 'react';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useDecideDisputeMutation } from '../../services/ordersApi';
import type { DisputeReview } from '../../types/api';
import { formatCents } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { ActionBar, Button, ReasonDialog, Row } from '../common';

type Action = 'dismiss' | 'refund';

interface DisputeDecisionBarProps {
  review: DisputeReview;
  onDecided: () => void;
}

export const DisputeDecisionBar = ({ review, onDecided }: DisputeDecisionBarProps): JSX.Element => {
  const { order, refundCents, payerCount, canDecide } = review;
  const showSnackbar = useSnackbar();
  const [decideDispute] = useDecideDisputeMutation();
  const [pendingAction, setPendingAction] = useState<Action | null>(null);

  const submitDecision = async (action: Action, reason: string): Promise<void> => {
    await decideDispute({ orderId: order.id, orderStatus: order.status, action, reason }).unwrap();
    showSnackbar(action === 'refund' ? 'Order cancelled and refunded' : 'Dispute dismissed');
    onDecided();
  };

  // The dialogs stay mounted without `canDecide`, so that one can explain a refusal.
  return (
    <>
      {canDecide && (
        <ActionBar>
          <Row gap={12} align="stretch">
            <Button
              label="Dismiss"
              variant="outlined"
              requiresConnection
              onPress={() => setPendingAction('dismiss')}
            />
            <Button
              label="Cancel and refund"
              variant="dangerOutlined"
              isFlexible
              requiresConnection
              onPress={() => setPendingAction('refund')}
            />
          </Row>
        </ActionBar>
      )}
      <ReasonDialog
        isVisible={pendingAction === 'dismiss'}
        icon={Scale}
        title="Dismiss this dispute?"
        message="The order's deadlines resume, and the buyer can't report it again. Both parties see your reason."
        confirmLabel="Dismiss dispute"
        cancelLabel="Go back"
        onConfirm={reason => submitDecision('dismiss', reason)}
        onClose={() => setPendingAction(null)}
      />
      <ReasonDialog
        isVisible={pendingAction === 'refund'}
        icon={RotateCcw}
        title="Cancel this order?"
        message={`${formatCents(refundCents)} ${order.listing.currency} goes back to ${formatCount(payerCount, 'member')}, and the seller earns nothing. Both parties see your reason.`}
        confirmLabel={`Refund ${formatCents(refundCents)}`}
        cancelLabel="Go back"
        isDestructive
        onConfirm={reason => submitDecision('refund', reason)}
        onClose={() => setPendingAction(null)}
      />
    </>
  );
};
