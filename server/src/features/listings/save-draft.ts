import { eq } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import { listings } from '../../db/schema/listings.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { UnauthenticatedError } from '../../http/errors.js';
import { assertNotSuspended } from '../accounts/restrictions.js';
import { assertOwnPhotos } from '../media/assert-own-photos.js';
import { lockWallet } from '../wallet/lock-wallets.js';
import { assertValidPricing } from './estimate-earnings.js';
import { assertEventCategory } from './event-rules.js';
import { lockListing } from './find-listing.js';
import { getListing } from './get-listing.js';
import type { ListingInput } from './input-schemas.js';
import { ListingStateError } from './listing-states.js';
import { assertSeller, getSellerActions } from './permissions.js';
import { computeSpotPriceCents } from './pricing.js';
import type { Listing } from './schemas.js';

interface DraftUpdate {
  seller: SessionUser;
  listingId: string;
  changes: Partial<ListingInput>;
}

export async function createDraft(
  dependencies: Dependencies,
  seller: SessionUser,
  input: ListingInput,
): Promise<Listing> {
  const { id } = await runTransaction(dependencies.db, async tx => {
    // Account deletion holds this lock, so no draft is added to an account that is being deleted.
    if ((await lockWallet(tx, seller.id)).closedAt !== null) {
      throw new UnauthenticatedError();
    }
    await assertValidDraft(tx, seller, input);
    const draft = {
      ...input,
      sellerId: seller.id,
      currency: seller.currency,
      spotPriceCents: computeSpotPriceCents(input.totalPriceCents, input.spotCount),
      createdAt: dependencies.clock.getCurrentTime(),
    };
    return getSingleRow(await tx.insert(listings).values(draft).returning({ id: listings.id }));
  });
  return getListing(dependencies, seller, id);
}

export async function updateDraft(
  dependencies: Dependencies,
  { seller, listingId, changes }: DraftUpdate,
): Promise<Listing> {
  await runTransaction(dependencies.db, async tx => {
    const listing = await lockListing(tx, listingId, 'exclusive');
    assertSeller(listing, seller);
    if (!getSellerActions(listing, seller.id).canEdit) {
      throw new ListingStateError(listing.state);
    }
    const draft = { ...listing, ...changes };
    await assertValidDraft(tx, seller, draft);
    await tx
      .update(listings)
      .set({
        ...changes,
        spotPriceCents: computeSpotPriceCents(draft.totalPriceCents, draft.spotCount),
        revision: listing.revision + 1,
      })
      .where(eq(listings.id, listingId));
  });
  return getListing(dependencies, seller, listingId);
}

async function assertValidDraft(
  tx: Transaction,
  seller: SessionUser,
  draft: ListingInput,
): Promise<void> {
  assertNotSuspended(seller);
  assertValidPricing(draft);
  assertEventCategory(draft);
  await assertOwnPhotos(tx, seller.id, draft.photoUrls);
}
