import type { Transaction } from '../../db/database.js';
import type { NotificationKind } from '../../db/schema/notifications.js';

export interface NewNotification {
  userId: string;
  kind: NotificationKind;
  /** Never names another member, whose data deletion would not reach this text. */
  body: string;
  listingId?: string;
  orderId?: string;
}

/** The kinds that are also sent by mail, with their subjects. */
export const EMAIL_SUBJECTS: Partial<Record<NotificationKind, string>> = {
  draw_won: 'You won on Spotlot',
  listing_sold: 'Your item sold',
  refund_issued: 'Your refund is in your wallet',
  listing_approved: 'Your listing is live',
  listing_rejected: 'Your listing needs changes',
  listing_cancelled: 'Your listing was cancelled',
  order_shipped: 'Your order has shipped',
  order_cancelled: 'Your order was cancelled',
  address_reminder: 'Your order needs delivery details',
  shipping_reminder: 'You have an order to ship',
  dispute_opened: 'A buyer reported a problem',
  payout_failed: 'Your withdrawal did not go through',
  account_suspended: 'Your account is suspended',
};

const INSERT_NOTIFICATIONS_SQL = `
  insert into notifications (user_id, kind, body, listing_id, order_id, email_due_at, created_at)
  select *, $2::timestamptz from json_to_recordset($1) as notification(
    "userId" uuid, kind text, body text, "listingId" uuid, "orderId" uuid, "emailDueAt" timestamptz)`;

/** Stores any number of notifications with one prepared statement. */
export async function createNotifications(
  tx: Transaction,
  notifications: NewNotification[],
  now: Date,
): Promise<void> {
  const records = notifications.map(notification => ({
    ...notification,
    emailDueAt: notification.kind in EMAIL_SUBJECTS ? now : null,
  }));
  await tx.$client.query({
    name: 'insert_notifications',
    text: INSERT_NOTIFICATIONS_SQL,
    values: [JSON.stringify(records), now],
  });
}
