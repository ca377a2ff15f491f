import type { Currency } from '../db/schema/columns.js';

export interface PaymentOrderRequest {
  /** A repeated request with the same `topupId` returns the same order. */
  topupId: string;
  amountCents: number;
  currency: Currency;
  method: 'card' | 'paypal';
  returnUrl: string;
  cancelUrl: string;
}

export interface PaymentOrder {
  providerOrderId: string;
  approvalUrl: string;
}

export type PaymentState =
  | { status: 'awaiting_approval' | 'approved' | 'capture_pending' | 'expired' }
  | { status: 'declined'; reason: string | null }
  | { status: 'captured'; captureId: string; amountCents: number; currency: string };

/** A method that throws has an unknown outcome, which callers never treat as a failure. */
export interface PaymentProvider {
  createOrder(request: PaymentOrderRequest): Promise<PaymentOrder>;
  getPaymentState(providerOrderId: string): Promise<PaymentState>;
  /** Takes the approved payment. Repeating the call takes nothing more. */
  captureOrder(providerOrderId: string): Promise<PaymentState>;
}
