import { StackActions, useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Timer from 'lucide-react-native/icons/timer';
import type { JSX } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Checkout, CheckoutStatus } from '../../hooks/useCheckout';
import { UNCONFIRMED_PAYMENT_TEXT } from '../../hooks/useWalletPayment';
import { formatCents } from '../../utils/money';
import { ActionBar, Button, ErrorNotice, Notice, Text, type ButtonProps } from '../common';

/** On a shorter screen the refund notice is out of view, so the action bar repeats it. */
const MIN_UNSCROLLED_HEIGHT = 800;

const STATUS_NOTICES: Partial<Record<CheckoutStatus, { title: string; message: string }>> = {
  unconfirmed: UNCONFIRMED_PAYMENT_TEXT,
  spots_taken: { title: 'Some spots were taken', message: "You haven't been charged." },
  listing_closed: { title: 'This listing has closed', message: "You haven't been charged." },
};

interface CheckoutActionProps {
  listingId: string;
  checkout: Checkout;
}

/** The one next step for the checkout's status, below the reason for it. */
export const CheckoutAction = ({ listingId, checkout }: CheckoutActionProps): JSX.Element => {
  const navigation = useNavigation();
  const { status, totalCents, shortfallCents } = checkout;
  const isShortScreen = useWindowDimensions().height < MIN_UNSCROLLED_HEIGHT;
  const notice = STATUS_NOTICES[status];
  const payButton: ButtonProps = {
    label: `Confirm and pay ${formatCents(totalCents)}`,
    icon: Lock,
    requiresConnection: true,
    onPress: checkout.confirmPurchase,
  };
  const buttons: Record<CheckoutStatus, ButtonProps> = {
    ready: payButton,
    submitted: payButton,
    unconfirmed: { ...payButton, label: 'Retry', icon: RefreshCw },
    spots_taken: { label: 'Pick spots again', onPress: () => navigation.goBack() },
    listing_closed: {
      label: 'Back to listing',
      onPress: () => navigation.dispatch(StackActions.popTo('ListingDetail', { listingId })),
    },
    hold_expired: {
      label: 'Hold again',
      icon: Timer,
      requiresConnection: true,
      onPress: checkout.renewHolds,
    },
    insufficient_funds: {
      label: 'Add funds',
      icon: Plus,
      requiresConnection: true,
      onPress: () => navigation.navigate('AddFunds', { shortfallCents }),
    },
  };

  return (
    <ActionBar>
      {notice && <Notice tone="danger" icon={CircleAlert} {...notice} />}
      {!notice && <ErrorNotice message={checkout.errorMessage} />}
      {status === 'insufficient_funds' && (
        <Text variant="caption" color="textSecondary" align="center">
          Your wallet is {formatCents(shortfallCents)} short.
        </Text>
      )}
      {buttons[status] === payButton && isShortScreen && (
        <Text variant="caption" color="textSecondary" align="center">
          Refunded in full if the listing doesn't fill.
        </Text>
      )}
      <Button {...buttons[status]} />
    </ActionBar>
  );
};
