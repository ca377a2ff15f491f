import { and, eq, gt, lte, or, sql } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { bindParameter, definePreparedQuery } from '../../db/prepared-query.js';
import { spots } from '../../db/schema/spots.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { addMilliseconds, MINUTE_MS } from '../../utils/time.js';
import { findListing } from '../listings/find-listing.js';
import { assertVisible } from '../listings/permissions.js';
import { lockWallet } from '../wallet/lock-wallets.js';
import { extendHoldPeriod, truncateHoldPeriod } from './hold-cooldown.js';
import type { ActiveHolds, HoldInput } from './schemas.js';
import { assertCanBuySpots, SpotsTakenError } from './spot-rules.js';

const HOLD_DURATION_MS = 5 * MINUTE_MS;

interface HoldTarget {
  buyer: SessionUser;
  listingId: string;
}

const isOnListing = eq(spots.listingId, bindParameter('listingId'));

/** Holds up to `maxCount` free spots, chosen at random among `spotNumbers` or, if null, among all. */
const holdFreeSpotsQuery = definePreparedQuery('hold_free_spots', db => {
  const spotNumbers = sql`${bindParameter('spotNumbers')}::integer[]`;
  const freeNumbers = db
    .select({ number: spots.number })
    .from(spots)
    .where(
      and(
        isOnListing,
        sql`(${spotNumbers} is null or ${spots.number} = any(${spotNumbers}))`,
        or(eq(spots.state, 'free'), lte(spots.heldUntil, bindParameter('now'))),
      ),
    )
    .orderBy(sql`random()`)
    .limit(sql.placeholder('maxCount'))
    .for('no key update', { skipLocked: true });
  return db
    .update(spots)
    .set({ state: 'held', userId: bindParameter('userId'), heldUntil: bindParameter('heldUntil') })
    .where(and(isOnListing, sql`${spots.number} = any(array${freeNumbers})`));
});

const activeHoldsQuery = definePreparedQuery('select_active_holds', db =>
  db
    .select({ number: spots.number, heldUntil: sql`${spots.heldUntil}`.mapWith(spots.heldUntil) })
    .from(spots)
    .where(
      and(
        isOnListing,
        eq(spots.userId, bindParameter('userId')),
        gt(spots.heldUntil, bindParameter('now')),
      ),
    )
    .orderBy(spots.number),
);

/** Named spots are held all or nothing. A spot that the buyer already holds keeps its expiry. */
export async function holdSpots(
  { db, clock }: Dependencies,
  input: HoldTarget & HoldInput,
): Promise<ActiveHolds> {
  const { buyer, listingId, spotNumbers, randomSpotCount } = input;
  const listing = await findListing(db, listingId);
  const now = clock.getCurrentTime();
  assertCanBuySpots(listing, input, now);

  const scope = { listingId, userId: buyer.id, now };
  const heldUntil = addMilliseconds(now, HOLD_DURATION_MS);
  return runTransaction(db, async tx => {
    const { rowCount } = await holdFreeSpotsQuery(tx).execute({
      ...scope,
      heldUntil,
      spotNumbers: spotNumbers ?? null,
      maxCount: randomSpotCount ?? spotNumbers?.length,
    });
    const hasNewHolds = rowCount !== 0;
    const activeHolds = await activeHoldsQuery(tx).execute(scope);
    const heldNumbers = new Set(activeHolds.map(hold => hold.number));
    const isSatisfied =
      spotNumbers?.every(spotNumber => heldNumbers.has(spotNumber)) ?? hasNewHolds;
    if (!isSatisfied) {
      throw new SpotsTakenError();
    }
    if (hasNewHolds) {
      await extendHoldPeriod(tx, scope, heldUntil);
    }
    return { activeHolds };
  });
}

/** Releases the buyer's hold on `spotNumber` or, without it, all their holds on the listing. */
export async function releaseHolds(
  { db, clock }: Dependencies,
  { buyer, listingId, spotNumber }: HoldTarget & { spotNumber?: number },
): Promise<ActiveHolds> {
  assertVisible(await findListing(db, listingId), buyer);
  const scope = { listingId, userId: buyer.id, now: clock.getCurrentTime() };
  return runTransaction(db, async tx => {
    // The buyer's own purchase may lock the same spots in another order. It holds this lock first.
    await lockWallet(tx, buyer.id);
    await tx
      .update(spots)
      .set({ state: 'free', userId: null, heldUntil: null })
      .where(
        and(
          eq(spots.listingId, listingId),
          spotNumber === undefined ? undefined : eq(spots.number, spotNumber),
          eq(spots.userId, buyer.id),
          eq(spots.state, 'held'),
        ),
      );
    const activeHolds = await activeHoldsQuery(tx).execute(scope);
    if (activeHolds.length === 0) {
      await truncateHoldPeriod(tx, scope);
    }
    return { activeHolds };
  });
}
