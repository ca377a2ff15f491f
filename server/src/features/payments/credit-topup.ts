import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { topups } from '../../db/schema/payments.js';
import type { CapturedPayment } from '../../providers/payment-provider.js';
import { postLedgerEntries } from '../wallet/ledger.js';
import { failTopup } from './fail-topup.js';
import type { TopupRecord } from './find-topup.js';

/** Also credits a top-up that was recorded as failed: the capture proves that the member paid. */
export async function applyCapture(
  tx: Transaction,
  topup: TopupRecord,
  { captureId, amountCents, currency, reversals }: CapturedPayment,
): Promise<void> {
  if (amountCents === topup.amountCents && currency === topup.currency) {
    await creditTopup(tx, topup, captureId);
    return;
  }
  const reversedCents = reversals.reduce((sum, reversal) => sum + reversal.amountCents, 0);
  if (reversedCents < amountCents) {
    throw new Error(
      `Capture ${captureId} is ${amountCents} ${currency} cents; top-up ${topup.id} expects ${topup.amountCents} ${topup.currency} cents`,
    );
  }
  if (topup.status === 'pending') {
    await failTopup(tx, topup.id, 'declined', 'The payment had the wrong amount and was refunded.');
  }
}

/** `captureId` is null when an operator confirmed the capture. */
export async function creditTopup(
  tx: Transaction,
  topup: TopupRecord,
  captureId: string | null,
): Promise<void> {
  await postLedgerEntries(tx, [{ ...topup, status: 'done', failureMessage: null }]);
  await tx
    .update(topups)
    .set({ stage: 'credited', captureId, reconcileDueAt: null })
    .where(eq(topups.id, topup.id));
}
