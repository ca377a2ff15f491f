import type { Queryable } from '../../db/database.js';
import type { Currency } from '../../db/schema/columns.js';
import { listings } from '../../db/schema/listings.js';
import type { Dependencies } from '../../dependencies.js';
import { fetchPage, mapPage } from '../../http/pagination.js';
import { listingSummaryColumns, toListingSummary } from '../listings/listing-summary.js';
import { buildLiveCondition, buildSortOrder } from './live-listings.js';
import type { BrowsePage, BrowseQuery, MatchCount } from './schemas.js';
import { searchListings, type BrowseFilter } from './search-listings.js';

const MAX_MATCH_COUNT = 500;

export async function browseListings(
  { db, clock }: Dependencies,
  currency: Currency,
  { q: searchText, ...query }: BrowseQuery,
): Promise<BrowsePage> {
  const filter = { ...query, currency, now: clock.getCurrentTime() };
  const isFirstPage = filter.page === 1;

  if (searchText) {
    const page = await searchListings(db, filter, searchText);
    const matchCount = { value: page.items.length, isCapped: page.nextPage !== null };
    return { ...page, matchCount: isFirstPage ? matchCount : null };
  }

  const liveListings = db
    .select(listingSummaryColumns)
    .from(listings)
    .where(buildLiveCondition(filter))
    .orderBy(...buildSortOrder(filter.sort));
  const [page, matchCount] = await Promise.all([
    fetchPage(liveListings, filter.page),
    isFirstPage ? countLiveListings(db, filter) : null,
  ]);
  return { ...mapPage(page, toListingSummary), matchCount, isApproximate: false };
}

async function countLiveListings(db: Queryable, filter: BrowseFilter): Promise<MatchCount> {
  const countedListings = db
    .select({ sequence: listings.sequence })
    .from(listings)
    .where(buildLiveCondition(filter))
    // The order makes PostgreSQL read the index of live listings instead of the whole table.
    .orderBy(...buildSortOrder('ending_soon'))
    .limit(MAX_MATCH_COUNT + 1)
    .as('counted_listings');
  const rowCount = await db.$count(countedListings);
  return { value: Math.min(rowCount, MAX_MATCH_COUNT), isCapped: rowCount > MAX_MATCH_COUNT };
}
