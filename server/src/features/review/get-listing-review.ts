import { and, eq, isNotNull, notInArray } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import { users } from '../../db/schema/accounts.js';
import { listings } from '../../db/schema/listings.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { getListing } from '../listings/get-listing.js';
import { getSellerHistory } from '../orders/seller-history.js';
import { findNextListingId } from './review-queue.js';
import type { ListingReview } from './schemas.js';

export async function getListingReview(
  dependencies: Dependencies,
  reviewer: SessionUser,
  listingId: string,
): Promise<ListingReview> {
  const { db } = dependencies;
  const listing = await getListing(dependencies, reviewer, listingId);
  return {
    listing,
    sellerHistory: await getHistoryForReview(db, listing.sellerId),
    canDecide: !listing.isSeller && listing.state === 'pending',
    canModerate: !listing.isSeller && listing.state === 'live',
    nextListingId: await findNextListingId(db, reviewer.id, listingId),
  };
}

async function getHistoryForReview(
  db: Queryable,
  sellerId: string,
): Promise<ListingReview['sellerHistory']> {
  const { suspensionReason } = getSingleRow(
    await db.select().from(users).where(eq(users.id, sellerId)),
  );
  // Both conditions name the state, so that PostgreSQL need not fetch each of the seller's listings.
  const isOwn = eq(listings.sellerId, sellerId);
  const wasApproved = notInArray(listings.state, ['draft', 'pending', 'rejected']);
  // Only a reviewer's cancellation has a reason.
  const wasCancelledByStaff = and(
    eq(listings.state, 'cancelled'),
    isNotNull(listings.cancelReason),
  );
  return {
    approvedListingCount: await db.$count(listings, and(isOwn, wasApproved)),
    staffCancellationCount: await db.$count(listings, and(isOwn, wasCancelledByStaff)),
    ...(await getSellerHistory(db, sellerId)),
    isSuspended: suspensionReason !== null,
  };
}
