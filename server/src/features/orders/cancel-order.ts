import type { Transaction } from '../../db/database.js';
import type { OrderCancelReason } from '../../db/schema/orders.js';
import { lockListingWallets } from '../refunds/lock-listing-wallets.js';
import { refundPayments } from '../refunds/refund-payments.js';
import { changePendingEarnings } from '../wallet/ledger.js';
import { notifyParties } from './notify-parties.js';
import type { OrderRecord } from './order-records.js';
import { transitionOrder } from './order-states.js';

const REASON_DESCRIPTIONS: Record<OrderCancelReason, string> = {
  not_shipped: "because it wasn't shipped in time",
  no_address: 'because no delivery details were given',
  dispute: 'after a reported problem',
};

/** Voids the seller's earnings and refunds everyone who paid on the listing. */
export async function cancelOrder(
  tx: Transaction,
  { order, listing }: OrderRecord,
  cancelReason: OrderCancelReason,
  now: Date,
): Promise<void> {
  if (order.earningsStatus !== 'pending') {
    throw new Error(`Cannot cancel order ${order.id} with earningsStatus ${order.earningsStatus}`);
  }
  await lockListingWallets(tx, [listing]);
  await transitionOrder(tx, order, {
    status: 'cancelled',
    earningsStatus: 'voided',
    cancelReason,
    closedAt: now,
  });
  await changePendingEarnings(tx, order.sellerId, -order.earningsCents);

  const explanation = `The order for "${listing.title}" was cancelled ${REASON_DESCRIPTIONS[cancelReason]}.`;
  const body = `${explanation} Everyone who paid is refunded.`;
  await notifyParties(tx, order, {
    kind: 'order_cancelled',
    buyerBody: body,
    sellerBody: body,
    now,
  });
  await refundPayments(tx, { listingId: listing.id, explanation, now });
}
