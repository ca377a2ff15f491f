import { and, desc, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import { listings } from '../../db/schema/listings.js';
import { orders } from '../../db/schema/orders.js';
import { topups } from '../../db/schema/payments.js';
import { payouts } from '../../db/schema/payouts.js';
import { walletTxns } from '../../db/schema/wallet.js';
import { fetchPage, type Page } from '../../http/pagination.js';
import type { WalletTransaction } from './schemas.js';

export function listTransactions(
  db: Queryable,
  userId: string,
  page: number,
): Promise<Page<WalletTransaction>> {
  return fetchTransactionPage(db, eq(walletTxns.userId, userId), page);
}

export async function getTransaction(db: Queryable, id: string): Promise<WalletTransaction> {
  const { items } = await fetchTransactionPage(db, eq(walletTxns.id, id), 1);
  return getSingleRow(items);
}

function fetchTransactionPage(
  db: Queryable,
  condition: SQL,
  page: number,
): Promise<Page<WalletTransaction>> {
  const query = db
    .select({
      ...getTableColumns(walletTxns),
      listingTitle: listings.title,
      orderId: orders.id,
      topupMethod: topups.method,
      topupStage: topups.stage,
      payoutStage: payouts.stage,
      spotCount: sql<number | null>`case ${walletTxns.type} when 'spot_purchase'
        then (-${walletTxns.amountCents} / ${listings.spotPriceCents})::integer end`,
    })
    .from(walletTxns)
    .leftJoin(listings, eq(listings.id, walletTxns.listingId))
    .leftJoin(
      orders,
      and(
        eq(orders.listingId, walletTxns.listingId),
        inArray(walletTxns.type, ['bin_purchase', 'earning']),
      ),
    )
    .leftJoin(topups, eq(topups.id, walletTxns.id))
    .leftJoin(payouts, eq(payouts.id, walletTxns.id))
    .where(condition)
    .orderBy(desc(walletTxns.sequence));
  return fetchPage(query, page);
}
