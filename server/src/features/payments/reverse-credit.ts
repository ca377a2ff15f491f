import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { topups } from '../../db/schema/payments.js';
import { walletTxns, type WalletRow } from '../../db/schema/wallet.js';
import type { PaymentReversal } from '../../providers/payment-provider.js';
import { formatCents } from '../../utils/format.js';
import { createNotifications } from '../notifications/create-notifications.js';
import { postLedgerEntries } from '../wallet/ledger.js';
import { findTopup } from './find-topup.js';

interface ReversalInput {
  topupId: string;
  wallet: WalletRow;
  reversal: PaymentReversal;
  now: Date;
}

/** Debits each reversal once, even below zero, and in total no more than the top-up credited. */
export async function reverseCredit(
  tx: Transaction,
  { topupId, wallet, reversal, now }: ReversalInput,
): Promise<void> {
  const { userId, status, amountCents, reversedCents } = await findTopup(tx, topupId);
  const refId = reversal.reversalId;
  if (status === 'pending') {
    throw new Error(`Reversal ${refId} precedes the capture of top-up ${topupId}`);
  }
  const debitCents = Math.min(reversal.amountCents, amountCents - reversedCents);
  if (status === 'failed' || debitCents === 0 || (await isReversalPosted(tx, refId))) {
    return;
  }

  await postLedgerEntries(tx, [
    { userId, type: 'reversal', amountCents: -debitCents, refId, createdAt: now },
  ]);
  await tx
    .update(topups)
    .set({ reversedCents: reversedCents + debitCents })
    .where(eq(topups.id, topupId));
  if (wallet.closedAt === null) {
    const body = `${formatCents(debitCents)} of your ${formatCents(amountCents)} top-up was returned to your payment method and taken from your wallet.`;
    await createNotifications(tx, [{ userId, kind: 'topup_reversed', body }], now);
  }
}

async function isReversalPosted(tx: Transaction, reversalId: string): Promise<boolean> {
  const isSameReversal = and(eq(walletTxns.type, 'reversal'), eq(walletTxns.refId, reversalId));
  return (await tx.$count(walletTxns, isSameReversal)) > 0;
}
