import { and, eq } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../../db/database.js';
import { runIdempotentTransaction, type IdempotencyKey } from '../../db/idempotency.js';
import { getSingleRow } from '../../db/rows.js';
import { listings, type ListingRow } from '../../db/schema/listings.js';
import { notifications } from '../../db/schema/notifications.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { assertNotSuspended } from '../accounts/restrictions.js';
import { assertOwnPhotos } from '../media/assert-own-photos.js';
import { releasePhotos } from '../media/delete-photos.js';
import { eraseStaffReasons } from '../staff-actions/erase-staff-reasons.js';
import { lockOpenWallet } from '../wallet/lock-wallets.js';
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
  idempotencyKey?: IdempotencyKey,
): Promise<Listing> {
  const { id } = await runIdempotentTransaction(dependencies.db, idempotencyKey, async tx => {
    // Account deletion holds this lock, so no draft is added to an account that is being deleted.
    await lockOpenWallet(tx, seller.id);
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
    const listing = await lockEditableListing(tx, seller, listingId);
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

    const removedPhotoUrls = listing.photoUrls.filter(url => !draft.photoUrls.includes(url));
    await releasePhotos(tx, removedPhotoUrls, dependencies.clock.getCurrentTime());
  });
  return getListing(dependencies, seller, listingId);
}

export function deleteDraft(
  { db, clock }: Dependencies,
  seller: SessionUser,
  listingId: string,
): Promise<void> {
  return runTransaction(db, async tx => {
    const listing = await lockEditableListing(tx, seller, listingId);
    await tx.delete(listings).where(eq(listings.id, listingId));
    // A rejection notification must not link to a listing that no longer exists.
    await tx
      .update(notifications)
      .set({ listingId: null })
      .where(and(eq(notifications.userId, seller.id), eq(notifications.listingId, listingId)));
    // A reason can name the seller, and their data deletion finds reasons only through the listing.
    await eraseStaffReasons(tx, [listingId]);
    await releasePhotos(tx, listing.photoUrls, clock.getCurrentTime());
  });
}

async function lockEditableListing(
  tx: Transaction,
  seller: SessionUser,
  listingId: string,
): Promise<ListingRow> {
  const listing = await lockListing(tx, listingId, 'exclusive');
  assertSeller(listing, seller);
  if (!getSellerActions(listing, seller.id).canEdit) {
    throw new ListingStateError(listing.state);
  }
  return listing;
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
