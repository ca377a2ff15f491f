import { disputes } from '../../db/schema/disputes.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { ApiError } from '../../http/errors.js';
import { changeOrder } from '../orders/change-order.js';
import { getOrder } from '../orders/get-order.js';
import { notifyParties } from '../orders/notify-parties.js';
import type { OrderRecord } from '../orders/order-records.js';
import { OrderStatusError } from '../orders/order-states.js';
import { assertParty } from '../orders/permissions.js';
import type { Order } from '../orders/schemas.js';
import type { DisputeInput } from './schemas.js';

interface OpenDisputeInput extends DisputeInput {
  buyer: SessionUser;
  orderId: string;
}

export async function openDispute(
  dependencies: Dependencies,
  { buyer, orderId, category, description }: OpenDisputeInput,
): Promise<Order> {
  await changeOrder(dependencies, orderId, async (tx, record, now) => {
    assertCanDispute(record, buyer);
    await tx.insert(disputes).values({ orderId, category, description, createdAt: now });

    const sellerBody = `The buyer reported a problem with "${record.listing.title}". The order's deadlines are paused while we review it.`;
    await notifyParties(tx, record.order, { kind: 'dispute_opened', sellerBody, now });
  });
  return getOrder(dependencies, buyer, orderId);
}

function assertCanDispute({ order, dispute }: OrderRecord, buyer: SessionUser): void {
  assertParty(order, buyer, 'buyer');
  if (dispute) {
    throw new ApiError(
      409,
      'already_disputed',
      "You've already reported a problem with this order.",
    );
  }
  if (order.status === 'cancelled') {
    throw new OrderStatusError(order.status);
  }
  if (order.earningsStatus === 'released') {
    throw new ApiError(
      409,
      'earnings_released',
      'The seller has already been paid for this order. Contact support for help.',
    );
  }
}
