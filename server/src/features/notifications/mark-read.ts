import { and, eq, not } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { notifications } from '../../db/schema/notifications.js';
import { NotFoundError } from '../../http/errors.js';

export async function markNotificationRead(
  db: Queryable,
  userId: string,
  notificationId: string,
): Promise<void> {
  const { rowCount } = await db
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.id, notificationId), eq(notifications.userId, userId)));
  if (rowCount === 0) {
    throw new NotFoundError('notification');
  }
}

export async function markAllNotificationsRead(db: Queryable, userId: string): Promise<void> {
  await db
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.userId, userId), not(notifications.read)));
}
