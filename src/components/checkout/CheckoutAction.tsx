import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Timer from 'lucide-react-native/icons/timer';
import type { JSX } from 'react';
import type { Checkout } from '../../hooks/useCheckout';
import { UNCONFIRMED_PAYMENT_TEXT } from '../../hooks/useWalletPayment';
import { formatCents } from '../../utils/money';
import { Button, Notice, Text } from '../common';

interface CheckoutActionProps {
  checkout: Checkout;
  /** When it is not, the refund rule is repeated above the pay button. */
  isRefundNoticeVisible: boolean;
}

/** The one next step for the checkout's status, below the reason for it. */
export const CheckoutAction = ({
  checkout,
  isRefundNoticeVisible,
}: CheckoutActionProps): JSX.Element => {
  const navigation = useNavigation();
  const { status, totalCents, shortfallCents, confirmPurchase, renewHolds } = checkout;

  if (status === 'hold_expired') {
    return <Button label="Hold again" icon={Timer} requiresConnection onPress={renewHolds} />;
  }
  if (status === 'unconfirmed') {
    return (
      <>
        <Notice tone="danger" icon={CircleAlert} {...UNCONFIRMED_PAYMENT_TEXT} />
        <Button label="Retry" icon={RefreshCw} requiresConnection onPress={confirmPurchase} />
      </>
    );
  }
  if (status === 'insufficient_funds') {
    return (
      <>
        <ActionCaption text={`Your wallet is ${formatCents(shortfallCents)} short.`} />
        <Button
          label="Add funds"
          icon={Plus}
          requiresConnection
          onPress={() => navigation.navigate('AddFunds', { shortfallCents })}
        />
      </>
    );
  }
  return (
    <>
      {!isRefundNoticeVisible && (
        <ActionCaption text="Refunded in full if the listing doesn't fill." />
      )}
      <Button
        label={`Confirm and pay ${formatCents(totalCents)}`}
        icon={Lock}
        requiresConnection
        onPress={confirmPurchase}
      />
    </>
  );
};

const ActionCaption = ({ text }: { text: string }): JSX.Element => (
  <Text variant="caption" color="textSecondary" align="center">
    {text}
  </Text>
);
