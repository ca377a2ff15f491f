import { z } from 'zod';
import type { PaymentReversal, PaymentState } from '../payment-provider.js';
import { DECLINE_ISSUES, PROCESSOR_DECLINE_REASONS } from './decline-reasons.js';
import { isPayPalError } from './paypal-error.js';
import { centsSchema, convertRefunds, refundSchema } from './schemas.js';

const captureSchema = z.object({
  id: z.string(),
  status: z.enum(['COMPLETED', 'PENDING', 'DECLINED', 'FAILED', 'REFUNDED', 'PARTIALLY_REFUNDED']),
  amount: z.object({ currency_code: z.string(), value: centsSchema }),
  processor_response: z.object({ response_code: z.string().optional() }).optional(),
});

const paymentsSchema = z.object({
  captures: z.array(captureSchema).default([]),
  refunds: z.array(refundSchema).default([]),
});

const orderSchema = z.object({
  status: z.enum(['CREATED', 'SAVED', 'PAYER_ACTION_REQUIRED', 'APPROVED', 'VOIDED', 'COMPLETED']),
  purchase_units: z.array(z.object({ payments: paymentsSchema.optional() })).default([]),
});

const STATUSES_WITHOUT_CAPTURE = {
  CREATED: 'awaiting_approval',
  SAVED: 'awaiting_approval',
  PAYER_ACTION_REQUIRED: 'awaiting_approval',
  APPROVED: 'approved',
  VOIDED: 'expired',
  COMPLETED: 'capture_pending',
} as const;

/** The capture decides, because a COMPLETED order can hold a declined or pending one. */
export function convertOrder(body: unknown): PaymentState {
  const order = orderSchema.parse(body);
  const payments = order.purchase_units[0]?.payments;
  const capture = payments?.captures[0];
  return payments && capture
    ? convertCapture(capture, convertRefunds(payments.refunds))
    : { status: STATUSES_WITHOUT_CAPTURE[order.status] };
}

/** Returns the state that `error` proves, and throws it again when the outcome is unknown. */
export function convertOrderError(error: unknown): PaymentState {
  if (!isPayPalError(error, 404, 422)) {
    throw error;
  }
  const { issue = '', description = null } = error.detail ?? {};
  if (error.errorName === 'RESOURCE_NOT_FOUND' || issue === 'ORDER_EXPIRED') {
    return { status: 'expired' };
  }
  if (issue === 'ORDER_NOT_APPROVED' || issue === 'PAYER_ACTION_REQUIRED') {
    return { status: 'awaiting_approval', approvalUrl: error.payerActionUrl };
  }
  if (DECLINE_ISSUES.includes(issue)) {
    return { status: 'declined', reason: description };
  }
  throw error;
}

function convertCapture(
  { id, status, amount, processor_response }: z.output<typeof captureSchema>,
  refunds: PaymentReversal[],
): PaymentState {
  if (status === 'PENDING') {
    return { status: 'capture_pending' };
  }
  if (status === 'DECLINED' || status === 'FAILED') {
    const reason = PROCESSOR_DECLINE_REASONS[processor_response?.response_code ?? ''] ?? null;
    return { status: 'declined', reason };
  }
  // REFUNDED means that nothing is left, whether or not the order lists every refund.
  const remainder = { reversalId: `${id}-remainder`, amountCents: amount.value };
  return {
    status: 'captured',
    captureId: id,
    amountCents: amount.value,
    currency: amount.currency_code,
    reversals: status === 'REFUNDED' ? [...refunds, remainder] : refunds,
  };
}
