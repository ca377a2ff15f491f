import { listings, type ListingRow } from '../../db/schema/listings.js';
import { getThumbnailUrl } from '../media/photo-urls.js';
import type { ListingSummary } from './schemas.js';

/** Select these columns and pass the result to `toListingSummary`. */
export const listingSummaryColumns = {
  id: listings.id,
  sellerId: listings.sellerId,
  title: listings.title,
  category: listings.category,
  state: listings.state,
  photoUrls: listings.photoUrls,
  currency: listings.currency,
  totalPriceCents: listings.totalPriceCents,
  spotPriceCents: listings.spotPriceCents,
  binPriceCents: listings.binPriceCents,
  spotCount: listings.spotCount,
  soldCount: listings.soldCount,
  featured: listings.featured,
  winnerSpot: listings.winnerSpot,
  liveAt: listings.liveAt,
  endsAt: listings.endsAt,
  closedAt: listings.closedAt,
};

export function toListingSummary(
  listing: Pick<ListingRow, keyof typeof listingSummaryColumns>,
): ListingSummary {
  return { thumbnailUrl: getThumbnailUrl(listing.photoUrls), ...listing };
}
