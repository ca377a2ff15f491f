import { and, eq, gt, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { bindParameter, definePreparedQuery } from '../../db/prepared-query.js';
import { holdPeriods } from '../../db/schema/spots.js';
import { ApiError } from '../../http/errors.js';
import { formatCount } from '../../utils/format.js';
import { MINUTE_MS } from '../../utils/time.js';

const MAX_HOLDING_DURATION_MS = 15 * MINUTE_MS;
const COOLDOWN_MS = 5 * MINUTE_MS;

type HoldScope = { listingId: string; userId: string; now: Date };

const isSamePeriod = and(
  eq(holdPeriods.listingId, bindParameter('listingId')),
  eq(holdPeriods.userId, bindParameter('userId')),
);

const selectPeriodQuery = definePreparedQuery('select_hold_period', db =>
  db.select().from(holdPeriods).where(isSamePeriod),
);

const upsertPeriodQuery = definePreparedQuery('upsert_hold_period', db => {
  const period = { durationMs: bindParameter('durationMs'), endsAt: bindParameter('endsAt') };
  return db
    .insert(holdPeriods)
    .values({ listingId: bindParameter('listingId'), userId: bindParameter('userId'), ...period })
    .onConflictDoUpdate({ target: [holdPeriods.listingId, holdPeriods.userId], set: period });
});

const deletePeriodQuery = definePreparedQuery('delete_hold_period', db =>
  db.delete(holdPeriods).where(isSamePeriod),
);

/**
 * Adds a hold that lasts until `heldUntil` to the member's holding time, or throws 429 during the
 * cooldown. The cooldown runs from the end of their last hold, so other members always get
 * `COOLDOWN_MS` in which the spots are free. Any pause of that length resets the holding time.
 */
export async function extendHoldPeriod(
  db: Queryable,
  scope: HoldScope,
  heldUntil: Date,
): Promise<void> {
  const nowMs = scope.now.getTime();
  const [period] = await selectPeriodQuery(db).execute(scope);
  const resetDelayMs = period ? period.endsAt.getTime() + COOLDOWN_MS - nowMs : 0;
  const elapsedMs =
    period && resetDelayMs > 0
      ? period.durationMs - Math.max(0, period.endsAt.getTime() - nowMs)
      : 0;

  if (elapsedMs >= MAX_HOLDING_DURATION_MS) {
    const delay = formatCount(Math.ceil(resetDelayMs / MINUTE_MS), 'minute');
    throw new ApiError(
      429,
      'hold_cooldown',
      `You've held spots here for 15 minutes without buying. You can pick again in ${delay}.`,
    );
  }
  const durationMs = elapsedMs + heldUntil.getTime() - nowMs;
  await upsertPeriodQuery(db).execute({ ...scope, durationMs, endsAt: heldUntil });
}

/** Stops counting holding time at `now`, when the member has released their last hold. */
export async function truncateHoldPeriod(
  db: Queryable,
  { listingId, userId, now }: HoldScope,
): Promise<void> {
  const unusedMs = sql`extract(epoch from ${holdPeriods.endsAt} - ${now}::timestamptz) * 1000`;
  await db
    .update(holdPeriods)
    .set({ durationMs: sql`${holdPeriods.durationMs} - ${unusedMs}`, endsAt: now })
    .where(
      and(
        eq(holdPeriods.listingId, listingId),
        eq(holdPeriods.userId, userId),
        gt(holdPeriods.endsAt, now),
      ),
    );
}

export async function resetHoldPeriod(db: Queryable, scope: HoldScope): Promise<void> {
  await deletePeriodQuery(db).execute(scope);
}
