import { and, eq, gte, inArray, lte, type SQL } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { users } from '../../db/schema/accounts.js';
import { listings, type ListingRow } from '../../db/schema/listings.js';
import type { NotificationKind } from '../../db/schema/notifications.js';
import { watches } from '../../db/schema/watches.js';
import type { Dependencies } from '../../dependencies.js';
import { formatCount } from '../../utils/format.js';
import { isSelfExcluded } from '../accounts/restrictions.js';
import { ALMOST_FULL_RATIO } from '../discovery/live-listings.js';
import { listingSummaryColumns } from '../listings/listing-summary.js';
import { isOnSale } from '../listings/permissions.js';
import { createNotifications } from '../notifications/create-notifications.js';

const BATCH_SIZE = 500;

interface Alert {
  kind: NotificationKind;
  /** Follows the listing's title in the notification. */
  description: string;
  dueCondition: SQL | undefined;
  /** Makes `dueCondition` false for the watch. */
  changes: Partial<typeof watches.$inferInsert>;
}

export function sendAlmostFullAlerts(dependencies: Dependencies): Promise<number> {
  return sendDueAlerts(dependencies, {
    kind: 'watchlist_almost_full',
    description: 'is almost full',
    dueCondition: and(
      eq(watches.isAlmostFullAlertPending, true),
      eq(listings.state, 'live'),
      gte(listings.soldRatio, ALMOST_FULL_RATIO),
    ),
    changes: { isAlmostFullAlertPending: false },
  });
}

export function sendEndingSoonAlerts(dependencies: Dependencies): Promise<number> {
  return sendDueAlerts(dependencies, {
    kind: 'watchlist_ending_soon',
    description: 'ends within the hour',
    dueCondition: lte(watches.endingAlertDueAt, dependencies.clock.getCurrentTime()),
    changes: { endingAlertDueAt: null },
  });
}

/** An alert for a closed listing or a self-excluded member is discarded, not postponed. */
function sendDueAlerts({ db, clock }: Dependencies, alert: Alert): Promise<number> {
  return runTransaction(db, async tx => {
    const dueWatches = await tx
      .select({
        id: watches.id,
        user: { id: users.id, selfExcludedUntil: users.selfExcludedUntil },
        listing: listingSummaryColumns,
      })
      .from(watches)
      .innerJoin(listings, eq(listings.id, watches.listingId))
      .innerJoin(users, eq(users.id, watches.userId))
      .where(alert.dueCondition)
      .limit(BATCH_SIZE)
      .for('no key update', { of: watches, skipLocked: true });
    if (dueWatches.length === 0) {
      return 0;
    }

    const now = clock.getCurrentTime();
    const notifications = dueWatches
      .filter(({ user, listing }) => isOnSale(listing, now) && !isSelfExcluded(user, now))
      .map(({ user, listing }) => ({
        userId: user.id,
        kind: alert.kind,
        listingId: listing.id,
        body: formatAlertBody(listing, alert),
      }));
    const watchIds = dueWatches.map(watch => watch.id);
    await tx.update(watches).set(alert.changes).where(inArray(watches.id, watchIds));
    await createNotifications(tx, notifications, now);
    return dueWatches.length;
  });
}

function formatAlertBody(
  { title, spotCount, soldCount }: Pick<ListingRow, 'title' | 'spotCount' | 'soldCount'>,
  { description }: Alert,
): string {
  return `"${title}" ${description}, with ${formatCount(spotCount - soldCount, 'spot')} left.`;
}
