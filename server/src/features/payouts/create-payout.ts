import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../db/database.js';
import { payouts, type PayoutRow } from '../../db/schema/payouts.js';
import type { WalletRow } from '../../db/schema/wallet.js';
import { debitWallet } from '../wallet/ledger.js';

interface NewPayout {
  wallet: WalletRow;
  kind: PayoutRow['kind'];
  amountCents: number;
  requiresReview: boolean;
  now: Date;
}

/** Debits the locked wallet at once and returns the payout's id. A job sends the money. */
export async function createPayout(
  tx: Transaction,
  { wallet, kind, amountCents, requiresReview, now }: NewPayout,
): Promise<string> {
  const id = randomUUID();
  const { userId, payoutEmail } = wallet;
  await debitWallet(tx, {
    id,
    userId,
    type: 'payout',
    status: 'pending',
    amountCents,
    refId: id,
    createdAt: now,
  });
  await tx.insert(payouts).values({
    id,
    userId,
    kind,
    email: payoutEmail,
    stage: requiresReview ? 'awaiting_review' : 'sending',
    reconcileDueAt: requiresReview ? null : now,
  });
  return id;
}
