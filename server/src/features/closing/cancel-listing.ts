import { runTransaction, type Transaction } from '../../db/database.js';
import type { ListingRow } from '../../db/schema/listings.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { ApiError, InvalidInputError } from '../../http/errors.js';
import { assertNotSuspended } from '../accounts/restrictions.js';
import { canCancelFailingDraw } from '../draws/failing-draws.js';
import { lockListing } from '../listings/find-listing.js';
import { getListing } from '../listings/get-listing.js';
import { assertSeller } from '../listings/permissions.js';
import type { Listing } from '../listings/schemas.js';
import { createNotifications } from '../notifications/create-notifications.js';
import { lockListingWallets } from '../refunds/lock-listing-wallets.js';
import { hasEntry } from '../spots/has-entry.js';
import { recordStaffAction } from '../staff-actions/record-staff-action.js';
import { closeListing } from './close-listing.js';

interface Cancellation {
  user: SessionUser;
  listingId: string;
  reason?: string;
}

export async function cancelListing(
  dependencies: Dependencies,
  cancellation: Cancellation,
): Promise<Listing> {
  const { user, listingId } = cancellation;
  await runTransaction(dependencies.db, async tx => {
    const listing = await lockListing(tx, listingId, 'exclusive');
    const now = dependencies.clock.getCurrentTime();
    if (user.isReviewer && user.id !== listing.sellerId) {
      await cancelAsReviewer(tx, listing, cancellation, now);
    } else {
      await cancelAsSeller(tx, listing, user, now);
    }
  });
  return getListing(dependencies, user, listingId);
}

async function cancelAsSeller(
  tx: Transaction,
  listing: ListingRow,
  seller: SessionUser,
  now: Date,
): Promise<void> {
  assertSeller(listing, seller);
  if (listing.soldCount > 0) {
    throw new ApiError(409, 'spots_sold', "You can't cancel a listing once a spot is sold.");
  }
  await closeListing(tx, listing, { state: 'cancelled', now });
}

async function cancelAsReviewer(
  tx: Transaction,
  listing: ListingRow,
  { user: reviewer, listingId, reason }: Cancellation,
  now: Date,
): Promise<void> {
  assertNotSuspended(reviewer);
  if (await hasEntry(tx, reviewer.id, listingId)) {
    throw new ApiError(
      403,
      'conflict_of_interest',
      'You bought spots on this listing, so another reviewer has to cancel it.',
    );
  }
  if (reason === undefined) {
    throw new InvalidInputError({ reason: 'Enter a reason.' });
  }
  if (listing.state === 'filled' && !canCancelFailingDraw(listing, now)) {
    throw new ApiError(
      409,
      'draw_in_progress',
      'A full listing can be cancelled only after its selection has failed for 24 hours.',
    );
  }
  await lockListingWallets(tx, [listing]);
  await closeListing(tx, listing, { state: 'cancelled', cancelReason: reason, now });

  const body = `"${listing.title}" was cancelled by Spotlot: ${reason}`;
  await createNotifications(
    tx,
    [{ userId: listing.sellerId, kind: 'listing_cancelled', listingId, body }],
    now,
  );
  await recordStaffAction(tx, {
    actorId: reviewer.id,
    type: 'listing_cancelled',
    subjectId: listingId,
    reason,
    createdAt: now,
  });
}
