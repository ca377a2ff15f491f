import { and, eq, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { bindParameter, definePreparedQuery } from '../../db/prepared-query.js';
import { users } from '../../db/schema/accounts.js';
import { listings } from '../../db/schema/listings.js';
import { orders } from '../../db/schema/orders.js';
import { entries } from '../../db/schema/spots.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { NotFoundError } from '../../http/errors.js';
import { publicUserColumns, toPublicUser } from '../accounts/get-user.js';
import { getThumbnailUrl } from '../media/photo-urls.js';
import { listingSummaryColumns } from './listing-summary.js';
import { assertVisible, getSellerActions, isOnSale } from './permissions.js';
import type { Listing } from './schemas.js';

const winners = alias(users, 'winners');
const viewerId = bindParameter('viewerId');

const listingDetailColumns = {
  ...listingSummaryColumns,
  condition: listings.condition,
  description: listings.description,
  durationDays: listings.durationDays,
  shippingRegion: listings.shippingRegion,
  eventStartsAt: listings.eventStartsAt,
  revision: listings.revision,
  rejectReason: listings.rejectReason,
  cancelReason: listings.cancelReason,
  ticketId: listings.ticketId,
  winnerUserId: listings.winnerUserId,
  createdAt: listings.createdAt,
  submittedAt: listings.submittedAt,
};

const listingDetailQuery = definePreparedQuery('select_listing_detail', db =>
  db
    .select({
      listing: listingDetailColumns,
      seller: publicUserColumns,
      winnerHandle: winners.handle,
      entry: { spotCount: entries.spotCount, isRefunded: entries.isRefunded },
      orderId: orders.id,
    })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.sellerId))
    .leftJoin(winners, eq(winners.id, listings.winnerUserId))
    .leftJoin(entries, and(eq(entries.listingId, listings.id), eq(entries.userId, viewerId)))
    .leftJoin(
      orders,
      and(
        eq(orders.listingId, listings.id),
        or(eq(orders.buyerId, viewerId), eq(orders.sellerId, viewerId)),
      ),
    )
    .where(eq(listings.id, bindParameter('listingId'))),
);

/** Does not check visibility: for reviewers' routes, and for a listing that `viewer` just changed. */
export async function getListing(
  { db, clock }: Dependencies,
  viewer: SessionUser,
  listingId: string,
): Promise<Listing> {
  const [row] = await listingDetailQuery(db).execute({ listingId, viewerId: viewer.id });
  if (!row) {
    throw new NotFoundError('listing');
  }
  const { listing, seller, winnerHandle, entry, orderId } = row;
  const isSeller = listing.sellerId === viewer.id;
  const ownedSpotCount = entry?.spotCount ?? 0;
  return {
    thumbnailUrl: getThumbnailUrl(listing.photoUrls),
    seller: toPublicUser(seller),
    winnerHandle,
    isSeller,
    isWinner: listing.winnerUserId === viewer.id,
    canBuy: !isSeller && isOnSale(listing, clock.getCurrentTime()),
    ownedSpotCount,
    paidCents: ownedSpotCount * listing.spotPriceCents,
    isRefunded: entry?.isRefunded ?? false,
    orderId,
    // Last, because Node 20 is about ten times slower on a literal that starts with a spread.
    ...getSellerActions(listing, viewer.id),
    ...listing,
  };
}

export async function getVisibleListing(
  dependencies: Dependencies,
  viewer: SessionUser,
  listingId: string,
): Promise<Listing> {
  const listing = await getListing(dependencies, viewer, listingId);
  assertVisible(listing, viewer);
  return listing;
}
