import { count, desc, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { users } from '../../db/schema/accounts.js';
import { ratings } from '../../db/schema/ratings.js';
import { fetchPage, type Page } from '../../http/pagination.js';
import type { PublicUser } from '../accounts/schemas.js';
import type { SellerProfile, SellerRating } from './schemas.js';

const STAR_VALUES = [5, 4, 3, 2, 1];

export function listSellerRatings(
  db: Queryable,
  seller: PublicUser,
  page: number,
): Promise<Page<SellerRating>> {
  const sellerRatings = db
    .select({
      // Not `orderId`, which only the order's parties know.
      id: sql<string>`${ratings.sequence}::text`,
      stars: ratings.stars,
      comment: ratings.comment,
      buyerHandle: users.handle,
      createdAt: ratings.createdAt,
    })
    .from(ratings)
    .innerJoin(users, eq(users.id, ratings.buyerId))
    .where(eq(ratings.sellerId, seller.id))
    .orderBy(desc(ratings.sequence));
  return fetchPage(sellerRatings, page);
}

export async function getRatingDistribution(
  db: Queryable,
  seller: PublicUser,
): Promise<SellerProfile['ratingDistribution']> {
  const rows = await db
    .select({ stars: ratings.stars, count: count() })
    .from(ratings)
    .where(eq(ratings.sellerId, seller.id))
    .groupBy(ratings.stars);
  return STAR_VALUES.map(stars => rows.find(row => row.stars === stars) ?? { stars, count: 0 });
}
