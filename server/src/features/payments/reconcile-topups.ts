import { and, eq, isNotNull } from 'drizzle-orm';
import { topups } from '../../db/schema/payments.js';
import type { Dependencies } from '../../dependencies.js';
import { processDueRows } from '../../jobs/process-due-rows.js';
import { HOUR_MS, MINUTE_MS } from '../../utils/time.js';
import { failUnapprovedTopup } from './fail-topup.js';
import { findTopup, type TopupRecord } from './find-topup.js';
import { computeReconcileDueAt } from './reconcile-delay.js';
import { settleTopup } from './settle-topup.js';

/** The shortest order lifetime that PayPal documents. */
const APPROVAL_TIMEOUT_MS = 3 * HOUR_MS;
/** How long a member can retry a top-up whose provider order could not be created. */
const ORDER_CREATION_TIMEOUT_MS = 5 * MINUTE_MS;

export function reconcileTopups(dependencies: Dependencies): Promise<number> {
  return processDueRows(dependencies, {
    dueAtColumn: topups.reconcileDueAt,
    retryDelayMs: MINUTE_MS,
    processRow: topupId => reconcileTopup(dependencies, topupId),
  });
}

async function reconcileTopup(dependencies: Dependencies, topupId: string): Promise<void> {
  const { db, clock } = dependencies;
  const topup = await findTopup(db, topupId);
  try {
    await settleTopup(dependencies, topupId);
    if (isPastTimeout(topup, clock.getCurrentTime())) {
      await failUnapprovedTopup(db, topup, 'expired');
    }
  } finally {
    await db
      .update(topups)
      .set({ reconcileDueAt: computeReconcileDueAt(topup.createdAt, clock.getCurrentTime()) })
      .where(and(eq(topups.id, topupId), isNotNull(topups.reconcileDueAt)));
  }
}

function isPastTimeout({ providerOrderId, createdAt }: TopupRecord, now: Date): boolean {
  const timeoutMs = providerOrderId === null ? ORDER_CREATION_TIMEOUT_MS : APPROVAL_TIMEOUT_MS;
  return now.getTime() - createdAt.getTime() >= timeoutMs;
}
