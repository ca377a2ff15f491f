import type { OrderRow } from '../../db/schema/orders.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { toPublicUser } from '../accounts/get-user.js';
import { toListingSummary } from '../listings/listing-summary.js';
import { computeFeeBreakdown } from '../listings/pricing.js';
import { computeDeadlines, hasPassed } from './deadlines.js';
import { findOrderRecord, type OrderRecord } from './order-records.js';
import { getOrderActions, getOrderRole } from './permissions.js';
import type { Order } from './schemas.js';
import { getShippingCountries, isDigital } from './shipping-region.js';
import { getTrackingUrl } from './tracking.js';

export async function getOrder(
  { db, clock }: Dependencies,
  viewer: SessionUser,
  orderId: string,
): Promise<Order> {
  return toOrder(await findOrderRecord(db, orderId), viewer, clock.getCurrentTime());
}

/** Throws 404 unless `viewer` is a party to the order or a reviewer. */
export function toOrder(record: OrderRecord, viewer: SessionUser, now: Date): Order {
  const { order, listing, dispute, rating } = record;
  const { status, closedAt, carrier, trackingNo } = order;
  const role = getOrderRole(order, viewer);
  const actions = getOrderActions(record, role);
  const { shipBy, cancelsAt, releasesAt, autoDeliversAt } = computeDeadlines(record);
  return {
    ...order,
    ...actions,
    role,
    listing: toListingSummary(listing),
    buyer: toPublicUser(record.buyer),
    seller: toPublicUser(record.seller),
    isDigital: isDigital(listing),
    shippingCountries: getShippingCountries(listing),
    needsAddress: status === 'awaiting_shipment' && order.addressProvidedAt === null,
    trackingUrl: carrier && trackingNo ? getTrackingUrl(carrier, trackingNo) : null,
    deliveredAt: status === 'delivered' ? closedAt : null,
    cancelledAt: status === 'cancelled' ? closedAt : null,
    shipBy,
    isOverdue: hasPassed(shipBy, now),
    cancelsAt,
    autoDeliversAt,
    disputeBy: actions.canDispute ? releasesAt : null,
    earnings: role === 'seller' ? toEarnings(order, releasesAt) : null,
    dispute,
    rating,
  };
}

function toEarnings(order: OrderRow, releasesAt: Date | null): Order['earnings'] {
  return {
    ...computeFeeBreakdown(order.priceCents),
    status: order.earningsStatus,
    releasesAt,
    releasedAt: order.earningsReleasedAt,
  };
}
