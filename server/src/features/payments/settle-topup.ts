import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { topups } from '../../db/schema/payments.js';
import type { Dependencies } from '../../dependencies.js';
import type { PaymentReversal, PaymentState } from '../../providers/payment-provider.js';
import { captureIfApproved } from './capture-payment.js';
import { applyCapture } from './credit-topup.js';
import { failTopup } from './fail-topup.js';
import { findTopup, type TopupRecord } from './find-topup.js';
import { reverseCredit } from './reverse-credit.js';
import { updateTopup } from './update-topup.js';

/**
 * Reads the payment from the provider, captures it once approved, and applies the outcome once.
 * The return URL, webhooks and reconciliation all end here. `reportedReversals` come from a
 * verified webhook, since the provider's order need not list a chargeback.
 */
export async function settleTopup(
  dependencies: Dependencies,
  topupId: string,
  reportedReversals: PaymentReversal[] = [],
): Promise<void> {
  const { db, clock } = dependencies;
  const topup = await findTopup(db, topupId);
  if (topup.providerOrderId === null) {
    return;
  }
  const payment = await captureIfApproved(dependencies, topup, topup.providerOrderId);
  const listedReversals = payment.status === 'captured' ? payment.reversals : [];

  // One transaction, so that a payment that is already reversed is never spendable.
  await updateTopup(db, topup, async (tx, lockedTopup, wallet) => {
    await applyPaymentState(tx, lockedTopup, payment);
    for (const reversal of [...listedReversals, ...reportedReversals]) {
      await reverseCredit(tx, { topupId, wallet, reversal, now: clock.getCurrentTime() });
    }
  });
}

/** For a waiting payer: a failure is logged and left to reconciliation. */
export async function trySettleTopup(
  dependencies: Dependencies,
  { id, status }: TopupRecord,
): Promise<void> {
  if (status === 'pending') {
    await settleTopup(dependencies, id).catch((error: unknown) => {
      dependencies.logger.error({ err: error, topupId: id }, 'Top-up settlement failed');
    });
  }
}

async function applyPaymentState(
  tx: Transaction,
  topup: TopupRecord,
  payment: PaymentState,
): Promise<void> {
  if (payment.status === 'captured' && topup.status !== 'done') {
    await applyCapture(tx, topup, payment);
    return;
  }
  if (topup.status !== 'pending') {
    return;
  }
  if (payment.status === 'declined') {
    await failTopup(tx, topup.id, 'declined', payment.reason);
  } else if (payment.status === 'expired') {
    await failTopup(tx, topup.id, 'expired');
  } else if (payment.status === 'capture_pending') {
    await tx.update(topups).set({ stage: 'capturing' }).where(eq(topups.id, topup.id));
  }
}
