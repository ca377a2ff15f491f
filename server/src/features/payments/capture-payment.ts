import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { topups } from '../../db/schema/payments.js';
import type { Dependencies } from '../../dependencies.js';
import type { PaymentState } from '../../providers/payment-provider.js';
import { getUserRow } from '../accounts/get-user.js';
import { isSelfExcluded } from '../accounts/restrictions.js';
import { failTopup } from './fail-topup.js';
import type { TopupRecord } from './find-topup.js';
import { updateTopup } from './update-topup.js';

/** Returns the state of the payment, after capturing it if the payer has approved it. */
export async function captureIfApproved(
  dependencies: Dependencies,
  topup: TopupRecord,
  providerOrderId: string,
): Promise<PaymentState> {
  const { paymentProvider } = dependencies;
  const payment = await paymentProvider.getPaymentState(providerOrderId);
  if (payment.status === 'expired' && topup.stage === 'capturing') {
    // An order that is gone does not prove that its unanswered capture request took nothing.
    throw new Error(
      `Order ${providerOrderId} of top-up ${topup.id} expired with its capture unconfirmed`,
    );
  }
  if (payment.status !== 'approved' || !(await beginCapture(dependencies, topup))) {
    return payment;
  }
  const outcome = await paymentProvider.captureOrder(providerOrderId);
  if (outcome.status === 'awaiting_approval') {
    await requestApprovalAgain(dependencies, topup, outcome.approvalUrl);
  }
  return outcome;
}

/** Returns whether a capture may be requested. If so, the top-up can no longer be cancelled. */
function beginCapture({ db, clock }: Dependencies, topup: TopupRecord): Promise<boolean> {
  return updateTopup(db, topup, async (tx, { id, userId, stage }, wallet) => {
    const isWalletOpen = wallet.closedAt === null;
    if (stage !== 'awaiting_approval') {
      return stage === 'capturing' && isWalletOpen;
    }
    if (!isWalletOpen || (await isMemberRestricted(tx, userId, clock.getCurrentTime()))) {
      await failTopup(tx, id, 'cancelled');
      return false;
    }
    await tx.update(topups).set({ stage: 'capturing' }).where(eq(topups.id, id));
    return true;
  });
}

/** A suspension or self-exclusion can begin while the payment page is open. */
async function isMemberRestricted(tx: Transaction, userId: string, now: Date): Promise<boolean> {
  const user = await getUserRow(tx, userId);
  return user.suspensionReason !== null || isSelfExcluded(user, now);
}

function requestApprovalAgain(
  { db }: Dependencies,
  topup: TopupRecord,
  approvalUrl: string | undefined,
): Promise<void> {
  return updateTopup(db, topup, async (tx, { id, stage }) => {
    if (stage === 'capturing') {
      await tx
        .update(topups)
        .set({ stage: 'awaiting_approval', approvalUrl })
        .where(eq(topups.id, id));
    }
  });
}
