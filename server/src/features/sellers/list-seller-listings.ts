import { and, desc, eq } from 'drizzle-orm';
import type { Currency } from '../../db/schema/columns.js';
import { listings } from '../../db/schema/listings.js';
import type { Dependencies } from '../../dependencies.js';
import { fetchPage, mapPage, type Page } from '../../http/pagination.js';
import { buildLiveCondition } from '../discovery/live-listings.js';
import { listingSummaryColumns, toListingSummary } from '../listings/listing-summary.js';
import type { ListingSummary } from '../listings/schemas.js';

interface SellerListingsQuery {
  sellerId: string;
  currency: Currency;
  page: number;
}

export async function listSellerListings(
  { db, clock }: Dependencies,
  { sellerId, currency, page }: SellerListingsQuery,
): Promise<Page<ListingSummary>> {
  const now = clock.getCurrentTime();
  const liveListings = db
    .select(listingSummaryColumns)
    .from(listings)
    .where(and(eq(listings.sellerId, sellerId), buildLiveCondition({ currency, now })))
    .orderBy(desc(listings.sequence));
  return mapPage(await fetchPage(liveListings, page), toListingSummary);
}
