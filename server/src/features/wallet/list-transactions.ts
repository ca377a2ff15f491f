import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { listings } from '../../db/schema/listings.js';
import { orders } from '../../db/schema/orders.js';
import { topups } from '../../db/schema/payments.js';
import { walletTxns } from '../../db/schema/wallet.js';
import { fetchPage, type Page } from '../../http/pagination.js';
import type { WalletTransaction } from './schemas.js';

export function listTransactions(
  db: Queryable,
  userId: string,
  page: number,
): Promise<Page<WalletTransaction>> {
  const query = db
    .select({
      ...getTableColumns(walletTxns),
      listingTitle: listings.title,
      orderId: orders.id,
      topupMethod: topups.method,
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
    .where(eq(walletTxns.userId, userId))
    .orderBy(desc(walletTxns.sequence));
  return fetchPage(query, page);
}
