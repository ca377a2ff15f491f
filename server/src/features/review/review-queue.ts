import { and, eq, ne } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { users } from '../../db/schema/accounts.js';
import { listings } from '../../db/schema/listings.js';
import { fetchPage, mapPage } from '../../http/pagination.js';
import { listingSummaryColumns, toListingSummary } from '../listings/listing-summary.js';
import type { ReviewQueue } from './schemas.js';

const isPending = eq(listings.state, 'pending');
const QUEUE_ORDER = [listings.submittedAt, listings.sequence];

export async function listReviewQueue(
  db: Queryable,
  reviewerId: string,
  page: number,
): Promise<ReviewQueue> {
  const query = db
    .select({
      ...listingSummaryColumns,
      revision: listings.revision,
      submittedAt: listings.submittedAt,
      rejectReason: listings.rejectReason,
      sellerHandle: users.handle,
    })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.sellerId))
    .where(isPending)
    .orderBy(...QUEUE_ORDER);
  const queuePage = mapPage(await fetchPage(query, page), listing => ({
    ...listing,
    ...toListingSummary(listing),
    isResubmitted: listing.rejectReason !== null,
    canDecide: listing.sellerId !== reviewerId,
  }));
  return { ...queuePage, totalCount: await db.$count(listings, isPending) };
}

export async function findNextListingId(
  db: Queryable,
  reviewerId: string,
  currentListingId: string,
): Promise<string | null> {
  const [nextListing] = await db
    .select({ id: listings.id })
    .from(listings)
    .where(and(isPending, ne(listings.sellerId, reviewerId), ne(listings.id, currentListingId)))
    .orderBy(...QUEUE_ORDER)
    .limit(1);
  return nextListing?.id ?? null;
}
