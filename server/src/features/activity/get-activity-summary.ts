import { and, count, desc, eq, not, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { bindParameter, definePreparedQuery } from '../../db/prepared-query.js';
import { getSingleRow } from '../../db/rows.js';
import { listings } from '../../db/schema/listings.js';
import { notifications } from '../../db/schema/notifications.js';
import { entries } from '../../db/schema/spots.js';
import { countOrdersNeedingAction } from '../orders/count-orders.js';
import type { ActivitySummary } from './schemas.js';

/** A badge shows "99+" from here on, so counting further would only slow every poll. */
const MAX_BADGE_COUNT = 100;

const summaryQuery = definePreparedQuery('select_activity_summary', db => {
  const userId = bindParameter('userId');
  const unreadNotifications = db
    .select({ userId: notifications.userId })
    .from(notifications)
    .where(and(eq(notifications.userId, userId), not(notifications.read)))
    .limit(MAX_BADGE_COUNT);
  const latestNotification = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(eq(notifications.userId, userId))
    .orderBy(desc(notifications.sequence))
    .limit(1);
  const rejectedListings = db
    .select({ id: listings.id })
    .from(listings)
    .where(and(eq(listings.sellerId, userId), eq(listings.state, 'rejected')))
    .limit(MAX_BADGE_COUNT);
  const unseenResults = db
    .select({ listingId: entries.listingId })
    .from(entries)
    .where(and(eq(entries.userId, userId), entries.hasUnseenResult))
    .orderBy(desc(eq(entries.status, 'won')), desc(entries.updatedAt))
    .limit(MAX_BADGE_COUNT);

  return db
    .select({
      unreadNotificationCount: count(),
      latestNotificationId: sql<string | null>`${latestNotification}`,
      rejectedListingCount: sql<number>`cardinality(array${rejectedListings})`,
      unseenResultListingIds: sql<string[]>`array${unseenResults}`,
    })
    .from(unreadNotifications.as('unread_notifications'));
});

export async function getActivitySummary(db: Queryable, userId: string): Promise<ActivitySummary> {
  return {
    ...getSingleRow(await summaryQuery(db).execute({ userId })),
    actionableOrderCount: await countOrdersNeedingAction(db, userId),
  };
}
