import { count, eq } from 'drizzle-orm';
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
  const { suspensionReason, ...listingCounts } = getSingleRow(
    await db
      .select({
        suspensionReason: users.suspensionReason,
        approvedListingCount: count(listings.liveAt),
        // Only a reviewer's cancellation has a reason.
        staffCancellationCount: count(listings.cancelReason),
      })
      .from(users)
      .leftJoin(listings, eq(listings.sellerId, users.id))
      .where(eq(users.id, sellerId))
      .groupBy(users.id),
  );
  return {
    ...listingCounts,
    ...(await getSellerHistory(db, sellerId)),
    isSuspended: suspensionReason !== null,
  };
}
