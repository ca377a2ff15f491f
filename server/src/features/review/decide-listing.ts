import { sql } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../../db/database.js';
import type { ListingRow } from '../../db/schema/listings.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { ApiError } from '../../http/errors.js';
import { assertEndsBeforeEvent, computeEndsAt } from '../listings/event-rules.js';
import { lockListing } from '../listings/find-listing.js';
import { getListing } from '../listings/get-listing.js';
import { ListingStateError, transitionListing } from '../listings/listing-states.js';
import { assertNotOwnListing } from '../listings/permissions.js';
import type { Listing } from '../listings/schemas.js';
import { createNotifications } from '../notifications/create-notifications.js';
import { recordStaffAction } from '../staff-actions/record-staff-action.js';

interface Decision {
  reviewer: SessionUser;
  listingId: string;
  revision: number;
}

export async function approveListing(
  dependencies: Dependencies,
  decision: Decision & { featured?: boolean },
): Promise<Listing> {
  const { reviewer, listingId, featured = false } = decision;
  await runTransaction(dependencies.db, async tx => {
    const listing = await lockPendingListing(tx, decision);
    const now = dependencies.clock.getCurrentTime();
    assertEndsBeforeEvent(listing, now);

    const endsAt = computeEndsAt(listing, now);
    await transitionListing(tx, listing, {
      state: 'live',
      featured,
      rejectReason: null,
      liveAt: now,
      endsAt,
      expiryDueAt: endsAt,
      ticketDueAt: now,
    });
    await tx.execute(sql`
      insert into spots (listing_id, number)
      select ${listingId}::uuid, generate_series(1, ${listing.spotCount}::integer)`);

    const body = `"${listing.title}" was approved and is now live.`;
    await createNotifications(
      tx,
      [{ userId: listing.sellerId, kind: 'listing_approved', listingId, body }],
      now,
    );
    await recordStaffAction(tx, {
      actorId: reviewer.id,
      type: 'listing_approved',
      subjectId: listingId,
      createdAt: now,
    });
  });
  return getListing(dependencies, reviewer, listingId);
}

export async function rejectListing(
  dependencies: Dependencies,
  decision: Decision & { reason: string },
): Promise<Listing> {
  const { reviewer, listingId, reason } = decision;
  await runTransaction(dependencies.db, async tx => {
    const listing = await lockPendingListing(tx, decision);
    const now = dependencies.clock.getCurrentTime();
    await transitionListing(tx, listing, {
      state: 'rejected',
      rejectReason: reason,
      revision: listing.revision + 1,
    });

    const body = `"${listing.title}" was not approved: ${reason}`;
    await createNotifications(
      tx,
      [{ userId: listing.sellerId, kind: 'listing_rejected', listingId, body }],
      now,
    );
    await recordStaffAction(tx, {
      actorId: reviewer.id,
      type: 'listing_rejected',
      subjectId: listingId,
      reason,
      createdAt: now,
    });
  });
  return getListing(dependencies, reviewer, listingId);
}

async function lockPendingListing(
  tx: Transaction,
  { reviewer, listingId, revision }: Decision,
): Promise<ListingRow> {
  const listing = await lockListing(tx, listingId, 'exclusive');
  assertNotOwnListing(listing, reviewer);
  if (listing.state !== 'pending') {
    throw new ListingStateError(listing.state);
  }
  if (listing.revision !== revision) {
    throw new ApiError(
      409,
      'stale_revision',
      'This listing changed after you opened it. Review it again.',
    );
  }
  return listing;
}
