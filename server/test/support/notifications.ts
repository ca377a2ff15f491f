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
