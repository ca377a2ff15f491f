import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { bindParameter, definePreparedQuery } from '../../db/prepared-query.js';
import { getSingleRow } from '../../db/rows.js';
import { wallets, type WalletRow } from '../../db/schema/wallet.js';
import type { Wallet } from './schemas.js';

const walletQuery = definePreparedQuery('select_wallet', db =>
  db
    .select()
    .from(wallets)
    .where(eq(wallets.userId, bindParameter('userId'))),
);

export async function getWallet(db: Queryable, userId: string): Promise<Wallet> {
  const wallet = getSingleRow(await walletQuery(db).execute({ userId }));
  return { ...wallet, withdrawableCents: computeWithdrawableCents(wallet) };
}

export function computeWithdrawableCents(wallet: WalletRow): number {
  return Math.max(0, Math.min(wallet.balanceCents, wallet.unwithdrawnEarningsCents));
}
