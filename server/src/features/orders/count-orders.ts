import { and, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { bindParameter, definePreparedQuery } from '../../db/prepared-query.js';
import { getSingleRow } from '../../db/rows.js';
import { orders } from '../../db/schema/orders.js';
import type { OrderCounts } from './schemas.js';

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

export async function getOrderCounts(db: Queryable, userId: string): Promise<OrderCounts> {
  return getSingleRow(await orderCountsQuery(db).execute({ userId }));
}

export async function countOrdersNeedingAction(db: Queryable, userId: string): Promise<number> {
  const { needsAddressCount, readyToShipCount } = await getOrderCounts(db, userId);
  return needsAddressCount + readyToShipCount;
}
