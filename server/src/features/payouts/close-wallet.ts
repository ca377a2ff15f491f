import { and, eq, isNotNull, lte, sql } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import { payouts } from '../../db/schema/payouts.js';
import { wallets, walletTxns, type WalletRow } from '../../db/schema/wallet.js';
import type { Dependencies } from '../../dependencies.js';
import { addMilliseconds, MINUTE_MS } from '../../utils/time.js';
import { eraseStaffReasons } from '../staff-actions/erase-staff-reasons.js';
import { createPayout } from './create-payout.js';

/** PayPal's limit for one payout. A larger balance leaves in several. */
const MAX_CLOSING_PAYOUT_CENTS = 2_000_000;
const PENDING_CHECK_INTERVAL_MS = 15 * MINUTE_MS;

interface WalletClosure {
  userId: string;
  /** The destination when the member has no payout method. */
  accountEmail: string;
  now: Date;
}

/** Closes the wallet and queues its balance for a reviewer. The caller holds the wallet lock. */
export async function closeWallet(
  tx: Transaction,
  { userId, accountEmail, now }: WalletClosure,
): Promise<void> {
  const closedWallets = await tx
    .update(wallets)
    .set({ closedAt: now, payoutEmail: sql`coalesce(${wallets.payoutEmail}, ${accountEmail})` })
    .where(eq(wallets.userId, userId))
    .returning();
  await settleClosedWallet(tx, getSingleRow(closedWallets), now);
}

/** Settles one due wallet. It calls no provider, so the row lock serves as the lease. */
export function settleNextClosedWallet({ db, clock }: Dependencies): Promise<number> {
  return runTransaction(db, async tx => {
    const now = clock.getCurrentTime();
    const [wallet] = await tx
      .select()
      .from(wallets)
      .where(lte(wallets.closingDueAt, now))
      .orderBy(wallets.closingDueAt)
      .limit(1)
      .for('no key update', { skipLocked: true });
    if (!wallet) {
      return 0;
    }
    await settleClosedWallet(tx, wallet, now);
    return 1;
  });
}

/** Queues any balance as a closing payout, and erases the destinations once nothing is pending. */
export async function settleClosedWallet(
  tx: Transaction,
  wallet: WalletRow,
  now: Date,
): Promise<void> {
  let remainingCents = wallet.balanceCents;
  while (remainingCents > 0) {
    const amountCents = Math.min(remainingCents, MAX_CLOSING_PAYOUT_CENTS);
    await createPayout(tx, { wallet, kind: 'closing', amountCents, requiresReview: true, now });
    remainingCents -= amountCents;
  }

  if (await hasPendingFunds(tx, wallet)) {
    await setClosingDueAt(tx, wallet.userId, addMilliseconds(now, PENDING_CHECK_INTERVAL_MS));
  } else {
    await eraseDestinations(tx, wallet.userId);
    await setClosingDueAt(tx, wallet.userId, null);
  }
}

export async function setClosingDueAt(
  tx: Transaction,
  userId: string,
  closingDueAt: Date | null,
): Promise<void> {
  await tx.update(wallets).set({ closingDueAt }).where(eq(wallets.userId, userId));
}

async function hasPendingFunds(tx: Transaction, wallet: WalletRow): Promise<boolean> {
  const isPending = and(eq(walletTxns.userId, wallet.userId), eq(walletTxns.status, 'pending'));
  return wallet.pendingEarningsCents > 0 || (await tx.$count(walletTxns, isPending)) > 0;
}

async function eraseDestinations(tx: Transaction, userId: string): Promise<void> {
  await tx.update(wallets).set({ payoutEmail: null }).where(eq(wallets.userId, userId));
  await tx.update(payouts).set({ email: null }).where(eq(payouts.userId, userId));
  // A reviewer's reason for a rejection can quote the destination.
  const payoutIds = tx.select({ id: payouts.id }).from(payouts).where(eq(payouts.userId, userId));
  await eraseStaffReasons(tx, payoutIds);
  await tx
    .update(walletTxns)
    .set({ failureMessage: null })
    .where(and(eq(walletTxns.userId, userId), isNotNull(walletTxns.failureMessage)));
}
