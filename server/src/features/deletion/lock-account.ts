import { and, eq, isNull } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { users } from '../../db/schema/accounts.js';
import { listings, type ListingRow } from '../../db/schema/listings.js';
import { ApiError, NotFoundError } from '../../http/errors.js';
import { lockListing } from '../listings/find-listing.js';
import { lockListingWallets } from '../refunds/lock-listing-wallets.js';

class ListingsChangedError extends ApiError {
  constructor() {
    super(409, 'listings_changed', 'Your listings just changed. Check them and try again.');
  }
}

/**
 * Locks the member's open listings in id order, then their wallet with those of their buyers, then
 * their user row. Returns the listings.
 */
export async function lockAccount(tx: Transaction, userId: string): Promise<ListingRow[]> {
  const listingIds = new Set(await findOpenListingIds(tx, userId));
  const openListings: ListingRow[] = [];
  for (const listingId of listingIds) {
    const listing = await lockListing(tx, listingId, 'exclusive').catch((error: unknown) => {
      throw error instanceof NotFoundError ? new ListingsChangedError() : error;
    });
    openListings.push(listing);
  }
  await lockListingWallets(tx, openListings, [userId]);
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');

  // A draft created before the wallet lock cannot be locked now without breaking the lock order.
  if ((await findOpenListingIds(tx, userId)).some(listingId => !listingIds.has(listingId))) {
    throw new ListingsChangedError();
  }
  return openListings;
}

async function findOpenListingIds(tx: Transaction, sellerId: string): Promise<string[]> {
  const openListings = await tx
    .select({ id: listings.id })
    .from(listings)
    .where(and(eq(listings.sellerId, sellerId), isNull(listings.closedAt)))
    .orderBy(listings.id);
  return openListings.map(listing => listing.id);
}
