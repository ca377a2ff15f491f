import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import type { Currency } from '../../db/schema/columns.js';
import { listings } from '../../db/schema/listings.js';
import { searchDocuments } from '../../db/schema/search.js';
import { fetchPage, mapPage, type Page } from '../../http/pagination.js';
import { listingSummaryColumns, toListingSummary } from '../listings/listing-summary.js';
import type { ListingSummary } from '../listings/schemas.js';
import { buildTsquery } from '../search/build-tsquery.js';
import { findSimilarWords } from '../search/find-similar-words.js';
import { parseTerms } from '../search/parse-terms.js';
import { buildLiveCondition, buildSortOrder } from './live-listings.js';
import type { BrowsePage, BrowseQuery } from './schemas.js';

const SCANNED_ROWS_PER_PAGE = 1_000;

export type BrowseFilter = Omit<BrowseQuery, 'q'> & { currency: Currency; now: Date };

/** Falls back to similar spellings only when `text` matches no listing on any page. */
export async function searchListings(
  db: Queryable,
  filter: BrowseFilter,
  text: string,
): Promise<Omit<BrowsePage, 'matchCount'>> {
  const terms = await parseTerms(db, text);
  if (terms.length === 0) {
    return { items: [], nextPage: null, isApproximate: false };
  }

  const exactTsquery = buildTsquery(terms, filter);
  const exactPage = await findMatches(db, filter, exactTsquery);
  if (exactPage.items.length > 0 || (await hasEarlierMatches(db, filter, exactTsquery))) {
    return { ...exactPage, isApproximate: false };
  }

  const similarWords = await findSimilarWords(db, terms);
  const similarPage = await findMatches(db, filter, buildTsquery(terms, filter, similarWords));
  return { ...similarPage, isApproximate: similarPage.items.length > 0 };
}

async function hasEarlierMatches(
  db: Queryable,
  filter: BrowseFilter,
  tsquery: string,
): Promise<boolean> {
  if (filter.page === 1) {
    return false;
  }
  const firstPage = await findMatches(db, { ...filter, page: 1 }, tsquery);
  return firstPage.items.length > 0;
}

/**
 * A common word is fastest to find in sort order, and a rare one through the GIN index. PostgreSQL
 * cannot estimate the frequency of a prefix, and its wrong choice reads every listing. So this
 * tries a bounded scan in sort order first, and uses the GIN index if that does not fill the page.
 */
async function findMatches(
  db: Queryable,
  filter: BrowseFilter,
  tsquery: string,
): Promise<Page<ListingSummary>> {
  const page = await findMatchesBySortIndex(db, filter, tsquery);
  return page.nextPage === null ? findMatchesByGinIndex(db, filter, tsquery) : page;
}

async function findMatchesBySortIndex(
  db: Queryable,
  filter: BrowseFilter,
  tsquery: string,
): Promise<Page<ListingSummary>> {
  const candidates = db
    .select({
      ...listingSummaryColumns,
      soldRatio: listings.soldRatio,
      sequence: listings.sequence,
    })
    .from(listings)
    .where(buildLiveCondition(filter))
    .orderBy(...buildSortOrder(filter.sort))
    .limit(filter.page * SCANNED_ROWS_PER_PAGE)
    .as('candidates');
  // A scalar subquery runs once per candidate, whereas PostgreSQL may reorder a join.
  const isMatch = sql`(
    select ${searchDocuments.lexemes} @@ ${tsquery}::tsquery from ${searchDocuments}
    where ${eq(searchDocuments.listingId, candidates.id)})`;
  const matches = db
    .select()
    .from(candidates)
    .where(isMatch)
    .orderBy(...buildSortOrder(filter.sort, candidates));
  return mapPage(await fetchPage(matches, filter.page), toListingSummary);
}

async function findMatchesByGinIndex(
  db: Queryable,
  filter: BrowseFilter,
  tsquery: string,
): Promise<Page<ListingSummary>> {
  // An array is computed once and first, whereas PostgreSQL may reorder a join.
  const isMatch = sql`${listings.id} = any(array(
    select ${searchDocuments.listingId} from ${searchDocuments}
    where ${searchDocuments.lexemes} @@ ${tsquery}::tsquery))`;
  const matches = db
    .select(listingSummaryColumns)
    .from(listings)
    .where(and(buildLiveCondition(filter), isMatch))
    .orderBy(...buildSortOrder(filter.sort));
  return mapPage(await fetchPage(matches, filter.page), toListingSummary);
}
