import { z } from 'zod';
import type { PayoutRequest, PayoutState, PayoutSubmission } from '../payment-provider.js';
import type { PayPalClient } from './paypal-client.js';
import { isPayPalError } from './paypal-error.js';
import { formatDecimal, getLinkedId } from './schemas.js';

const PAYOUTS_PATH = '/v1/payments/payouts';
const FAILED_BATCH_STATUSES = ['DENIED', 'CANCELED'];

/** The item statuses with which the sender keeps or regains the funds. */
const FAILURE_REASONS: Partial<Record<string, string>> = {
  BLOCKED: 'PayPal blocked it.',
  FAILED: "PayPal couldn't pay that account. Check your PayPal email.",
  REFUNDED: 'The PayPal account sent it back.',
  RETURNED: 'Nobody claimed it at PayPal. Check your PayPal email.',
  REVERSED: 'PayPal reversed it.',
};

const itemSchema = z.object({
  transaction_status: z.string().optional(),
  payout_item: z.object({ receiver: z.string() }),
});

const batchSchema = z.object({
  batch_header: z.object({ payout_batch_id: z.string(), batch_status: z.string() }),
  items: z.array(itemSchema).default([]),
});

/** Sends a batch of one item. */
export async function sendPayout(
  client: PayPalClient,
  request: PayoutRequest,
): Promise<PayoutSubmission> {
  try {
    const body = await client.sendRequest(PAYOUTS_PATH, {
      method: 'POST',
      headers: { 'PayPal-Request-Id': request.payoutId },
      body: JSON.stringify(buildBatchBody(request)),
    });
    const providerPayoutId = batchSchema.parse(body).batch_header.payout_batch_id;
    return { status: 'accepted', providerPayoutId };
  } catch (error) {
    return convertPayoutError(error);
  }
}

/** The item decides, because a successful batch can hold an unpaid item. */
export async function getPayoutState(client: PayPalClient, batchId: string): Promise<PayoutState> {
  const batch = batchSchema.parse(await client.sendRequest(`${PAYOUTS_PATH}/${batchId}`));
  const [item] = batch.items;
  const itemStatus = item?.transaction_status ?? 'PENDING';
  const reason = FAILURE_REASONS[itemStatus];
  if (reason !== undefined) {
    return { status: 'failed', reason, email: item?.payout_item.receiver };
  }
  if (itemStatus === 'SUCCESS') {
    return { status: 'paid' };
  }
  if (itemStatus === 'UNCLAIMED') {
    return { status: 'unclaimed' };
  }
  if (FAILED_BATCH_STATUSES.includes(batch.batch_header.batch_status)) {
    return { status: 'failed', reason: "PayPal couldn't send it. Please try again later." };
  }
  return { status: 'pending' };
}

function convertPayoutError(error: unknown): PayoutSubmission {
  if (!isPayPalError(error, 400, 403, 422)) {
    throw error;
  }
  const originalBatchUrl = error.detail?.link[0]?.href;
  if (error.detail?.field === 'SENDER_BATCH_ID' && originalBatchUrl !== undefined) {
    return { status: 'accepted', providerPayoutId: getLinkedId(originalBatchUrl) };
  }
  return { status: 'refused', errorName: error.errorName };
}

function buildBatchBody({ payoutId, amountCents, currency, email }: PayoutRequest): object {
  return {
    sender_batch_header: { sender_batch_id: payoutId, email_subject: 'Your Spotlot payout' },
    items: [
      {
        recipient_type: 'EMAIL',
        receiver: email,
        amount: { currency, value: formatDecimal(amountCents) },
        sender_item_id: payoutId,
      },
    ],
  };
}
