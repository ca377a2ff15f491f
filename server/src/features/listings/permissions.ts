import type { ListingRow } from '../../db/schema/listings.js';
import { isActiveReviewer, type SessionUser } from '../../http/authentication.js';
import { ApiError, NotFoundError } from '../../http/errors.js';
import { assertCanSpend } from '../accounts/restrictions.js';
import { ListingStateError } from './listing-states.js';
import type { SellerActions } from './schemas.js';

export function assertVisible(
  listing: Pick<ListingRow, 'currency' | 'liveAt' | 'sellerId'>,
  user: SessionUser,
): void {
  const isReadable =
    listing.liveAt !== null || listing.sellerId === user.id || isActiveReviewer(user);
  if (listing.currency !== user.currency || !isReadable) {
    throw new NotFoundError('listing');
  }
}

export function assertSeller(listing: ListingRow, user: SessionUser): void {
  assertVisible(listing, user);
  if (listing.sellerId !== user.id) {
    throw new ApiError(403, 'not_seller', 'Only the seller can change this listing.');
  }
}

/** False from `endsAt`, even before the expiry job has run. */
export function isOnSale(listing: Pick<ListingRow, 'state' | 'endsAt'>, now: Date): boolean {
  return listing.state === 'live' && listing.endsAt !== null && now < listing.endsAt;
}

export function assertCanBuy(listing: ListingRow, buyer: SessionUser, now: Date): void {
  assertVisible(listing, buyer);
  assertCanSpend(buyer, now);
  if (listing.sellerId === buyer.id) {
    throw new ApiError(403, 'own_listing', "You can't buy from your own listing.");
  }
  if (!isOnSale(listing, now)) {
    throw new ListingStateError(listing.state === 'live' ? 'ended_unfilled' : listing.state);
  }
}

export function getSellerActions(
  { sellerId, state, soldCount }: Pick<ListingRow, 'sellerId' | 'state' | 'soldCount'>,
  userId: string,
): SellerActions {
  const isSeller = sellerId === userId;
  return {
    canEdit: isSeller && (state === 'draft' || state === 'rejected'),
    canWithdraw: isSeller && state === 'pending',
    canCancel: isSeller && state === 'live' && soldCount === 0,
  };
}

export function assertNotOwnListing(listing: ListingRow, reviewer: SessionUser): void {
  if (listing.sellerId === reviewer.id) {
    throw new ApiError(403, 'own_listing', 'Another reviewer must decide on your own listing.');
  }
}
