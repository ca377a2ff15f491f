import { and, count, desc, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { listings } from '../../db/schema/listings.js';
import { orders } from '../../db/schema/orders.js';
import { fetchPage, mapPage, type Page } from '../../http/pagination.js';
import type { OwnListingsQuery } from './input-schemas.js';
import { listingSummaryColumns, toListingSummary } from './listing-summary.js';
import { getSellerActions } from './permissions.js';
import type { ListingTotals, OwnListing } from './schemas.js';

export async function listOwnListings(
  db: Queryable,
  sellerId: string,
  { state, page }: OwnListingsQuery,
): Promise<Page<OwnListing>> {
  const query = db
    .select({
      ...listingSummaryColumns,
      rejectReason: listings.rejectReason,
      cancelReason: listings.cancelReason,
      createdAt: listings.createdAt,
      submittedAt: listings.submittedAt,
      orderId: orders.id,
    })
    .from(listings)
    .leftJoin(orders, eq(orders.listingId, listings.id))
    .where(and(eq(listings.sellerId, sellerId), state && eq(listings.state, state)))
    .orderBy(desc(listings.sequence));
  return mapPage(await fetchPage(query, page), listing => ({
    ...listing,
    ...toListingSummary(listing),
    ...getSellerActions(listing, sellerId),
  }));
}

export async function countOwnListings(db: Queryable, sellerId: string): Promise<ListingTotals> {
  const totals = await db
    .select({ state: listings.state, listingCount: count() })
    .from(listings)
    .where(eq(listings.sellerId, sellerId))
    .groupBy(listings.state)
    .orderBy(listings.state);
  return { totals };
}
