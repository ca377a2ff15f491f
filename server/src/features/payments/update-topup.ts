import { runTransaction, type Database, type Transaction } from '../../db/database.js';
import type { WalletRow } from '../../db/schema/wallet.js';
import { lockWallet } from '../wallet/lock-wallets.js';
import { findTopup, type TopupRecord } from './find-topup.js';

/** Runs `update` in a transaction that holds the wallet lock, with the top-up as it is by then. */
export function updateTopup<Result>(
  db: Database,
  { id, userId }: TopupRecord,
  update: (tx: Transaction, topup: TopupRecord, wallet: WalletRow) => Promise<Result>,
): Promise<Result> {
  return runTransaction(db, async tx => {
    const wallet = await lockWallet(tx, userId);
    return update(tx, await findTopup(tx, id), wallet);
  });
}
