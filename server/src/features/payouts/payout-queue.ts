import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { users } from '../../db/schema/accounts.js';
import { payouts } from '../../db/schema/payouts.js';
import { wallets, walletTxns } from '../../db/schema/wallet.js';
import { fetchPage, mapPage, type Page } from '../../http/pagination.js';
import { payoutAmountCents } from './find-payout.js';
import { findReleaseBlocker, OWN_PAYOUT_MESSAGE } from './release-rules.js';
import type { QueuedPayout } from './schemas.js';

const isAwaitingReview = eq(payouts.stage, 'awaiting_review');

export async function countPayoutsAwaitingReview(db: Queryable): Promise<number> {
  return await db.$count(payouts, isAwaitingReview);
}

export async function listPayoutsAwaitingReview(
  db: Queryable,
  reviewerId: string,
  page: number,
): Promise<Page<QueuedPayout>> {
  const query = db
    .select({
      id: payouts.id,
      kind: payouts.kind,
      email: payouts.email,
      amountCents: payoutAmountCents,
      createdAt: walletTxns.createdAt,
      currency: wallets.currency,
      balanceCents: wallets.balanceCents,
      closedAt: wallets.closedAt,
      suspensionReason: users.suspensionReason,
      member: { id: users.id, handle: users.handle, createdAt: users.createdAt },
    })
    .from(payouts)
    .innerJoin(walletTxns, eq(walletTxns.id, payouts.id))
    .innerJoin(wallets, eq(wallets.userId, payouts.userId))
    .innerJoin(users, eq(users.id, payouts.userId))
    .where(isAwaitingReview)
    .orderBy(payouts.sequence);

  return mapPage(await fetchPage(query, page), payout => {
    const isOwn = payout.member.id === reviewerId;
    const blockedReason = isOwn ? OWN_PAYOUT_MESSAGE : findReleaseBlocker(payout);
    return { ...payout, blockedReason, canRelease: blockedReason === null, canReject: !isOwn };
  });
}
