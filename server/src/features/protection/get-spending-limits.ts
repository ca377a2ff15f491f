import type { Dependencies } from '../../dependencies.js';
import { getUser } from '../accounts/get-user.js';
import { isSelfExcluded } from '../accounts/restrictions.js';
import { sumRecentTransactions } from './recent-totals.js';
import type { SpendingLimits } from './schemas.js';
import { computeRemainingCents, getTopupLimit } from './topup-limit.js';

export async function getSpendingLimits(
  { db, clock }: Dependencies,
  userId: string,
): Promise<SpendingLimits> {
  const now = clock.getCurrentTime();
  const [user, { limitCents, pendingLimit }, totals] = await Promise.all([
    getUser(db, userId),
    getTopupLimit(db, userId, now),
    sumRecentTransactions(db, userId, now),
  ]);
  return {
    ...totals,
    limitCents,
    pendingLimit,
    remainingCents:
      limitCents === null ? null : computeRemainingCents(limitCents, totals.topupCents),
    selfExcludedUntil: isSelfExcluded(user, now) ? user.selfExcludedUntil : null,
  };
}
