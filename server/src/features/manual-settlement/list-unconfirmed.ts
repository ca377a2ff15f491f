import { and, eq, isNull, lte, or, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import type { Currency } from '../../db/schema/columns.js';
import { topups } from '../../db/schema/payments.js';
import { payouts } from '../../db/schema/payouts.js';
import { wallets, walletTxns, type WalletTxnRow } from '../../db/schema/wallet.js';
import { addMilliseconds, DAY_MS } from '../../utils/time.js';
import { RESEND_WINDOW_MS } from '../payouts/send-payout.js';

/** Reconciliation has had this long to find the outcome. */
const MIN_TOPUP_AGE_MS = DAY_MS;
/** Beyond the resend window, so no request that could still pay it is in flight. */
const MIN_PAYOUT_AGE_MS = RESEND_WINDOW_MS + DAY_MS;

export interface UnconfirmedTransaction extends Pick<WalletTxnRow, 'id' | 'type' | 'amountCents'> {
  currency: Currency;
  /** When the top-up was created, or the payout was first sent. */
  startedAt: Date;
}

/** Returns the top-ups and payouts whose outcome an operator must look up, oldest first. */
export function listUnconfirmedTransactions(
  db: Queryable,
  now: Date,
): Promise<UnconfirmedTransaction[]> {
  const isUnconfirmedTopup = and(
    eq(topups.stage, 'capturing'),
    lte(walletTxns.createdAt, addMilliseconds(now, -MIN_TOPUP_AGE_MS)),
  );
  const isUnconfirmedPayout = and(
    isNull(payouts.providerPayoutId),
    lte(payouts.firstSentAt, addMilliseconds(now, -MIN_PAYOUT_AGE_MS)),
  );
  return db
    .select({
      id: walletTxns.id,
      type: walletTxns.type,
      amountCents: walletTxns.amountCents,
      currency: wallets.currency,
      startedAt: sql`coalesce(${payouts.firstSentAt}, ${walletTxns.createdAt})`.mapWith(
        walletTxns.createdAt,
      ),
    })
    .from(walletTxns)
    .innerJoin(wallets, eq(wallets.userId, walletTxns.userId))
    .leftJoin(topups, eq(topups.id, walletTxns.id))
    .leftJoin(payouts, eq(payouts.id, walletTxns.id))
    .where(and(eq(walletTxns.status, 'pending'), or(isUnconfirmedTopup, isUnconfirmedPayout)))
    .orderBy(walletTxns.sequence);
}
