import { runTransaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { ApiError, InvalidInputError } from '../../http/errors.js';
import { assertNotSuspended } from '../accounts/restrictions.js';
import { assertEndsBeforeEvent } from './event-rules.js';
import { lockListing } from './find-listing.js';
import { getListing } from './get-listing.js';
import { transitionListing } from './listing-states.js';
import { assertSeller } from './permissions.js';
import type { Listing } from './schemas.js';

export async function submitListing(
  dependencies: Dependencies,
  seller: SessionUser,
  listingId: string,
): Promise<Listing> {
  await runTransaction(dependencies.db, async tx => {
    const listing = await lockListing(tx, listingId, 'exclusive');
    const now = dependencies.clock.getCurrentTime();
    assertSeller(listing, seller);
    assertNotSuspended(seller);
    if (listing.state === 'pending' || listing.liveAt !== null) {
      // Its own code, so that a client that lost the first response can tell that it succeeded.
      throw new ApiError(409, 'already_submitted', 'This listing was already submitted.');
    }
    if (listing.photoUrls.length === 0) {
      throw new InvalidInputError({ photoUrls: 'Add at least one photo.' });
    }
    assertEndsBeforeEvent(listing, now);
    await transitionListing(tx, listing, { state: 'pending', submittedAt: now });
  });
  return getListing(dependencies, seller, listingId);
}

export async function withdrawListing(
  dependencies: Dependencies,
  seller: SessionUser,
  listingId: string,
): Promise<Listing> {
  await runTransaction(dependencies.db, async tx => {
    const listing = await lockListing(tx, listingId, 'exclusive');
    assertSeller(listing, seller);
    await transitionListing(tx, listing, { state: 'draft', submittedAt: null });
  });
  return getListing(dependencies, seller, listingId);
}
