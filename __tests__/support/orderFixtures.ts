import type { Address, Dispute, DisputeReview, Order, OrderEarnings } from '../../src/types/api';
import { buildListing } from './fixtures';

export function buildAddress(overrides: Partial<Address> = {}): Address {
  return {
    recipientName: 'Maya Chen',
    line1: '350 Fifth Avenue',
    line2: 'Apt 4',
    city: 'New York',
    region: 'NY',
    postalCode: '10118',
    country: 'US',
    ...overrides,
  };
}

function buildEarnings(overrides: Partial<OrderEarnings> = {}): OrderEarnings {
  return {
    priceCents: 50_000,
    platformFeeCents: 5_000,
    processingFeeCents: 1_500,
    earningsCents: 43_500,
    status: 'pending',
    releasesAt: null,
    releasedAt: null,
    ...overrides,
  };
}

export function buildDispute(overrides: Partial<Dispute> = {}): Dispute {
  return {
    category: 'damaged',
    description: 'The case has a crack across the front, and one corner of the card is bent.',
    outcome: null,
    decisionReason: null,
    createdAt: '2027-01-09T14:00:00.000Z',
    resolvedAt: null,
    ...overrides,
  };
}

/** The buyer's view of a won order that has an address and has not shipped. */
export function buildOrder(overrides: Partial<Order> = {}): Order {
  const listing = buildListing({ state: 'drawn', soldCount: 100, winnerSpot: 17 });
  return {
    id: 'order-1',
    listingId: listing.id,
    buyerId: 'user-1',
    sellerId: listing.sellerId,
    role: 'buyer',
    source: 'draw',
    status: 'awaiting_shipment',
    priceCents: 50_000,
    listing,
    buyer: {
      id: 'user-1',
      handle: 'maya_k',
      ratingAvg: 0,
      ratingCount: 0,
      createdAt: '2026-11-01T12:00:00.000Z',
    },
    seller: listing.seller,
    isDigital: false,
    shippingCountries: ['US'],
    needsAddress: false,
    address: buildAddress(),
    deliveryEmail: null,
    carrier: null,
    trackingNo: null,
    trackingUrl: null,
    createdAt: '2027-01-06T17:00:00.000Z',
    shippedAt: null,
    deliveredAt: null,
    cancelledAt: null,
    cancelReason: null,
    shipBy: '2027-01-13T17:00:00.000Z',
    isOverdue: false,
    cancelsAt: '2027-01-20T17:00:00.000Z',
    autoDeliversAt: null,
    disputeBy: null,
    earnings: null,
    dispute: null,
    rating: null,
    canEditAddress: true,
    canShip: false,
    canEditTracking: false,
    canDeliver: false,
    canRate: false,
    canDispute: true,
    ...overrides,
  };
}

export function buildUnaddressedOrder(overrides: Partial<Order> = {}): Order {
  return buildOrder({
    needsAddress: true,
    address: null,
    shipBy: null,
    cancelsAt: '2027-02-05T17:00:00.000Z',
    ...overrides,
  });
}

export function buildDigitalOrder(overrides: Partial<Order> = {}): Order {
  return buildOrder({
    listing: buildListing({
      title: 'Two finals tickets',
      thumbnailUrl: '/media/finals-tickets-list.jpg',
      winnerSpot: 17,
    }),
    isDigital: true,
    shippingCountries: [],
    address: null,
    deliveryEmail: 'maya@example.com',
    ...overrides,
  });
}

export function buildShippedOrder(overrides: Partial<Order> = {}): Order {
  return buildOrder({
    status: 'shipped',
    carrier: 'ups',
    trackingNo: '1Z999AA10123456784',
    trackingUrl: 'https://carrier.test/1Z999AA10123456784',
    shippedAt: '2027-01-07T17:00:00.000Z',
    shipBy: null,
    cancelsAt: null,
    autoDeliversAt: '2027-02-06T17:00:00.000Z',
    disputeBy: '2027-01-21T17:00:00.000Z',
    canEditAddress: false,
    canDeliver: true,
    ...overrides,
  });
}

export function buildDeliveredOrder(overrides: Partial<Order> = {}): Order {
  return buildShippedOrder({
    status: 'delivered',
    deliveredAt: '2027-01-10T15:00:00.000Z',
    autoDeliversAt: null,
    disputeBy: null,
    canDeliver: false,
    canDispute: false,
    canRate: true,
    ...overrides,
  });
}

export function buildDisputedOrder(overrides: Partial<Order> = {}): Order {
  return buildShippedOrder({
    dispute: buildDispute(),
    autoDeliversAt: null,
    disputeBy: null,
    canDispute: false,
    ...overrides,
  });
}

export function buildCancelledOrder(overrides: Partial<Order> = {}): Order {
  return buildOrder({
    status: 'cancelled',
    cancelReason: 'not_shipped',
    cancelledAt: '2027-01-10T15:00:00.000Z',
    shipBy: null,
    cancelsAt: null,
    canEditAddress: false,
    canDispute: false,
    ...overrides,
  });
}

export function toSellerView(order: Order, earnings: Partial<OrderEarnings> = {}): Order {
  return {
    ...toReviewerView(order),
    role: 'seller',
    earnings: buildEarnings(earnings),
    canShip: order.canEditAddress && !order.needsAddress,
    canEditTracking: order.canDeliver,
  };
}

export function toReviewerView(order: Order): Order {
  return {
    ...order,
    role: 'reviewer',
    disputeBy: null,
    canEditAddress: false,
    canDeliver: false,
    canRate: false,
    canDispute: false,
  };
}

export function buildDisputeReview(overrides: Partial<DisputeReview> = {}): DisputeReview {
  return {
    order: toReviewerView(buildDisputedOrder()),
    listingCondition: 'Graded',
    listingDescription: 'Sharp corners. Sealed in its original case.',
    sellerHistory: { completedSaleCount: 212, unshippedOrderCount: 1 },
    refundCents: 50_000,
    payerCount: 23,
    hasConflictOfInterest: false,
    canDecide: true,
    ...overrides,
  };
}
