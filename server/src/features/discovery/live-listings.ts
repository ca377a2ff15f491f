import { and, asc, desc, eq, gt, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import type { Currency } from '../../db/schema/columns.js';
import { listings, type ListingRow } from '../../db/schema/listings.js';
import type { ListingSort } from './schemas.js';

export const ALMOST_FULL_RATIO = 0.75;

/** Each sort has an index on `listings` with the same columns. */
const SORTS = {
  ending_soon: { columnName: 'endsAt', direction: asc },
  newest: { columnName: 'liveAt', direction: desc },
  fullest: { columnName: 'soldRatio', direction: desc },
  price: { columnName: 'spotPriceCents', direction: asc },
} as const;

type SortColumns = Record<(typeof SORTS)[ListingSort]['columnName'] | 'sequence', AnyColumn>;

interface LiveFilter {
  currency: Currency | SQL;
  now: Date | SQL;
  category?: ListingRow['category'];
}

/** Excludes a listing from `endsAt`, even before the expiry job has run. */
export function buildLiveCondition({ currency, now, category }: LiveFilter): SQL | undefined {
  return and(
    // A literal, because a prepared plan cannot match a parameter to a partial index.
    sql`${listings.state} = 'live'`,
    eq(listings.currency, currency),
    gt(listings.endsAt, now),
    category && eq(listings.category, category),
  );
}

/** `sequence` breaks ties, so that consecutive pages neither repeat nor skip equal rows. */
export function buildSortOrder(sort: ListingSort, columns: SortColumns = listings): SQL[] {
  const { columnName, direction } = SORTS[sort];
  return [direction(columns[columnName]), direction(columns.sequence)];
}
