import type { Transaction } from '../../db/database.js';
import type { NotificationKind } from '../../db/schema/notifications.js';
import type { OrderRow } from '../../db/schema/orders.js';
import { createNotifications } from '../notifications/create-notifications.js';

/** A party without a body is not notified. */
interface OrderNotification {
  kind: NotificationKind;
  buyerBody?: string;
  sellerBody?: string;
  now: Date;
}

export async function notifyParties(
  tx: Transaction,
  order: OrderRow,
  { kind, buyerBody, sellerBody, now }: OrderNotification,
): Promise<void> {
  const subject = { kind, listingId: order.listingId, orderId: order.id };
  const notifications = [
    ...(buyerBody ? [{ ...subject, userId: order.buyerId, body: buyerBody }] : []),
    ...(sellerBody ? [{ ...subject, userId: order.sellerId, body: sellerBody }] : []),
  ];
  await createNotifications(tx, notifications, now);
}
