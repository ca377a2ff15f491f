import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/database.js';
import { payouts, type PayoutRow } from '../../db/schema/payouts.js';
import { wallets, walletTxns, type WalletRow } from '../../db/schema/wallet.js';
import { NotFoundError } from '../../http/errors.js';
import { lockWallet } from '../wallet/lock-wallets.js';

export interface PayoutRecord extends PayoutRow {
  amountCents: number;
  wallet: WalletRow;
}

/** Positive, whereas the wallet transaction holds the debit. */
export const payoutAmountCents = sql`-${walletTxns.amountCents}`.mapWith(Number);

export async function findPayout(db: Queryable, payoutId: string): Promise<PayoutRecord> {
  const [payout] = await db
    .select({ ...getTableColumns(payouts), amountCents: payoutAmountCents, wallet: wallets })
    .from(payouts)
    .innerJoin(walletTxns, eq(walletTxns.id, payouts.id))
    .innerJoin(wallets, eq(wallets.userId, payouts.userId))
    .where(eq(payouts.id, payoutId));
  if (!payout) {
    throw new NotFoundError('payout');
  }
  return payout;
}

/** Locks the payout's wallet, which guards its stage, and returns the payout as it is by then. */
export async function lockPayout(tx: Transaction, payoutId: string): Promise<PayoutRecord> {
  const { userId } = await findPayout(tx, payoutId);
  await lockWallet(tx, userId);
  return findPayout(tx, payoutId);
}
