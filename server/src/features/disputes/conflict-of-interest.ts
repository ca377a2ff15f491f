import type { Queryable } from '../../db/database.js';
import type { OrderRow } from '../../db/schema/orders.js';
import { hasEntry } from '../spots/has-entry.js';

/** Losing spots count too, because cancelling the order would refund them. */
export async function hasConflictOfInterest(
  db: Queryable,
  order: OrderRow,
  reviewerId: string,
): Promise<boolean> {
  if (reviewerId === order.sellerId || reviewerId === order.buyerId) {
    return true;
  }
  return hasEntry(db, reviewerId, order.listingId);
}
