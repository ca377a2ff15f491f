import { and, eq, inArray, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../db/database.js';
import { entries } from '../../db/schema/spots.js';
import { walletTxns } from '../../db/schema/wallet.js';
import { formatCents } from '../../utils/format.js';
import { createNotifications } from '../notifications/create-notifications.js';
import { postLedgerEntries } from '../wallet/ledger.js';

interface Payment {
  id: string;
  userId: string;
  amountCents: number;
}

interface RefundInput {
  listingId: string;
  /** A sentence that tells each payer why, placed before the refunded amount. */
  explanation: string;
  now: Date;
}

const refunds = alias(walletTxns, 'refunds');

/**
 * Returns every payment on the listing that has no refund yet, and notifies the payers, in a fixed
 * number of statements. Call `lockListingWallets` first.
 */
export async function refundPayments(
  tx: Transaction,
  { listingId, explanation, now }: RefundInput,
): Promise<void> {
  const payments = await findUnrefundedPayments(tx, listingId);
  await postLedgerEntries(
    tx,
    payments.map(({ id, userId, amountCents }) => ({
      userId,
      type: 'refund',
      amountCents: -amountCents,
      refId: id,
      listingId,
      createdAt: now,
    })),
  );
  await tx
    .update(entries)
    .set({
      status: sql`case ${entries.status} when 'won' then ${entries.status} else 'ended' end`,
      isRefunded: true,
      updatedAt: now,
    })
    .where(eq(entries.listingId, listingId));
  await createNotifications(
    tx,
    Array.from(sumRefundsByUser(payments), ([userId, refundCents]) => ({
      userId,
      kind: 'refund_issued',
      listingId,
      body: `${explanation} ${formatCents(refundCents)} is back in your wallet.`,
    })),
    now,
  );
}

function findUnrefundedPayments(tx: Transaction, listingId: string): Promise<Payment[]> {
  const refundOfPayment = tx
    .select({ id: refunds.id })
    .from(refunds)
    .where(
      and(
        eq(refunds.listingId, listingId),
        eq(refunds.type, 'refund'),
        eq(refunds.refId, sql`${walletTxns.id}::text`),
      ),
    );
  return tx
    .select({ id: walletTxns.id, userId: walletTxns.userId, amountCents: walletTxns.amountCents })
    .from(walletTxns)
    .where(
      and(
        eq(walletTxns.listingId, listingId),
        inArray(walletTxns.type, ['spot_purchase', 'bin_purchase']),
        notExists(refundOfPayment),
      ),
    )
    .orderBy(walletTxns.sequence);
}

function sumRefundsByUser(payments: Payment[]): Map<string, number> {
  const refundCentsByUser = new Map<string, number>();
  for (const { userId, amountCents } of payments) {
    refundCentsByUser.set(userId, (refundCentsByUser.get(userId) ?? 0) - amountCents);
  }
  return refundCentsByUser;
}
