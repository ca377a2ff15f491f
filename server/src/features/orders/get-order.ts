import { and, eq, or } from 'drizzle-orm';
import { orders } from '../../db/schema/orders.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { NotFoundError } from '../../http/errors.js';
import type { Order } from './schemas.js';

export async function getOrder(
  { db }: Dependencies,
  viewer: SessionUser,
  orderId: string,
): Promise<Order> {
  const [order] = await db
    .select()
    .from(orders)
    .where(
      and(
        eq(orders.id, orderId),
        or(eq(orders.buyerId, viewer.id), eq(orders.sellerId, viewer.id)),
      ),
    );
  if (!order) {
    throw new NotFoundError('order');
  }
  return order;
}
