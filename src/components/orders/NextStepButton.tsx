import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Star from 'lucide-react-native/icons/star';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type JSX } from 'react';
import type { Order } from '../../types/api';
import { getOrderStage } from '../../utils/orderStage';
import { Button, type ButtonProps } from '../common';
import { DeliveryDialog } from './DeliveryDialog';

interface NextStep extends Pick<ButtonProps, 'label' | 'icon'> {
  /** Null for the step that is confirmed in a dialog. */
  routeName: 'OrderAddress' | 'ShipOrder' | 'RateSeller' | null;
}

interface NextStepButtonProps {
  order: Order;
  isInCard?: boolean;
}

/** Returns the one action that the order is waiting for from the viewer, if any. */
export function findNextStep(order: Order): NextStep | null {
  if (order.canEditAddress && order.needsAddress) {
    return order.isDigital
      ? { label: 'Add delivery email', icon: Mail, routeName: 'OrderAddress' }
      : { label: 'Add shipping address', icon: MapPin, routeName: 'OrderAddress' };
  }
  if (order.canShip) {
    return {
      label: order.isDigital ? 'Send order' : 'Ship order',
      icon: order.isDigital ? Mail : Truck,
      routeName: 'ShipOrder',
    };
  }
  if (order.canDeliver) {
    return { label: 'Mark as delivered', icon: PackageCheck, routeName: null };
  }
  return order.canRate ? { label: 'Rate seller', icon: Star, routeName: 'RateSeller' } : null;
}

export const NextStepButton = ({ order, isInCard }: NextStepButtonProps): JSX.Element | null => {
  const navigation = useNavigation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const step = findNextStep(order);
  if (step === null) {
    return null;
  }

  const startStep = (): void => {
    if (step.routeName === null) {
      setIsDialogVisible(true);
    } else {
      navigation.navigate(step.routeName, { orderId: order.id });
    }
  };
  const isOptional = (isInCard === true && order.canRate) || getOrderStage(order) === 'disputed';

  return (
    <>
      <Button
        label={step.label}
        icon={step.icon}
        variant={isOptional ? 'outlined' : 'filled'}
        isSmall={isInCard}
        requiresConnection={step.routeName === null}
        onPress={startStep}
      />
      <DeliveryDialog
        order={order}
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
};
