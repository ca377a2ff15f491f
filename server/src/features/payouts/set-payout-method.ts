import { eq } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { wallets } from '../../db/schema/wallet.js';
import type { Dependencies } from '../../dependencies.js';
import { confirmPassword } from '../accounts/passwords.js';
import { getWallet } from '../wallet/get-wallet.js';
import { lockOpenWallet } from '../wallet/lock-wallets.js';
import type { Wallet } from '../wallet/schemas.js';
import type { PayoutMethodInput } from './schemas.js';

/** Payouts that were requested earlier keep their destination. */
export async function setPayoutMethod(
  { db }: Dependencies,
  userId: string,
  { email, password }: PayoutMethodInput,
): Promise<Wallet> {
  await confirmPassword(db, userId, password);
  return runTransaction(db, async tx => {
    await lockOpenWallet(tx, userId);
    await tx.update(wallets).set({ payoutEmail: email }).where(eq(wallets.userId, userId));
    return getWallet(tx, userId);
  });
}
