import { and, desc, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { users } from '../../db/schema/accounts.js';
import type { Currency } from '../../db/schema/columns.js';
import { draws } from '../../db/schema/draws.js';
import { listings } from '../../db/schema/listings.js';
import { fetchPage, mapPage, type Page } from '../../http/pagination.js';
import { listingSummaryColumns, toListingSummary } from '../listings/listing-summary.js';
import type { RecentResult } from './schemas.js';

export async function listRecentResults(
  db: Queryable,
  currency: Currency,
  page: number,
): Promise<Page<RecentResult>> {
  const results = db
    .select({
      listing: listingSummaryColumns,
      winnerSpot: draws.randomValue,
      winnerHandle: users.handle,
      providerName: draws.providerName,
      completedAt: draws.completedAt,
    })
    .from(listings)
    .innerJoin(draws, eq(draws.listingId, listings.id))
    .innerJoin(users, eq(users.id, listings.winnerUserId))
    .where(and(eq(listings.state, 'drawn'), eq(listings.currency, currency)))
    .orderBy(desc(listings.closedAt), desc(listings.sequence));
  return mapPage(await fetchPage(results, page), ({ listing, ...draw }) => ({
    ...toListingSummary(listing),
    ...draw,
  }));
}
