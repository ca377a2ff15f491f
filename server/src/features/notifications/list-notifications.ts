import { desc, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { notifications } from '../../db/schema/notifications.js';
import { fetchPage, type Page } from '../../http/pagination.js';
import type { Notification } from './schemas.js';

export function listNotifications(
  db: Queryable,
  userId: string,
  page: number,
): Promise<Page<Notification>> {
  const query = db
    .select()
    .from(notifications)
    .where(eq(notifications.userId, userId))
    .orderBy(desc(notifications.sequence));
  return fetchPage(query, page);
}
