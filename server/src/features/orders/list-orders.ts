import { and, desc, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { bindParameter, definePreparedQuery } from '../../db/prepared-query.js';
import { getSingleRow } from '../../db/rows.js';
import { orders } from '../../db/schema/orders.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { fetchPage, type Page } from '../../http/pagination.js';
import { toOrder } from './get-order.js';
import { findOrderRecords } from './order-records.js';
import type { Order, OrderCounts, OrderParty } from './schemas.js';

interface OrderListInput {
  /** The member themselves, or a reviewer. */
  viewer: SessionUser;
  userId: string;
  role: OrderParty;
  page: number;
}

const isOpen = isNull(orders.closedAt);
const needsAddress = and(
  eq(orders.buyerId, bindParameter('userId')),
  isOpen,
  isNull(orders.addressProvidedAt),
);
const isReadyToShip = and(
  eq(orders.sellerId, bindParameter('userId')),
  eq(orders.status, 'awaiting_shipment'),
  isNotNull(orders.addressProvidedAt),
);

const orderCountsQuery = definePreparedQuery('select_order_counts', db =>
  db
    .select({
      needsAddressCount: sql`count(*) filter (where ${needsAddress})`.mapWith(Number),
      readyToShipCount: sql`count(*) filter (where ${isReadyToShip})`.mapWith(Number),
    })
    .from(orders)
    .where(or(needsAddress, isReadyToShip)),
);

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

export async function getOrderCounts(db: Queryable, userId: string): Promise<OrderCounts> {
  return getSingleRow(await orderCountsQuery(db).execute({ userId }));
}

export async function countOrdersNeedingAction(db: Queryable, userId: string): Promise<number> {
  const { needsAddressCount, readyToShipCount } = await getOrderCounts(db, userId);
  return needsAddressCount + readyToShipCount;
}
