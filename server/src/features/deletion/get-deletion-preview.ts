import { and, eq, isNull, not, or, sum, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import { listings, type ListingState } from '../../db/schema/listings.js';
import { orders } from '../../db/schema/orders.js';
import { entries } from '../../db/schema/spots.js';
import { getUser } from '../accounts/get-user.js';
import { isSelfExcluded } from '../accounts/restrictions.js';
import { getWallet } from '../wallet/get-wallet.js';
import type { DeletionPreview } from './schemas.js';

export async function getDeletionPreview(
  db: Queryable,
  userId: string,
  now: Date,
): Promise<DeletionPreview> {
  const user = await getUser(db, userId);
  const { balanceCents, payoutEmail } = await getWallet(db, userId);
  const activeSpotCount = await countActiveSpots(db, userId);
  const filledListingCount = await countListings(db, userId, 'filled');
  const openOrderCount = await db.$count(
    orders,
    and(matchOwnOrders(userId), isNull(orders.closedAt)),
  );
  return {
    canDelete: activeSpotCount + filledListingCount + openOrderCount === 0,
    activeSpotCount,
    openOrderCount,
    filledListingCount,
    liveListingCount: await countListings(db, userId, 'live'),
    balanceCents,
    payoutEmail: payoutEmail ?? user.email,
    blocksSignup: isSelfExcluded(user, now) || user.suspensionReason !== null || balanceCents < 0,
  };
}

export function matchOwnOrders(userId: string): SQL | undefined {
  return or(eq(orders.buyerId, userId), eq(orders.sellerId, userId));
}

/** A spot on a drawn listing stays active while cancelling the order would refund it. */
async function countActiveSpots(db: Queryable, userId: string): Promise<number> {
  const totals = await db
    .select({ spotCount: sum(entries.spotCount) })
    .from(entries)
    .leftJoin(orders, eq(orders.listingId, entries.listingId))
    .where(
      and(
        eq(entries.userId, userId),
        not(entries.isRefunded),
        or(eq(entries.status, 'active'), eq(orders.earningsStatus, 'pending')),
      ),
    );
  return Number(getSingleRow(totals).spotCount ?? 0);
}

function countListings(db: Queryable, sellerId: string, state: ListingState): Promise<number> {
  return db.$count(listings, and(eq(listings.sellerId, sellerId), eq(listings.state, state)));
}
