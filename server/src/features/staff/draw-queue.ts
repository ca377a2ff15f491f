import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { listings } from '../../db/schema/listings.js';
import { entries } from '../../db/schema/spots.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { ApiError } from '../../http/errors.js';
import { fetchPage, mapPage, type Page } from '../../http/pagination.js';
import {
  canCancelFailingDraw,
  computeCancellableAt,
  isDrawFailing,
} from '../draws/failing-draws.js';
import { lockListing } from '../listings/find-listing.js';
import { listingSummaryColumns, toListingSummary } from '../listings/listing-summary.js';
import { recordStaffAction } from '../staff-actions/record-staff-action.js';
import type { FailingDraw } from './schemas.js';

export async function listFailingDraws(
  { db, clock }: Dependencies,
  reviewer: SessionUser,
  page: number,
): Promise<Page<FailingDraw>> {
  const now = clock.getCurrentTime();
  const query = db
    .select({
      listing: listingSummaryColumns,
      failureMessage: listings.drawFailureMessage,
      hasOwnEntry: isNotNull(entries.userId).mapWith(Boolean),
      // `isDrawFailing` excludes nulls in these two columns.
      drawFailedAt: sql`${listings.drawFailedAt}`.mapWith(listings.drawFailedAt),
      nextAttemptAt: sql`${listings.drawDueAt}`.mapWith(listings.drawDueAt),
    })
    .from(listings)
    .leftJoin(entries, and(eq(entries.listingId, listings.id), eq(entries.userId, reviewer.id)))
    .where(isDrawFailing)
    .orderBy(listings.drawFailedAt, listings.sequence);

  return mapPage(await fetchPage(query, page), draw => ({
    ...toListingSummary(draw.listing),
    firstFailedAt: draw.drawFailedAt,
    failureMessage: draw.failureMessage,
    nextAttemptAt: draw.nextAttemptAt,
    cancellableAt: computeCancellableAt(draw.drawFailedAt),
    canCancel:
      draw.listing.sellerId !== reviewer.id && !draw.hasOwnEntry && canCancelFailingDraw(draw, now),
  }));
}

/** Makes the draw due now. The draw job then runs it with the listing's one ticket, as usual. */
export function retryDraw(
  { db, clock }: Dependencies,
  reviewer: SessionUser,
  listingId: string,
): Promise<void> {
  return runTransaction(db, async tx => {
    const listing = await lockListing(tx, listingId, 'exclusive');
    const now = clock.getCurrentTime();
    const { rowCount } = await tx
      .update(listings)
      .set({ drawDueAt: now })
      .where(and(eq(listings.id, listingId), isDrawFailing));
    if (rowCount === 0) {
      throw new ApiError(409, 'draw_not_failing', 'This listing has no failed draw to retry.');
    }
    await recordStaffAction(tx, {
      actorId: reviewer.id,
      type: 'draw_retried',
      subjectId: listingId,
      reason: listing.drawFailureMessage,
      createdAt: now,
    });
  });
}
