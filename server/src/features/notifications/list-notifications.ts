import { and, desc, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { notifications } from '../../db/schema/notifications.js';
import { limitToPage, toPage, type Page } from '../../http/pagination.js';
import type { Notification } from './schemas.js';

export async function listNotifications(
  db: Queryable,
  userId: string,
  page: number,
): Promise<Page<Notification>> {
  const isOwn = eq(notifications.userId, userId);
  const sequences = db
    .select({ sequence: notifications.sequence })
    .from(notifications)
    .where(isOwn)
    .orderBy(desc(notifications.sequence));
  const rows = await db
    .select()
    .from(notifications)
    .where(and(isOwn, sql`${notifications.sequence} = any(array${limitToPage(sequences, page)})`))
    .orderBy(desc(notifications.sequence));
  return toPage(rows, page);
}
