import { and, desc, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { listings } from '../../db/schema/listings.js';
import { watches } from '../../db/schema/watches.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { ApiError } from '../../http/errors.js';
import { fetchPage, mapPage, type Page } from '../../http/pagination.js';
import { addMilliseconds, HOUR_MS } from '../../utils/time.js';
import { ALMOST_FULL_RATIO } from '../discovery/live-listings.js';
import { findListing } from '../listings/find-listing.js';
import { listingSummaryColumns, toListingSummary } from '../listings/listing-summary.js';
import { assertVisible, isOnSale } from '../listings/permissions.js';
import type { ListingSummary } from '../listings/schemas.js';
import type { WatchStatus } from './schemas.js';

export async function watchListing(
  { db, clock }: Dependencies,
  user: SessionUser,
  listingId: string,
): Promise<void> {
  const listing = await findListing(db, listingId);
  const now = clock.getCurrentTime();
  assertVisible(listing, user);
  if (listing.endsAt === null || !isOnSale(listing, now)) {
    throw new ApiError(409, 'invalid_listing_state', 'Only live listings can be watched.');
  }

  // A threshold that has already passed gets no alert, so watching again never repeats one.
  const lastHourStartsAt = addMilliseconds(listing.endsAt, -HOUR_MS);
  await db
    .insert(watches)
    .values({
      userId: user.id,
      listingId,
      isAlmostFullAlertPending: listing.soldRatio < ALMOST_FULL_RATIO,
      endingAlertDueAt: now < lastHourStartsAt ? lastHourStartsAt : null,
    })
    .onConflictDoNothing();
}

export async function unwatchListing(
  db: Queryable,
  user: SessionUser,
  listingId: string,
): Promise<void> {
  assertVisible(await findListing(db, listingId), user);
  await db
    .delete(watches)
    .where(and(eq(watches.userId, user.id), eq(watches.listingId, listingId)));
}

export async function getWatchStatus(
  db: Queryable,
  user: SessionUser,
  listingId: string,
): Promise<WatchStatus> {
  assertVisible(await findListing(db, listingId), user);
  const watchCount = await db.$count(
    watches,
    and(eq(watches.userId, user.id), eq(watches.listingId, listingId)),
  );
  return { isWatched: watchCount > 0 };
}

/** Includes closed listings, so that the member can see how each one ended. */
export async function listWatchedListings(
  db: Queryable,
  userId: string,
  page: number,
): Promise<Page<ListingSummary>> {
  const watchedListings = db
    .select(listingSummaryColumns)
    .from(watches)
    .innerJoin(listings, eq(listings.id, watches.listingId))
    .where(eq(watches.userId, userId))
    .orderBy(desc(watches.sequence));
  return mapPage(await fetchPage(watchedListings, page), toListingSummary);
}
