import type { Order, OrderStatus } from '../types/api';
import { formatMonthDay, formatTime } from './time';

/** An order's status, refined by what is holding it up. */
export type OrderStage = OrderStatus | 'needs_address' | 'overdue' | 'disputed';

interface StageDescription {
  title: string;
  message: string;
}

const CANCEL_REASON_MESSAGES = {
  not_shipped: "It wasn't shipped in time.",
  no_address: "No delivery details were given in time. This doesn't count against the seller.",
  dispute: 'We cancelled it after reviewing the reported problem.',
};

export function getOrderStage({ status, dispute, needsAddress, isOverdue }: Order): OrderStage {
  if (dispute?.outcome === null) {
    return 'disputed';
  }
  if (needsAddress) {
    return 'needs_address';
  }
  return isOverdue ? 'overdue' : status;
}

/** Tells the viewer where the order stands, what happens next and when. */
export function describeOrderStage(order: Order): StageDescription {
  switch (getOrderStage(order)) {
    case 'needs_address':
      return describeMissingAddress(order);
    case 'awaiting_shipment':
    case 'overdue':
      return describeUnshippedOrder(order);
    case 'shipped':
      return describeShippedOrder(order);
    case 'disputed':
      return {
        title: "We're looking into it",
        message: "The payment is on hold and the order's deadlines are paused until we decide.",
      };
    case 'delivered':
      return describeDeliveredOrder(order);
    case 'cancelled':
      return describeCancelledOrder(order);
  }
}

function describeMissingAddress({ role, isDigital, cancelsAt }: Order): StageDescription {
  const subject = isDigital ? 'a delivery email' : 'a shipping address';
  const deadline = `by ${formatDeadline(cancelsAt)}, or the order is cancelled and refunded`;
  return role === 'buyer'
    ? { title: 'Where should it go?', message: `Add ${subject} ${deadline}.` }
    : { title: 'Waiting for the buyer', message: `They must add ${subject} ${deadline}.` };
}

function describeUnshippedOrder(order: Order): StageDescription {
  const { role, isDigital, shipBy, cancelsAt, isOverdue } = order;
  const consequence = role === 'buyer' ? 'cancel it and refund you' : 'cancel and refund it';
  const message = `If it hasn't ${isDigital ? 'been sent' : 'shipped'} by ${formatDeadline(cancelsAt)}, we ${consequence}.`;
  if (isOverdue || shipBy === null) {
    return { title: isDigital ? 'Transfer is overdue' : 'Shipping is overdue', message };
  }
  const sellerVerb = isDigital ? 'Send' : 'Ship';
  const buyerVerb = isDigital ? 'Arrives' : 'Ships';
  return {
    title: `${role === 'seller' ? sellerVerb : buyerVerb} by ${formatMonthDay(shipBy)}`,
    message,
  };
}

function describeShippedOrder({ isDigital, autoDeliversAt, disputeBy }: Order): StageDescription {
  return {
    title: isDigital ? 'Sent by email' : 'On its way',
    message: disputeBy
      ? `Mark it as delivered once you have it. If anything is wrong, tell us by ${formatDeadline(disputeBy)}.`
      : `Unless it's confirmed sooner, we mark it as delivered on ${formatDeadline(autoDeliversAt)}.`,
  };
}

function describeDeliveredOrder({ role, canRate }: Order): StageDescription {
  const messagesByRole = {
    buyer: canRate
      ? 'Enjoy it! Your rating helps other members choose a seller.'
      : 'Enjoy it, and thanks for rating the seller.',
    seller: 'It was delivered, and your earnings went to your wallet.',
    reviewer: 'It was delivered, and the seller was paid.',
  };
  return { title: 'Order complete', message: messagesByRole[role] };
}

function describeCancelledOrder({ role, cancelReason }: Order): StageDescription {
  const refundMessage =
    role === 'buyer'
      ? 'What you paid went back to your wallet.'
      : 'Everyone who paid was refunded.';
  return {
    title: 'Cancelled and refunded',
    message: `${CANCEL_REASON_MESSAGES[cancelReason ?? 'dispute']} ${refundMessage}`,
  };
}

function formatDeadline(isoTime: string | null): string {
  return isoTime === null ? 'the deadline' : `${formatMonthDay(isoTime)} at ${formatTime(isoTime)}`;
}
