import type { Transaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { changeOrder } from './change-order.js';
import { closeDispute } from './close-dispute.js';
import { getOrder } from './get-order.js';
import { notifyParties } from './notify-parties.js';
import type { OrderRecord } from './order-records.js';
import { assertTransition, transitionOrder } from './order-states.js';
import { assertParty, hasOpenDispute } from './permissions.js';
import { releaseEarnings } from './release-earnings.js';
import type { Order } from './schemas.js';

/** The buyer's confirmation of delivery. It also withdraws their open dispute. */
export async function deliverOrder(
  dependencies: Dependencies,
  buyer: SessionUser,
  orderId: string,
): Promise<Order> {
  await changeOrder(dependencies, orderId, async (tx, record, now) => {
    assertParty(record.order, buyer, 'buyer');
    await markDelivered(tx, record, now);
    if (hasOpenDispute(record)) {
      await closeDispute(tx, record, { outcome: 'withdrawn', now });
    }
    const sellerBody = `The buyer received "${record.listing.title}".`;
    await notifyParties(tx, record.order, { kind: 'order_delivered', sellerBody, now });
  });
  return getOrder(dependencies, buyer, orderId);
}

export async function deliverAutomatically(
  tx: Transaction,
  record: OrderRecord,
  now: Date,
): Promise<void> {
  await markDelivered(tx, record, now);
  const body = `"${record.listing.title}" was marked delivered automatically.`;
  await notifyParties(tx, record.order, {
    kind: 'order_delivered',
    buyerBody: `${body} You can now rate the seller.`,
    sellerBody: body,
    now,
  });
}

async function markDelivered(tx: Transaction, record: OrderRecord, now: Date): Promise<void> {
  assertTransition(record.order, 'delivered');
  await releaseEarnings(tx, record, now);
  await transitionOrder(tx, record.order, { status: 'delivered', closedAt: now });
}
