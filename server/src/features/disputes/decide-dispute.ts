import type { Transaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { ApiError, NotFoundError } from '../../http/errors.js';
import { cancelOrder } from '../orders/cancel-order.js';
import { changeOrder } from '../orders/change-order.js';
import { closeDispute } from '../orders/close-dispute.js';
import { getOrder } from '../orders/get-order.js';
import type { OrderRecord } from '../orders/order-records.js';
import type { Order } from '../orders/schemas.js';
import { recordStaffAction } from '../staff-actions/record-staff-action.js';
import { hasConflictOfInterest } from './conflict-of-interest.js';
import type { DisputeDecision } from './schemas.js';

interface DecisionInput extends DisputeDecision {
  reviewer: SessionUser;
  orderId: string;
  outcome: 'dismissed' | 'refunded';
}

export async function decideDispute(
  dependencies: Dependencies,
  decision: DecisionInput,
): Promise<Order> {
  const { reviewer, orderId, outcome, reason } = decision;
  await changeOrder(dependencies, orderId, async (tx, record, now) => {
    await assertCanDecide(tx, record, decision);
    if (outcome === 'refunded') {
      await cancelOrder(tx, record, 'dispute', now);
    }
    await closeDispute(tx, record, { outcome, decisionReason: reason, now });
    await recordStaffAction(tx, {
      actorId: reviewer.id,
      type: outcome === 'refunded' ? 'order_cancelled' : 'dispute_dismissed',
      subjectId: orderId,
      reason,
      createdAt: now,
    });
  });
  return getOrder(dependencies, reviewer, orderId);
}

async function assertCanDecide(
  tx: Transaction,
  { order, dispute }: OrderRecord,
  { reviewer, orderStatus }: DecisionInput,
): Promise<void> {
  if (!dispute) {
    throw new NotFoundError('dispute');
  }
  if (await hasConflictOfInterest(tx, order, reviewer.id)) {
    throw new ApiError(
      403,
      'conflict_of_interest',
      'You took part in this listing, so another reviewer has to decide.',
    );
  }
  if (dispute.resolvedAt) {
    throw new ApiError(409, 'dispute_closed', 'This dispute is already closed.');
  }
  // The seller may ship during a dispute. A refund decided before that would cost them the item.
  if (order.status !== orderStatus) {
    throw new ApiError(
      409,
      'order_changed',
      'This order has changed since you opened it. Please review it again.',
    );
  }
}
