import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type JSX } from 'react';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useCancelTopupMutation } from '../../services/walletApi';
import { ConfirmDialog } from '../common';

interface CancelPaymentDialogProps {
  topupId: string;
  isEnabled: boolean;
}

/** Opens on any attempt to leave the screen: Close, Android Back or the swipe gesture. */
export const CancelPaymentDialog = ({
  topupId,
  isEnabled,
}: CancelPaymentDialogProps): JSX.Element => {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [cancelTopup] = useCancelTopupMutation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  const cancelPayment = async (): Promise<void> => {
    const { stage } = await cancelTopup(topupId).unwrap();
    // A payment that went through meanwhile stays on screen with its outcome.
    if (stage === 'cancelled' && blockedAction) {
      showSnackbar('Payment cancelled. You were not charged.');
      navigation.dispatch(blockedAction);
    }
  };

  return (
    <ConfirmDialog
      isVisible={isEnabled && blockedAction !== null}
      icon={CreditCard}
      title="Cancel this payment?"
      message="You won't be charged, and your balance stays the same."
      confirmLabel="Cancel payment"
      cancelLabel="Keep paying"
      isDestructive
      onConfirm={cancelPayment}
      onClose={() => setBlockedAction(null)}
    />
  );
};
