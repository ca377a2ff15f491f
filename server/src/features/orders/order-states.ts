import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import { orders, type OrderRow, type OrderStatus } from '../../db/schema/orders.js';
import { ApiError } from '../../http/errors.js';

const NEXT_STATUSES: Record<OrderStatus, OrderStatus[]> = {
  awaiting_shipment: ['shipped', 'cancelled'],
  shipped: ['delivered', 'cancelled'],
  delivered: [],
  cancelled: [],
};

const STATUS_MESSAGES: Record<OrderStatus, string> = {
  awaiting_shipment: "This order hasn't shipped yet.",
  shipped: 'This order has already shipped.',
  delivered: 'This order is already delivered.',
  cancelled: 'This order was cancelled.',
};

export class OrderStatusError extends ApiError {
  constructor(status: OrderStatus) {
    super(409, 'invalid_order_status', STATUS_MESSAGES[status]);
  }
}

export function assertTransition(order: OrderRow, nextStatus: OrderStatus): void {
  if (!NEXT_STATUSES[order.status].includes(nextStatus)) {
    throw new OrderStatusError(order.status);
  }
}

/** The only function that changes an order's status. Call it inside `changeOrder`. */
export async function transitionOrder(
  tx: Transaction,
  order: OrderRow,
  changes: Partial<typeof orders.$inferInsert> & { status: OrderStatus },
): Promise<OrderRow> {
  assertTransition(order, changes.status);
  const changedOrders = await tx
    .update(orders)
    .set(changes)
    .where(and(eq(orders.id, order.id), eq(orders.status, order.status)))
    .returning();
  return getSingleRow(changedOrders);
}
