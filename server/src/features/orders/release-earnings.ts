import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { orders } from '../../db/schema/orders.js';
import { formatCents } from '../../utils/format.js';
import { changePendingEarnings, postLedgerEntries } from '../wallet/ledger.js';
import { notifyParties } from './notify-parties.js';
import type { OrderRecord } from './order-records.js';

/**
 * Moves the earnings into the seller's balance if they are still pending. It locks the seller's
 * wallet, so call it before updating any other row.
 */
export async function releaseEarnings(
  tx: Transaction,
  { order, listing }: OrderRecord,
  now: Date,
): Promise<void> {
  const { sellerId, earningsCents, earningsStatus } = order;
  if (earningsStatus !== 'pending') {
    return;
  }
  await changePendingEarnings(tx, sellerId, -earningsCents);
  await postLedgerEntries(tx, [
    {
      userId: sellerId,
      type: 'earning',
      amountCents: earningsCents,
      refId: order.id,
      listingId: listing.id,
      createdAt: now,
    },
  ]);
  await tx
    .update(orders)
    .set({ earningsStatus: 'released', earningsReleasedAt: now })
    .where(eq(orders.id, order.id));

  const sellerBody = `You earned ${formatCents(earningsCents)} from "${listing.title}". It's in your wallet.`;
  await notifyParties(tx, order, { kind: 'earnings_released', sellerBody, now });
}
