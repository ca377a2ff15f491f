import { eq } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { listings } from '../../db/schema/listings.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { lockListing } from '../listings/find-listing.js';
import { getListing } from '../listings/get-listing.js';
import { ListingStateError } from '../listings/listing-states.js';
import { assertNotOwnListing } from '../listings/permissions.js';
import type { Listing } from '../listings/schemas.js';
import { recordStaffAction } from '../staff-actions/record-staff-action.js';

interface FeaturedChange {
  reviewer: SessionUser;
  listingId: string;
  featured: boolean;
}

export async function setListingFeatured(
  dependencies: Dependencies,
  { reviewer, listingId, featured }: FeaturedChange,
): Promise<Listing> {
  await runTransaction(dependencies.db, async tx => {
    const listing = await lockListing(tx, listingId, 'exclusive');
    assertNotOwnListing(listing, reviewer);
    if (listing.state !== 'live') {
      throw new ListingStateError(listing.state);
    }
    if (listing.featured === featured) {
      return;
    }
    await tx.update(listings).set({ featured }).where(eq(listings.id, listingId));
    await recordStaffAction(tx, {
      actorId: reviewer.id,
      type: featured ? 'listing_featured' : 'listing_unfeatured',
      subjectId: listingId,
      createdAt: dependencies.clock.getCurrentTime(),
    });
  });
  return getListing(dependencies, reviewer, listingId);
}
