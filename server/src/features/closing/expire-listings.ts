import { runTransaction } from '../../db/database.js';
import { listings } from '../../db/schema/listings.js';
import type { Dependencies } from '../../dependencies.js';
import { processDueRows } from '../../jobs/process-due-rows.js';
import { MINUTE_MS } from '../../utils/time.js';
import { lockListing } from '../listings/find-listing.js';
import { createNotifications } from '../notifications/create-notifications.js';
import { lockListingWallets } from '../refunds/lock-listing-wallets.js';
import { closeListing } from './close-listing.js';

export function expireListings(dependencies: Dependencies): Promise<number> {
  return processDueRows(dependencies, {
    dueAtColumn: listings.expiryDueAt,
    retryDelayMs: MINUTE_MS,
    processRow: listingId => expireListing(dependencies, listingId),
  });
}

function expireListing({ db, clock }: Dependencies, listingId: string): Promise<void> {
  return runTransaction(db, async tx => {
    const listing = await lockListing(tx, listingId, 'exclusive');
    if (listing.state !== 'live') {
      return;
    }
    const now = clock.getCurrentTime();
    await lockListingWallets(tx, [listing]);
    await closeListing(tx, listing, { state: 'ended_unfilled', now });

    const body = `"${listing.title}" ended with ${listing.soldCount} of ${listing.spotCount} spots sold. You can list it again.`;
    await createNotifications(
      tx,
      [{ userId: listing.sellerId, kind: 'listing_ended', listingId, body }],
      now,
    );
  });
}
