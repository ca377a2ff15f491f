import { eq } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../../db/database.js';
import { payouts } from '../../db/schema/payouts.js';
import { wallets, type WalletRow } from '../../db/schema/wallet.js';
import type { Dependencies } from '../../dependencies.js';
import { findPayout, lockPayout } from './find-payout.js';
import { failPayout, markPayoutPaid } from './finish-payout.js';

/** Reads a sent payout from the provider and applies its state once. */
export async function settlePayout(
  { db, clock, paymentProvider }: Dependencies,
  payoutId: string,
): Promise<void> {
  const { providerPayoutId } = await findPayout(db, payoutId);
  if (providerPayoutId === null) {
    return;
  }
  const state = await paymentProvider.getPayoutState(providerPayoutId);

  await runTransaction(db, async tx => {
    const payout = await lockPayout(tx, payoutId);
    const now = clock.getCurrentTime();
    const isPending = payout.stage === 'sending' || payout.stage === 'unclaimed';
    if (state.status === 'failed' && payout.stage !== 'failed') {
      await restoreDestination(tx, payout.wallet, state.email);
      await failPayout(tx, payout, { stage: 'failed', reason: state.reason, now });
    } else if (state.status === 'paid' && isPending) {
      await markPayoutPaid(tx, payout, now);
    } else if (state.status === 'unclaimed' && isPending) {
      await tx.update(payouts).set({ stage: 'unclaimed' }).where(eq(payouts.id, payoutId));
    }
  });
}

/** A payout can return after a closed wallet's destination was erased. The provider still has it. */
async function restoreDestination(
  tx: Transaction,
  { userId, payoutEmail }: WalletRow,
  email: string | undefined,
): Promise<void> {
  if (payoutEmail === null && email !== undefined) {
    await tx.update(wallets).set({ payoutEmail: email }).where(eq(wallets.userId, userId));
  }
}
