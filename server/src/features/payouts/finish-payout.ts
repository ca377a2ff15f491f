import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { payouts } from '../../db/schema/payouts.js';
import { walletTxns } from '../../db/schema/wallet.js';
import { formatCents } from '../../utils/format.js';
import { createNotifications } from '../notifications/create-notifications.js';
import { postLedgerEntries } from '../wallet/ledger.js';
import { settleClosedWallet } from './close-wallet.js';
import type { PayoutRecord } from './find-payout.js';

interface PayoutFailure {
  stage: 'failed' | 'rejected';
  reason: string;
  now: Date;
}

export async function markPayoutPaid(
  tx: Transaction,
  { id, userId, amountCents, wallet }: PayoutRecord,
  now: Date,
): Promise<void> {
  await tx.update(walletTxns).set({ status: 'done' }).where(eq(walletTxns.id, id));
  await tx.update(payouts).set({ stage: 'paid' }).where(eq(payouts.id, id));
  if (wallet.closedAt === null) {
    const body = `Your ${formatCents(amountCents)} withdrawal was paid to your PayPal account.`;
    await createNotifications(tx, [{ userId, kind: 'payout_paid', body }], now);
  } else {
    await settleClosedWallet(tx, wallet, now);
  }
}

/** Returns the payout's amount to the wallet. */
export async function failPayout(
  tx: Transaction,
  { id, userId, amountCents, wallet }: PayoutRecord,
  { stage, reason, now }: PayoutFailure,
): Promise<void> {
  await postLedgerEntries(tx, [
    {
      id,
      userId,
      type: 'payout',
      status: 'failed',
      amountCents: -amountCents,
      refId: id,
      failureMessage: reason,
      createdAt: now,
    },
  ]);
  await tx.update(payouts).set({ stage, reconcileDueAt: null }).where(eq(payouts.id, id));
  if (wallet.closedAt === null) {
    const body = `Your ${formatCents(amountCents)} withdrawal did not go through and is back in your wallet. ${reason}`;
    await createNotifications(tx, [{ userId, kind: 'payout_failed', body }], now);
  }
}
