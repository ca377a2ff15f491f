import { and, eq } from 'drizzle-orm';
import type { UserRow } from '../../db/schema/accounts.js';
import { listings } from '../../db/schema/listings.js';
import type { Dependencies } from '../../dependencies.js';
import type { Page } from '../../http/pagination.js';
import { buildLiveCondition } from '../discovery/live-listings.js';
import type { ListingSummary } from '../listings/schemas.js';
import { listSellerListings } from '../sellers/list-seller-listings.js';
import { findMember } from './find-member.js';

/** Unlike the public seller profile, this uses the member's currency and not the viewer's. */
export async function listMemberListings(
  dependencies: Dependencies,
  memberId: string,
  page: number,
): Promise<Page<ListingSummary>> {
  const { currency } = await findMember(dependencies.db, memberId);
  return listSellerListings(dependencies, { sellerId: memberId, currency, page });
}

export function countLiveListings({ db, clock }: Dependencies, member: UserRow): Promise<number> {
  const isLive = buildLiveCondition({ currency: member.currency, now: clock.getCurrentTime() });
  return db.$count(listings, and(eq(listings.sellerId, member.id), isLive));
}
