import { and, desc, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import { listings } from '../../db/schema/listings.js';
import { orders } from '../../db/schema/orders.js';
import { topups } from '../../db/schema/payments.js';
import { payouts } from '../../db/schema/payouts.js';
import { walletTxns } from '../../db/schema/wallet.js';
import { limitToPage, toPage, type Page } from '../../http/pagination.js';
import type { WalletTransaction } from './schemas.js';

export async function listTransactions(
  db: Queryable,
  userId: string,
  page: number,
): Promise<Page<WalletTransaction>> {
  const isOwn = eq(walletTxns.userId, userId);
  const sequences = db
    .select({ sequence: walletTxns.sequence })
    .from(walletTxns)
    .where(isOwn)
    .orderBy(desc(walletTxns.sequence));
  const isOnPage = sql`${walletTxns.sequence} = any(array${limitToPage(sequences, page)})`;
  return toPage(await findTransactions(db, and(isOwn, isOnPage)), page);
}

export async function getTransaction(db: Queryable, id: string): Promise<WalletTransaction> {
  return getSingleRow(await findTransactions(db, eq(walletTxns.id, id)));
}

function findTransactions(db: Queryable, condition: SQL | undefined): Promise<WalletTransaction[]> {
  return db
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
}
