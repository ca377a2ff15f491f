import { desc, eq } from 'drizzle-orm';
import { orders } from '../../db/schema/orders.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { fetchPage, type Page } from '../../http/pagination.js';
import { toOrder } from './get-order.js';
import { findOrderRecords } from './order-records.js';
import type { Order, OrderParty } from './schemas.js';

interface OrderListInput {
  /** The member themselves, or a reviewer. */
  viewer: SessionUser;
  userId: string;
  role: OrderParty;
  page: number;
}

/** Open orders come first, newest first, followed by the most recently closed. */
export async function listOrders(
  dependencies: Dependencies,
  { viewer, userId, role, page }: OrderListInput,
): Promise<Page<Order>> {
  const query = dependencies.db
    .select({ orderId: orders.id })
    .from(orders)
    .where(eq(role === 'buyer' ? orders.buyerId : orders.sellerId, userId))
    .orderBy(desc(orders.closedAt), desc(orders.sequence));
  return loadOrderPage(dependencies, viewer, await fetchPage(query, page));
}

/** Joins only the rows of one page, so a deep page costs little more than the first. */
export async function loadOrderPage(
  { db, clock }: Dependencies,
  viewer: SessionUser,
  { items, nextPage }: Page<{ orderId: string }>,
): Promise<Page<Order>> {
  const orderIds = items.map(item => item.orderId);
  const records = await findOrderRecords(db, orderIds);
  const now = clock.getCurrentTime();
  return { items: records.map(record => toOrder(record, viewer, now)), nextPage };
}
