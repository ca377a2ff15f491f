import type { OrderRow } from '../../db/schema/orders.js';
import { isActiveReviewer, type SessionUser } from '../../http/authentication.js';
import { ApiError, NotFoundError } from '../../http/errors.js';
import type { OrderRecord } from './order-records.js';
import type { OrderActions, OrderParty, OrderRole } from './schemas.js';

/** Throws 404 for any other member, so that they cannot tell whether the order exists. */
export function getOrderRole(order: OrderRow, user: SessionUser): OrderRole {
  if (user.id === order.buyerId) {
    return 'buyer';
  }
  if (user.id === order.sellerId) {
    return 'seller';
  }
  if (isActiveReviewer(user)) {
    return 'reviewer';
  }
  throw new NotFoundError('order');
}

export function assertParty(order: OrderRow, user: SessionUser, party: OrderParty): void {
  if (getOrderRole(order, user) !== party) {
    throw new ApiError(403, `${party}_required`, `Only the ${party} can do this.`);
  }
}

export function hasOpenDispute({ dispute }: Pick<OrderRecord, 'dispute'>): boolean {
  return dispute?.resolvedAt === null;
}

export function getOrderActions(
  { order, dispute, rating }: OrderRecord,
  role: OrderRole,
): OrderActions {
  const { status, addressProvidedAt, earningsStatus } = order;
  const isBuyer = role === 'buyer';
  const isSeller = role === 'seller';
  return {
    canEditAddress: isBuyer && status === 'awaiting_shipment',
    canShip: isSeller && status === 'awaiting_shipment' && addressProvidedAt !== null,
    canEditTracking: isSeller && status === 'shipped',
    canDeliver: isBuyer && status === 'shipped',
    canRate: isBuyer && status === 'delivered' && rating === null,
    canDispute: isBuyer && earningsStatus === 'pending' && dispute === null,
  };
}
