import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import { orders } from '../../db/schema/orders.js';

interface SellerHistory {
  completedSaleCount: number;
  /** Orders cancelled because the seller did not ship in time. */
  unshippedOrderCount: number;
}

export async function getSellerHistory(db: Queryable, sellerId: string): Promise<SellerHistory> {
  const isCompleted = eq(orders.status, 'delivered');
  const isUnshipped = eq(orders.cancelReason, 'not_shipped');
  const counts = await db
    .select({
      completedSaleCount: sql`count(*) filter (where ${isCompleted})`.mapWith(Number),
      unshippedOrderCount: sql`count(*) filter (where ${isUnshipped})`.mapWith(Number),
    })
    .from(orders)
    .where(eq(orders.sellerId, sellerId));
  return getSingleRow(counts);
}
