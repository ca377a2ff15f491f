import { useState } from 'react';
import { toApiError } from '../services/apiError';
import { useIdempotencyKey } from './useIdempotencyKey';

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

/** Sends one payment. Every attempt has the same idempotency key, so a retry cannot pay twice. */
export function useWalletPayment<Input, Result>(
  sendRequest: (request: Input & { idempotencyKey: string }) => { unwrap: () => Promise<Result> },
  input: Input,
): WalletPayment<Result> {
  const { getKey } = useIdempotencyKey();
  const [paymentStatus, setPaymentStatus] = useState<PaymentStatus>('unpaid');

  const submitPayment = async (): Promise<Result> => {
    if (paymentStatus === 'unpaid') {
      setPaymentStatus('submitted');
    }
    try {
      return await sendRequest({ ...input, idempotencyKey: getKey(input) }).unwrap();
    } catch (error) {
      const { status } = toApiError(error);
      setPaymentStatus(status === null || status >= 500 ? 'unconfirmed' : 'unpaid');
      throw error;
    }
  };

  return { paymentStatus, submitPayment };
}
