import { useNavigation } from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';
import type { JSX } from 'react';
import { UNCONFIRMED_PAYMENT_TEXT, useWalletPayment } from '../../../hooks/useWalletPayment';
import { useBuyItNowMutation } from '../../../services/purchasesApi';
import { useGetWalletQuery } from '../../../services/walletApi';
import type { Listing } from '../../../types/api';
import { formatCents } from '../../../utils/money';
import { RemainingBalanceRow } from '../../checkout/RemainingBalanceRow';
import { Column, ConfirmDialog, DetailRow, Divider, type ConfirmDialogProps } from '../../common';

const CONFIRMATION_TEXT = {
  title: 'Buy it now?',
  message: 'You get the item outright. The listing ends, and every spot sold is refunded.',
};
// "Cancel" would suggest that the payment can still be stopped.
const UNCONFIRMED_TEXT = { ...UNCONFIRMED_PAYMENT_TEXT, cancelLabel: 'Close' };

interface BuyItNowDialogProps extends Pick<ConfirmDialogProps, 'isVisible' | 'onClose'> {
  listing: Listing;
}

export const BuyItNowDialog = ({ listing, ...dialogProps }: BuyItNowDialogProps): JSX.Element => {
  const { id: listingId, binPriceCents, paidCents } = listing;
  const navigation = useNavigation();
  const { data: wallet } = useGetWalletQuery(undefined, { skip: !dialogProps.isVisible });
  const [buyItNow] = useBuyItNowMutation();
  const { paymentStatus, submitPayment } = useWalletPayment(() => buyItNow(listingId));
  const isUnconfirmed = paymentStatus === 'unconfirmed';
  // Until the balance has loaded, the server decides whether it is enough.
  const shortfallCents = wallet ? binPriceCents - paidCents - wallet.balanceCents : 0;

  const addFundsAction = {
    confirmLabel: 'Add funds',
    onConfirm: () => navigation.navigate('AddFunds', { shortfallCents }),
  };
  const payAction = {
    confirmLabel: isUnconfirmed ? 'Retry' : `Pay ${formatCents(binPriceCents)}`,
    onConfirm: async () => {
      const order = await submitPayment();
      navigation.navigate('OrderDetail', { orderId: order.id });
    },
  };

  return (
    <ConfirmDialog
      icon={Zap}
      requiresConnection
      {...(isUnconfirmed ? UNCONFIRMED_TEXT : CONFIRMATION_TEXT)}
      {...(paymentStatus === 'unpaid' && shortfallCents > 0 ? addFundsAction : payAction)}
      {...dialogProps}
    >
      {isUnconfirmed || !wallet ? (
        <DetailRow label="Buy It Now price" value={formatCents(binPriceCents)} />
      ) : (
        <Column gap={8}>
          <DetailRow label="Wallet balance" value={formatCents(wallet.balanceCents)} />
          {paidCents > 0 && (
            <DetailRow
              label="Refund of your spots"
              value={`+${formatCents(paidCents)}`}
              valueColor="success"
            />
          )}
          <DetailRow label="Buy It Now price" value={formatCents(-binPriceCents)} />
          <Divider />
          <RemainingBalanceRow shortfallCents={shortfallCents} />
        </Column>
      )}
    </ConfirmDialog>
  );
};
