import { eq } from 'drizzle-orm';
import { runTransaction, type Queryable, type Transaction } from '../../db/database.js';
import { topupLimits } from '../../db/schema/protection.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { formatCents } from '../../utils/format.js';
import { addMilliseconds, DAY_MS } from '../../utils/time.js';
import { lockWallet } from '../wallet/lock-wallets.js';
import { sumRecentTransactions } from './recent-totals.js';
import type { SpendingLimits } from './schemas.js';

const INCREASE_DELAY_MS = DAY_MS;

type TopupLimit = Pick<SpendingLimits, 'limitCents' | 'pendingLimit'>;

interface NewTopup {
  userId: string;
  amountCents: number;
  now: Date;
}

export async function getTopupLimit(db: Queryable, userId: string, now: Date): Promise<TopupLimit> {
  const [limit] = await db.select().from(topupLimits).where(eq(topupLimits.userId, userId));
  if (!limit?.pendingEffectiveAt) {
    return { limitCents: limit?.limitCents ?? null, pendingLimit: null };
  }
  if (limit.pendingEffectiveAt <= now) {
    return { limitCents: limit.pendingLimitCents, pendingLimit: null };
  }
  return {
    limitCents: limit.limitCents,
    pendingLimit: { limitCents: limit.pendingLimitCents, effectiveAt: limit.pendingEffectiveAt },
  };
}

/**
 * A higher limit, or none, applies after 24 hours. Any other applies at once and cancels a pending
 * increase.
 */
export function setTopupLimit(
  { db, clock }: Dependencies,
  userId: string,
  requestedCents: number | null,
): Promise<void> {
  return runTransaction(db, async tx => {
    await lockWallet(tx, userId);
    const now = clock.getCurrentTime();
    const { limitCents, pendingLimit } = await getTopupLimit(tx, userId, now);
    if (pendingLimit?.limitCents === requestedCents) {
      // A repeated request does not restart the delay.
      return;
    }

    const isIncrease = (requestedCents ?? Infinity) > (limitCents ?? Infinity);
    const changes = isIncrease
      ? {
          limitCents,
          pendingLimitCents: requestedCents,
          pendingEffectiveAt: addMilliseconds(now, INCREASE_DELAY_MS),
        }
      : { limitCents: requestedCents, pendingLimitCents: null, pendingEffectiveAt: null };
    await tx
      .insert(topupLimits)
      .values({ userId, ...changes })
      .onConflictDoUpdate({ target: topupLimits.userId, set: changes });
  });
}

/** The caller holds the wallet lock, so concurrent top-ups cannot exceed the limit together. */
export async function assertWithinTopupLimit(
  tx: Transaction,
  { userId, amountCents, now }: NewTopup,
): Promise<void> {
  const { limitCents } = await getTopupLimit(tx, userId, now);
  if (limitCents === null) {
    return;
  }
  const { topupCents } = await sumRecentTransactions(tx, userId, now);
  const remainingCents = computeRemainingCents(limitCents, topupCents);
  if (amountCents > remainingCents) {
    const message = `You have ${formatCents(remainingCents)} left of your ${formatCents(limitCents)} limit for 30 days.`;
    throw new ApiError(403, 'topup_limit_exceeded', message, { amount: message });
  }
}

export function computeRemainingCents(limitCents: number, topupCents: number): number {
  return Math.max(0, limitCents - topupCents);
}
