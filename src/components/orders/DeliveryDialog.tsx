import PackageCheck from 'lucide-react-native/icons/package-check';
import type { JSX } from 'react';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useDeliverOrderMutation } from '../../services/ordersApi';
import type { Order } from '../../types/api';
import { getOrderStage } from '../../utils/orderStage';
import { ConfirmDialog } from '../common';

interface DeliveryDialogProps {
  order: Order;
  isVisible: boolean;
  onClose: () => void;
}

export const DeliveryDialog = ({ order, ...props }: DeliveryDialogProps): JSX.Element => {
  const showSnackbar = useSnackbar();
  const [deliverOrder] = useDeliverOrderMutation();

  const confirmDelivery = async (): Promise<void> => {
    await deliverOrder(order.id).unwrap();
    showSnackbar('Marked as delivered');
  };

  return (
    <ConfirmDialog
      icon={PackageCheck}
      title="Did it arrive as described?"
      message={
        getOrderStage(order) === 'disputed'
          ? "This closes the problem you reported and pays the seller. You can't undo it."
          : "This completes the order and pays the seller. You can't report a problem afterwards."
      }
      confirmLabel="Yes, it arrived"
      cancelLabel="Not yet"
      requiresConnection
      onConfirm={confirmDelivery}
      {...props}
    />
  );
};
