import { eq, isNull } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { disputes } from '../../db/schema/disputes.js';
import type { OrderRow } from '../../db/schema/orders.js';
import { entries } from '../../db/schema/spots.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { NotFoundError } from '../../http/errors.js';
import { fetchPage, type Page } from '../../http/pagination.js';
import { findListing } from '../listings/find-listing.js';
import { toOrder } from '../orders/get-order.js';
import { loadOrderPage } from '../orders/list-orders.js';
import { findOrderRecord } from '../orders/order-records.js';
import { hasOpenDispute } from '../orders/permissions.js';
import type { Order } from '../orders/schemas.js';
import { getSellerHistory } from '../orders/seller-history.js';
import { hasConflictOfInterest } from './conflict-of-interest.js';
import type { DisputeReview } from './schemas.js';

export async function listDisputedOrders(
  dependencies: Dependencies,
  reviewer: SessionUser,
  page: number,
): Promise<Page<Order>> {
  const query = dependencies.db
    .select({ orderId: disputes.orderId })
    .from(disputes)
    .where(isNull(disputes.resolvedAt))
    .orderBy(disputes.sequence);
  return loadOrderPage(dependencies, reviewer, await fetchPage(query, page));
}

export async function getDisputeReview(
  { db, clock }: Dependencies,
  reviewer: SessionUser,
  orderId: string,
): Promise<DisputeReview> {
  const record = await findOrderRecord(db, orderId);
  const { order, dispute } = record;
  if (!dispute) {
    throw new NotFoundError('dispute');
  }
  const listing = await findListing(db, order.listingId);
  const isConflicted = await hasConflictOfInterest(db, order, reviewer.id);
  return {
    order: toOrder(record, reviewer, clock.getCurrentTime()),
    listingCondition: listing.condition,
    listingDescription: listing.description,
    sellerHistory: await getSellerHistory(db, order.sellerId),
    refundCents: order.earningsCents + order.platformRevenueCents,
    payerCount: await countPayers(db, order),
    hasConflictOfInterest: isConflicted,
    canDecide: hasOpenDispute(record) && !isConflicted,
  };
}

async function countPayers(db: Queryable, order: OrderRow): Promise<number> {
  // Buy It Now has already refunded the spot buyers.
  return order.source === 'bin' ? 1 : db.$count(entries, eq(entries.listingId, order.listingId));
}
