import { eq } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../../db/database.js';
import { payouts } from '../../db/schema/payouts.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { addMilliseconds, DAY_MS } from '../../utils/time.js';
import { getUserRow } from '../accounts/get-user.js';
import { recordStaffAction } from '../staff-actions/record-staff-action.js';
import { setClosingDueAt } from './close-wallet.js';
import { lockPayout, type PayoutRecord } from './find-payout.js';
import { failPayout } from './finish-payout.js';
import { findReleaseBlocker, OWN_PAYOUT_MESSAGE } from './release-rules.js';

/** Rejected money stays in a closed wallet this long, where a chargeback can still reach it. */
const REQUEUE_DELAY_MS = 7 * DAY_MS;

interface Decision {
  reviewerId: string;
  payoutId: string;
}

export function releasePayout({ db, clock }: Dependencies, decision: Decision): Promise<void> {
  return runTransaction(db, async tx => {
    const payout = await lockUndecidedPayout(tx, decision);
    await assertReleasable(tx, payout);

    const now = clock.getCurrentTime();
    await tx
      .update(payouts)
      .set({ stage: 'sending', releasedAt: now, reconcileDueAt: now })
      .where(eq(payouts.id, payout.id));
    await recordStaffAction(tx, {
      actorId: decision.reviewerId,
      type: 'payout_released',
      subjectId: payout.id,
      createdAt: now,
    });
  });
}

export function rejectPayout(
  { db, clock }: Dependencies,
  decision: Decision & { reason: string },
): Promise<void> {
  const { reviewerId, reason } = decision;
  return runTransaction(db, async tx => {
    const payout = await lockUndecidedPayout(tx, decision);
    const now = clock.getCurrentTime();
    await failPayout(tx, payout, { stage: 'rejected', reason, now });
    if (payout.wallet.closedAt !== null) {
      await setClosingDueAt(tx, payout.userId, addMilliseconds(now, REQUEUE_DELAY_MS));
    }
    await recordStaffAction(tx, {
      actorId: reviewerId,
      type: 'payout_rejected',
      subjectId: payout.id,
      reason,
      createdAt: now,
    });
  });
}

async function lockUndecidedPayout(
  tx: Transaction,
  { reviewerId, payoutId }: Decision,
): Promise<PayoutRecord> {
  const payout = await lockPayout(tx, payoutId);
  if (payout.userId === reviewerId) {
    throw new ApiError(403, 'own_payout', OWN_PAYOUT_MESSAGE);
  }
  if (payout.stage !== 'awaiting_review') {
    throw new ApiError(409, 'payout_already_decided', 'This payout has already been decided.');
  }
  return payout;
}

async function assertReleasable(
  tx: Transaction,
  { userId, email, wallet }: PayoutRecord,
): Promise<void> {
  const { suspensionReason } = await getUserRow(tx, userId);
  const blockedReason = findReleaseBlocker({ ...wallet, email, suspensionReason });
  if (blockedReason !== null) {
    throw new ApiError(409, 'payout_blocked', blockedReason);
  }
}
