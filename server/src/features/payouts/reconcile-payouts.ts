import { and, eq, isNotNull } from 'drizzle-orm';
import { payouts } from '../../db/schema/payouts.js';
import type { Dependencies } from '../../dependencies.js';
import { processDueRows } from '../../jobs/process-due-rows.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../utils/time.js';
import { computeReconcileDueAt } from '../payments/reconcile-delay.js';
import { findPayout, type PayoutRecord } from './find-payout.js';
import { sendPayout } from './send-payout.js';
import { settlePayout } from './settle-payout.js';

/** A paid payout is read daily for this long, in case the webhook about its return is missed. */
const RETURN_CHECK_PERIOD_MS = 35 * DAY_MS;

/** Sends the payouts that need no further review, and follows each to its outcome. */
export function reconcilePayouts(dependencies: Dependencies): Promise<number> {
  return processDueRows(dependencies, {
    dueAtColumn: payouts.reconcileDueAt,
    retryDelayMs: 15 * MINUTE_MS,
    processRow: payoutId => reconcilePayout(dependencies, payoutId),
  });
}

async function reconcilePayout(dependencies: Dependencies, payoutId: string): Promise<void> {
  const { db, clock } = dependencies;
  try {
    const payout = await findPayout(db, payoutId);
    if (payout.stage === 'sending' && payout.providerPayoutId === null) {
      await sendPayout(dependencies, payout);
    }
    await settlePayout(dependencies, payoutId);
  } finally {
    const reconcileDueAt = computeNextDueAt(await findPayout(db, payoutId), clock.getCurrentTime());
    await db
      .update(payouts)
      .set({ reconcileDueAt })
      .where(and(eq(payouts.id, payoutId), isNotNull(payouts.reconcileDueAt)));
  }
}

function computeNextDueAt({ stage, firstSentAt }: PayoutRecord, now: Date): Date | null {
  const sentAt = firstSentAt ?? now;
  if (stage !== 'paid') {
    return computeReconcileDueAt(sentAt, now);
  }
  return now < addMilliseconds(sentAt, RETURN_CHECK_PERIOD_MS)
    ? addMilliseconds(now, DAY_MS)
    : null;
}
