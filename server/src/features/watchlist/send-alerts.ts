import { and, eq, inArray, lte, type SQL } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../../db/database.js';
import { users } from '../../db/schema/accounts.js';
import { listings, type ListingRow } from '../../db/schema/listings.js';
import type { NotificationKind } from '../../db/schema/notifications.js';
import { watches } from '../../db/schema/watches.js';
import type { Dependencies } from '../../dependencies.js';
import { processDueRows } from '../../jobs/process-due-rows.js';
import { formatCount } from '../../utils/format.js';
import { MINUTE_MS } from '../../utils/time.js';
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

/** Makes the alerts due if the sale of the last `purchasedCount` spots crossed the threshold. */
export async function scheduleAlmostFullAlerts(
  tx: Transaction,
  { id, spotCount, soldCount }: Pick<ListingRow, 'id' | 'spotCount' | 'soldCount'>,
  purchasedCount: number,
  now: Date,
): Promise<void> {
  const thresholdCount = spotCount * ALMOST_FULL_RATIO;
  if (soldCount >= thresholdCount && soldCount - purchasedCount < thresholdCount) {
    await tx.update(listings).set({ almostFullAlertDueAt: now }).where(eq(listings.id, id));
  }
}

export function sendAlmostFullAlerts(dependencies: Dependencies): Promise<number> {
  return processDueRows(dependencies, {
    dueAtColumn: listings.almostFullAlertDueAt,
    retryDelayMs: MINUTE_MS,
    processRow: listingId => alertWatchers(dependencies, listingId),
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

async function alertWatchers(dependencies: Dependencies, listingId: string): Promise<void> {
  const { db, clock } = dependencies;
  const isPending = and(eq(watches.listingId, listingId), watches.isAlmostFullAlertPending);
  await sendDueAlerts(dependencies, {
    kind: 'watchlist_almost_full',
    description: 'is almost full',
    dueCondition: isPending,
    changes: { isAlmostFullAlertPending: false },
  });

  // Watches remain if they exceeded the batch or were locked.
  const hasPendingWatches = (await db.$count(watches, isPending)) > 0;
  await db
    .update(listings)
    .set({ almostFullAlertDueAt: hasPendingWatches ? clock.getCurrentTime() : null })
    .where(eq(listings.id, listingId));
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
