import type { Queryable } from '../../db/database.js';
import { getSellerHistory } from '../orders/seller-history.js';
import { findSeller } from './find-seller.js';
import type { SellerProfile } from './schemas.js';
import { getRatingDistribution, listSellerRatings } from './seller-ratings.js';

export async function getSellerProfile(db: Queryable, sellerId: string): Promise<SellerProfile> {
  const seller = await findSeller(db, sellerId);
  const [history, ratingDistribution, ratingPage] = await Promise.all([
    getSellerHistory(db, seller.id),
    getRatingDistribution(db, seller),
    listSellerRatings(db, seller, 1),
  ]);
  return { ...seller, ...history, ratingDistribution, latestRating: ratingPage.items[0] ?? null };
}
