import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import type { OrderRow } from '../../db/schema/orders.js';
import { entries } from '../../db/schema/spots.js';

/** Losing spots count too, because cancelling the order would refund them. */
export async function hasConflictOfInterest(
  db: Queryable,
  order: OrderRow,
  reviewerId: string,
): Promise<boolean> {
  if (reviewerId === order.sellerId || reviewerId === order.buyerId) {
    return true;
  }
  const entryCount = await db.$count(
    entries,
    and(eq(entries.listingId, order.listingId), eq(entries.userId, reviewerId)),
  );
  return entryCount > 0;
}
