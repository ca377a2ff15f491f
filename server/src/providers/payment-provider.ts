import type { IncomingHttpHeaders } from 'node:http';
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

/** A refund or chargeback of all or part of a capture. `amountCents` is positive. */
export interface PaymentReversal {
  reversalId: string;
  amountCents: number;
}

export interface CapturedPayment {
  status: 'captured';
  captureId: string;
  /** The captured amount, before `reversals`. */
  amountCents: number;
  currency: string;
  reversals: PaymentReversal[];
}

export type PaymentState =
  /** `approvalUrl` is present when the payer has to continue on another page. */
  | { status: 'awaiting_approval'; approvalUrl?: string }
  | { status: 'approved' | 'capture_pending' | 'expired' }
  | { status: 'declined'; reason: string | null }
  | CapturedPayment;

export interface PayoutRequest {
  /** For 30 days, a repeated request with the same `payoutId` pays nothing more. */
  payoutId: string;
  amountCents: number;
  currency: Currency;
  email: string;
}

export type PayoutSubmission =
  | { status: 'accepted'; providerPayoutId: string }
  /** `errorName` is for the operator's log. */
  | { status: 'refused'; errorName: string };

export type PayoutState =
  | { status: 'pending' | 'unclaimed' | 'paid' }
  /** The funds are back with the sender. This can follow `paid`. */
  | { status: 'failed'; reason: string; email?: string };

export interface WebhookRequest {
  headers: IncomingHttpHeaders;
  rawBody: string;
}

/** Events can repeat and arrive in any order, so they name what changed and callers read its state. */
export type WebhookEvent =
  | { type: 'payment_changed'; providerOrderId: string; reversals: PaymentReversal[] }
  | { type: 'payout_changed'; providerPayoutId: string }
  | { type: 'irrelevant' };

/** A method that throws has an unknown outcome, which callers never treat as a failure. */
export interface PaymentProvider {
  createOrder(request: PaymentOrderRequest): Promise<PaymentOrder>;
  getPaymentState(providerOrderId: string): Promise<PaymentState>;
  /** Takes the approved payment. Repeating the call takes nothing more. */
  captureOrder(providerOrderId: string): Promise<PaymentState>;
  sendPayout(request: PayoutRequest): Promise<PayoutSubmission>;
  getPayoutState(providerPayoutId: string): Promise<PayoutState>;
  /** Returns null unless the provider signed the request. */
  verifyWebhook(request: WebhookRequest): Promise<WebhookEvent | null>;
}
