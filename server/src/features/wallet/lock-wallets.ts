import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import { wallets, type WalletRow } from '../../db/schema/wallet.js';
import { UnauthenticatedError } from '../../http/errors.js';

/** Locks in user id order. A transaction must name every wallet that it needs in its first call. */
export function lockWallets(tx: Transaction, userIds: string[]): Promise<WalletRow[]> {
  return tx
    .select()
    .from(wallets)
    .where(sql`${wallets.userId} = any(${sql.param(userIds)})`)
    .orderBy(wallets.userId)
    .for('no key update');
}

export async function lockWallet(tx: Transaction, userId: string): Promise<WalletRow> {
  return getSingleRow(await lockWallets(tx, [userId]));
}

/** Refuses a request whose account was deleted while it waited for the lock. */
export async function lockOpenWallet(tx: Transaction, userId: string): Promise<WalletRow> {
  const wallet = await lockWallet(tx, userId);
  if (wallet.closedAt !== null) {
    throw new UnauthenticatedError();
  }
  return wallet;
}
