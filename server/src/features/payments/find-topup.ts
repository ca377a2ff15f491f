import { eq, getTableColumns } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import type { Currency } from '../../db/schema/columns.js';
import { topups, type TopupRow } from '../../db/schema/payments.js';
import { wallets, walletTxns, type WalletTxnRow } from '../../db/schema/wallet.js';
import { NotFoundError } from '../../http/errors.js';

export type TopupRecord = WalletTxnRow & TopupRow & { currency: Currency };

export async function findTopup(db: Queryable, topupId: string): Promise<TopupRecord> {
  const [topup] = await db
    .select({
      ...getTableColumns(walletTxns),
      ...getTableColumns(topups),
      currency: wallets.currency,
    })
    .from(topups)
    .innerJoin(walletTxns, eq(walletTxns.id, topups.id))
    .innerJoin(wallets, eq(wallets.userId, walletTxns.userId))
    .where(eq(topups.id, topupId));
  if (!topup) {
    throw new NotFoundError('top-up');
  }
  return topup;
}

export async function findOwnTopup(
  db: Queryable,
  userId: string,
  topupId: string,
): Promise<TopupRecord> {
  const topup = await findTopup(db, topupId);
  if (topup.userId !== userId) {
    throw new NotFoundError('top-up');
  }
  return topup;
}
