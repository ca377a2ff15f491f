import { eq } from 'drizzle-orm';
import { runTransaction, type Database, type Transaction } from '../../db/database.js';
import { payouts } from '../../db/schema/payouts.js';
import { walletTxns } from '../../db/schema/wallet.js';
import { creditTopup } from '../payments/credit-topup.js';
import { failTopup } from '../payments/fail-topup.js';
import { findTopup } from '../payments/find-topup.js';
import { findPayout } from '../payouts/find-payout.js';
import { failPayout, markPayoutPaid } from '../payouts/finish-payout.js';
import { lockWallet } from '../wallet/lock-wallets.js';
import { listUnconfirmedTransactions, type UnconfirmedTransaction } from './list-unconfirmed.js';

interface Settlement {
  transactionId: string;
  outcome: 'done' | 'failed';
  now: Date;
}

/** Applies the outcome that an operator found at the provider. */
export function settleUnconfirmedTransaction(
  db: Database,
  settlement: Settlement,
): Promise<UnconfirmedTransaction> {
  return runTransaction(db, async tx => {
    const transaction = await lockUnconfirmedTransaction(tx, settlement);
    if (transaction.type === 'topup') {
      await applyTopupOutcome(tx, settlement);
    } else {
      await applyPayoutOutcome(tx, settlement);
    }
    return transaction;
  });
}

async function lockUnconfirmedTransaction(
  tx: Transaction,
  { transactionId, now }: Settlement,
): Promise<UnconfirmedTransaction> {
  const [row] = await tx.select().from(walletTxns).where(eq(walletTxns.id, transactionId));
  if (!row) {
    throw new Error(`No transaction has the id ${transactionId}`);
  }
  await lockWallet(tx, row.userId);
  const transaction = (await listUnconfirmedTransactions(tx, now)).find(({ id }) => id === row.id);
  if (!transaction) {
    throw new Error(`Transaction ${transactionId} is already settled or still being reconciled`);
  }
  return transaction;
}

async function applyTopupOutcome(
  tx: Transaction,
  { transactionId, outcome }: Settlement,
): Promise<void> {
  if (outcome === 'done') {
    await creditTopup(tx, await findTopup(tx, transactionId), null);
  } else {
    await failTopup(tx, transactionId, 'expired');
  }
}

async function applyPayoutOutcome(
  tx: Transaction,
  { transactionId, outcome, now }: Settlement,
): Promise<void> {
  const payout = await findPayout(tx, transactionId);
  if (outcome === 'done') {
    await markPayoutPaid(tx, payout, now);
    // Without the provider's id for the payout, reconciliation has nothing to read.
    await tx.update(payouts).set({ reconcileDueAt: null }).where(eq(payouts.id, payout.id));
  } else {
    await failPayout(tx, payout, { stage: 'failed', reason: "PayPal didn't complete it.", now });
  }
}
