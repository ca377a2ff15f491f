import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { listings } from '../../db/schema/listings.js';
import { entries, spots } from '../../db/schema/spots.js';
import { limitToPage, mapPage, toPage, type Page } from '../../http/pagination.js';
import { listingSummaryColumns, toListingSummary } from '../listings/listing-summary.js';
import type { EntriesQuery, Entry } from './schemas.js';

export async function listEntries(
  db: Queryable,
  userId: string,
  { status, page }: EntriesQuery,
): Promise<Page<Entry>> {
  const isListed = and(eq(entries.userId, userId), eq(entries.status, status));
  const sortOrder = [desc(entries.updatedAt), desc(entries.listingId)];
  const sortedIds = db
    .select({ listingId: entries.listingId })
    .from(entries)
    .where(isListed)
    .orderBy(...sortOrder);
  const pageIds = limitToPage(sortedIds, page).as('page_ids');
  const query = db
    .select({ entry: entries, listing: listingSummaryColumns })
    .from(pageIds)
    .innerJoin(entries, and(eq(entries.listingId, pageIds.listingId), eq(entries.userId, userId)))
    .innerJoin(listings, eq(listings.id, entries.listingId))
    .orderBy(...sortOrder);
  const rows = toPage(await query, page);
  const listingIds = rows.items.map(row => row.listing.id);
  const spotNumbersByListingId = await findOwnedSpotNumbers(db, userId, listingIds);

  return mapPage(rows, ({ entry, listing }) => {
    const spotNumbers = spotNumbersByListingId.get(listing.id) ?? [];
    const paidCents = spotNumbers.length * listing.spotPriceCents;
    return {
      id: listing.id,
      listing: toListingSummary(listing),
      status,
      spotNumbers,
      paidCents,
      refundedCents: entry.isRefunded ? paidCents : 0,
    };
  });
}

async function findOwnedSpotNumbers(
  db: Queryable,
  userId: string,
  listingIds: string[],
): Promise<Map<string, number[]>> {
  const rows = await db
    .select({
      listingId: spots.listingId,
      spotNumbers: sql<number[]>`array_agg(${spots.number} order by ${spots.number})`,
    })
    .from(spots)
    .where(
      and(inArray(spots.listingId, listingIds), eq(spots.userId, userId), eq(spots.state, 'sold')),
    )
    .groupBy(spots.listingId);
  return new Map(rows.map(row => [row.listingId, row.spotNumbers]));
}
