import { and, eq, isNull } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { payouts } from '../../db/schema/payouts.js';
import type { Dependencies } from '../../dependencies.js';
import { addMilliseconds, DAY_MS } from '../../utils/time.js';
import { lockPayout, type PayoutRecord } from './find-payout.js';
import { failPayout } from './finish-payout.js';

/** One day less than the provider recognises a repeated request. */
export const RESEND_WINDOW_MS = 29 * DAY_MS;

export async function sendPayout(dependencies: Dependencies, payout: PayoutRecord): Promise<void> {
  const { db, clock, paymentProvider, logger } = dependencies;
  const { id: payoutId, amountCents, email, firstSentAt } = payout;
  const { currency } = payout.wallet;
  const now = clock.getCurrentTime();
  if (email === null) {
    throw new Error(`Payout ${payoutId} has no email`);
  }
  if (firstSentAt !== null && now >= addMilliseconds(firstSentAt, RESEND_WINDOW_MS)) {
    throw new Error(
      `Payout ${payoutId} is unconfirmed since ${firstSentAt.toISOString()}; another request could pay it twice`,
    );
  }

  const isFirstAttempt = await recordFirstAttempt(dependencies, payoutId);
  const submission = await paymentProvider.sendPayout({ payoutId, amountCents, currency, email });
  if (submission.status === 'accepted') {
    const { providerPayoutId } = submission;
    await db.update(payouts).set({ providerPayoutId }).where(eq(payouts.id, payoutId));
    return;
  }

  logger.error({ payoutId, errorName: submission.errorName, isFirstAttempt }, 'Payout refused');
  // The refusal of a repeat does not prove that an earlier, unanswered request paid nothing.
  if (isFirstAttempt) {
    await failRefusedPayout(dependencies, payoutId);
  }
}

async function recordFirstAttempt({ db, clock }: Dependencies, payoutId: string): Promise<boolean> {
  const { rowCount } = await db
    .update(payouts)
    .set({ firstSentAt: clock.getCurrentTime() })
    .where(and(eq(payouts.id, payoutId), isNull(payouts.firstSentAt)));
  return rowCount === 1;
}

function failRefusedPayout({ db, clock }: Dependencies, payoutId: string): Promise<void> {
  return runTransaction(db, async tx => {
    const payout = await lockPayout(tx, payoutId);
    if (payout.providerPayoutId === null) {
      await failPayout(tx, payout, {
        stage: 'failed',
        reason: "PayPal couldn't send it. Check your PayPal email, or try again later.",
        now: clock.getCurrentTime(),
      });
    }
  });
}
