import { and, eq, gt, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import { walletTxns, type WalletTxnType } from '../../db/schema/wallet.js';
import { addMilliseconds, DAY_MS } from '../../utils/time.js';
import type { SpendingLimits } from './schemas.js';

const TOTALS_WINDOW_MS = 30 * DAY_MS;

type RecentTotals = Pick<SpendingLimits, 'topupCents' | 'spentCents' | 'refundedCents'>;

/** Sums the member's transactions of the 30 days before `now`, pending ones included. */
export async function sumRecentTransactions(
  db: Queryable,
  userId: string,
  now: Date,
): Promise<RecentTotals> {
  const totals = await db
    .select({
      topupCents: sumAmounts(['topup']),
      spentCents: sumAmounts(['spot_purchase', 'bin_purchase']),
      refundedCents: sumAmounts(['refund']),
    })
    .from(walletTxns)
    .where(
      and(
        eq(walletTxns.userId, userId),
        gt(walletTxns.createdAt, addMilliseconds(now, -TOTALS_WINDOW_MS)),
        ne(walletTxns.status, 'failed'),
      ),
    );
  return getSingleRow(totals);
}

function sumAmounts(types: WalletTxnType[]): SQL<number> {
  const hasType = inArray(walletTxns.type, types);
  return sql`coalesce(sum(abs(${walletTxns.amountCents})) filter (where ${hasType}), 0)`.mapWith(
    Number,
  );
}
