import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { UserRow } from '../../db/schema/accounts.js';
import { listings } from '../../db/schema/listings.js';
import type { Dependencies } from '../../dependencies.js';
import { fetchPage, mapPage, type Page } from '../../http/pagination.js';
import { buildLiveCondition } from '../discovery/live-listings.js';
import { listingSummaryColumns, toListingSummary } from '../listings/listing-summary.js';
import type { ListingSummary } from '../listings/schemas.js';
import { findMember } from './find-member.js';

/** Unlike the public seller profile, this uses the member's currency and not the viewer's. */
export async function listMemberListings(
  { db, clock }: Dependencies,
  memberId: string,
  page: number,
): Promise<Page<ListingSummary>> {
  const member = await findMember(db, memberId);
  const query = db
    .select(listingSummaryColumns)
    .from(listings)
    .where(buildMemberCondition(member, clock.getCurrentTime()))
    .orderBy(desc(listings.sequence));
  return mapPage(await fetchPage(query, page), toListingSummary);
}

export function countLiveListings({ db, clock }: Dependencies, member: UserRow): Promise<number> {
  return db.$count(listings, buildMemberCondition(member, clock.getCurrentTime()));
}

function buildMemberCondition({ id, currency }: UserRow, now: Date): SQL | undefined {
  return and(eq(listings.sellerId, id), buildLiveCondition({ currency, now }));
}
