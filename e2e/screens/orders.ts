import { buildListing, buildPage } from '../../__tests__/support/fixtures';
import {
  buildCancelledOrder,
  buildDeliveredOrder,
  buildDigitalOrder,
  buildDispute,
  buildDisputedOrder,
  buildOrder,
  buildShippedOrder,
  buildUnaddressedOrder,
  toSellerView,
} from '../../__tests__/support/orderFixtures';
import { getControl, getText } from '../support/app';
import type { ScreenDefinition } from '../support/screenStates';

const CLOSED_AT = '2027-01-10T15:00:00.000Z';

const boughtOrder = buildDeliveredOrder({
  source: 'bin',
  priceCents: 18_900,
  listing: buildListing({
    title: 'Travel Headphones',
    thumbnailUrl: '/media/travel-headphones-list.jpg',
  }),
});

const overdueOrder = buildOrder({ isOverdue: true, shipBy: '2027-01-09T17:00:00.000Z' });

const paidOrder = toSellerView(buildDeliveredOrder(), {
  status: 'released',
  releasedAt: CLOSED_AT,
});

const extremeOrder = toSellerView(
  buildShippedOrder({
    listing: buildListing({
      title: 'Game-worn 1993 championship jersey, signed by the entire team, with certificates',
      thumbnailUrl: '/media/home-jersey-list.jpg',
    }),
    priceCents: 10_000_000,
    carrier: 'canada_post',
    trackingNo: '1234567890'.repeat(4),
  }),
  {
    priceCents: 10_000_000,
    platformFeeCents: 1_000_000,
    processingFeeCents: 300_000,
    earningsCents: 8_700_000,
    releasesAt: '2027-01-21T17:00:00.000Z',
  },
);

function buildListState(orders, prepare?) {
  const items = orders.map((order, index) => ({ ...order, id: `order-${index}` }));
  return {
    responses: { 'GET /orders': buildPage(items), 'GET /me/order-counts': countOrders(orders) },
    prepare,
  };
}

function countOrders(orders) {
  return {
    needsAddressCount: orders.filter(order => order.needsAddress && order.canEditAddress).length,
    readyToShipCount: orders.filter(order => order.canShip).length,
  };
}

function buildDetailState(order, prepare?) {
  return { responses: { 'GET /orders/order-1': order }, prepare };
}

const selectSold = page => getControl(page, /^Sold/, 'radio').click();
const scrollToEnd = page => getText(page, 'Help and support').scrollIntoViewIfNeeded();

export const screens: ScreenDefinition[] = [
  {
    name: 'orders',
    route: 'Tabs',
    params: { screen: 'Activity', params: { section: 'orders' } },
    ...buildListState([buildShippedOrder(), boughtOrder]),
    states: {
      empty: buildListState([]),
      'other-stages': buildListState([
        buildUnaddressedOrder(),
        buildDisputedOrder(),
        buildCancelledOrder(),
      ]),
      sold: buildListState(
        [overdueOrder, buildOrder(), buildUnaddressedOrder()].map(order => toSellerView(order)),
        selectSold,
      ),
      'sold-empty': buildListState([], selectSold),
      extremes: buildListState([extremeOrder], selectSold),
    },
  },
  {
    name: 'order-detail',
    route: 'OrderDetail',
    params: { orderId: 'order-1' },
    ...buildDetailState(buildShippedOrder()),
    states: {
      end: { prepare: scrollToEnd },
      'confirm-delivery': { prepare: page => getControl(page, 'Mark as delivered').click() },
      'needs-address': buildDetailState(buildUnaddressedOrder()),
      'awaiting-shipment': buildDetailState(buildOrder()),
      digital: buildDetailState(toSellerView(buildDigitalOrder())),
      'seller-shipped': buildDetailState(toSellerView(buildShippedOrder())),
      'seller-delivered': buildDetailState(paidOrder),
      overdue: buildDetailState(toSellerView(overdueOrder)),
      delivered: buildDetailState(boughtOrder),
      rated: buildDetailState(
        buildDeliveredOrder({
          canRate: false,
          rating: { stars: 4, comment: 'Well packed and just as described.', createdAt: CLOSED_AT },
        }),
      ),
      cancelled: buildDetailState(toSellerView(buildCancelledOrder(), { status: 'voided' })),
      disputed: buildDetailState(buildDisputedOrder()),
      'dispute-refunded': buildDetailState(
        buildCancelledOrder({
          cancelReason: 'dispute',
          dispute: buildDispute({
            outcome: 'refunded',
            decisionReason: 'The carrier confirmed the damage.',
            resolvedAt: CLOSED_AT,
          }),
        }),
      ),
      'earnings-released': buildDetailState(paidOrder, scrollToEnd),
      extremes: buildDetailState(extremeOrder, scrollToEnd),
    },
  },
];
