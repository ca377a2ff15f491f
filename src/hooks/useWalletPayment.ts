import { useState } from 'react';
import { toApiError } from '../services/apiError';

export const UNCONFIRMED_PAYMENT_TEXT = {
  title: "We couldn't confirm your payment",
  message: "Retry to complete it. If it already went through, you won't be charged again.",
};

/** `unconfirmed`: the request was sent, and whether the server took the payment is unknown. */
type PaymentStatus = 'unpaid' | 'submitted' | 'unconfirmed';

interface WalletPayment<Result> {
  paymentStatus: PaymentStatus;
  submitPayment: () => Promise<Result>;
}

/** Tracks one payment. `sendRequest` must be idempotent, because a retry calls it again. */
export function useWalletPayment<Result>(
  sendRequest: () => { unwrap: () => Promise<Result> },
): WalletPayment<Result> {
  const [paymentStatus, setPaymentStatus] = useState<PaymentStatus>('unpaid');

  const submitPayment = async (): Promise<Result> => {
    if (paymentStatus === 'unpaid') {
      setPaymentStatus('submitted');
    }
    try {
      return await sendRequest().unwrap();
    } catch (error) {
      const { status } = toApiError(error);
      setPaymentStatus(status === null || status >= 500 ? 'unconfirmed' : 'unpaid');
      throw error;
    }
  };

  return { paymentStatus, submitPayment };
}
