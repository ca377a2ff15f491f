import { and, gte, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { bindParameter, definePreparedQuery } from '../../db/prepared-query.js';
import type { Currency } from '../../db/schema/columns.js';
import { listings } from '../../db/schema/listings.js';
import type { Dependencies } from '../../dependencies.js';
import { listingSummaryColumns, toListingSummary } from '../listings/listing-summary.js';
import type { ListingSummary } from '../listings/schemas.js';
import { ALMOST_FULL_RATIO, buildLiveCondition, buildSortOrder } from './live-listings.js';
import type { HomeFeed, ListingSort } from './schemas.js';

const SECTION_SIZE = 10;

type ListSection = (db: Queryable, currency: Currency, now: Date) => Promise<ListingSummary[]>;

const listFeatured = defineSection('featured', 'ending_soon', sql`${listings.featured}`);
const listEndingSoon = defineSection('ending_soon', 'ending_soon');
const listJustListed = defineSection('just_listed', 'newest');
const listAlmostFull = defineSection(
  'almost_full',
  'fullest',
  gte(listings.soldRatio, ALMOST_FULL_RATIO),
);

export async function getHomeFeed(
  { db, clock }: Dependencies,
  currency: Currency,
): Promise<HomeFeed> {
  const now = clock.getCurrentTime();
  const [featured, endingSoon, justListed, almostFull] = await Promise.all([
    listFeatured(db, currency, now),
    listEndingSoon(db, currency, now),
    listJustListed(db, currency, now),
    listAlmostFull(db, currency, now),
  ]);
  return { featured, endingSoon, justListed, almostFull };
}

function defineSection(name: string, sort: ListingSort, condition?: SQL): ListSection {
  const filter = { currency: bindParameter('currency'), now: bindParameter('now') };
  const sectionQuery = definePreparedQuery(`select_home_${name}`, db =>
    db
      .select(listingSummaryColumns)
      .from(listings)
      .where(and(buildLiveCondition(filter), condition))
      .orderBy(...buildSortOrder(sort))
      .limit(SECTION_SIZE),
  );
  return async (db, currency, now) =>
    (await sectionQuery(db).execute({ currency, now })).map(toListingSummary);
}
