import { runTransaction } from '../../src/db/database.js';
import { createNotifications } from '../../src/features/notifications/create-notifications.js';
import { createRange } from './listings.js';
import { clock, db } from './test-server.js';

/** The bodies are "Notification 1" to "Notification <notificationCount>", oldest first. */
export function insertNotifications(user, notificationCount: number) {
  const notifications = createRange(1, notificationCount).map(number => ({
    userId: user.id,
    kind: 'payout_paid',
    body: `Notification ${number}`,
  }));
  return runTransaction(db, tx => createNotifications(tx, notifications, clock.getCurrentTime()));
}

/** Returns the user's notifications, oldest first. */
export async function listNotifications(user) {
  const { rows } = await db.$client.query(
    'select kind, body from notifications where user_id = $1 order by sequence',
    [user.id],
  );
  return rows;
}

export async function listNotificationBodies(user, kind: string) {
  const notifications = await listNotifications(user);
  return notifications
    .filter(notification => notification.kind === kind)
    .map(notification => notification.body);
}
