import type { Order } from '../types/api';
import { formatHandle } from './text';
import { formatMonthDay } from './time';

export interface TimelineStep {
  title: string;
  detail: string;
  /** Null for a step that has not been reached. */
  reachedAt: string | null;
  state: 'complete' | 'current' | 'upcoming' | 'cancelled';
}

export function buildOrderTimeline(order: Order): TimelineStep[] {
  const steps = [buildCreatedStep(order), buildShippedStep(order), buildDeliveredStep(order)];
  if (order.status !== 'cancelled') {
    return steps;
  }
  return [
    ...steps.filter(step => step.reachedAt !== null),
    {
      title: 'Cancelled',
      detail: 'Everyone who paid was refunded',
      reachedAt: order.cancelledAt,
      state: 'cancelled',
    },
  ];
}

function buildCreatedStep({ role, status, buyer, seller, createdAt }: Order): TimelineStep {
  return {
    title: 'Awaiting shipment',
    detail:
      role === 'seller'
        ? `Order from ${formatHandle(buyer.handle)}`
        : `Order sent to ${formatHandle(seller.handle)}`,
    reachedAt: createdAt,
    state: status === 'awaiting_shipment' ? 'current' : 'complete',
  };
}

function buildShippedStep(order: Order): TimelineStep {
  const { role, status, buyer, shippedAt, shipBy, isDigital, isOverdue } = order;
  const step = { title: isDigital ? 'Sent' : 'Shipped', reachedAt: shippedAt };
  if (shippedAt === null) {
    const deadline = shipBy && `${isOverdue ? 'Was due' : 'Due'} by ${formatMonthDay(shipBy)}`;
    return { ...step, detail: deadline ?? 'Not sent yet', state: 'upcoming' };
  }
  const recipient = role === 'buyer' ? 'you' : formatHandle(buyer.handle);
  const isCurrent = status === 'shipped';
  return {
    ...step,
    detail: isCurrent && !isDigital ? `On its way to ${recipient}` : `Sent to ${recipient}`,
    state: isCurrent ? 'current' : 'complete',
  };
}

function buildDeliveredStep({ role, deliveredAt }: Order): TimelineStep {
  const step = { title: 'Delivered', reachedAt: deliveredAt };
  if (deliveredAt !== null) {
    return { ...step, detail: 'Order complete', state: 'complete' };
  }
  const detail = role === 'buyer' ? 'Rate the seller once it arrives' : 'The buyer confirms it';
  return { ...step, detail, state: 'upcoming' };
}
