import { act, screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { createErrorResponse, getRequests, mockRoute } from '../../support/mockApi';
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
} from '../../support/orderFixtures';
import { getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';

function renderOrder(order) {
  mockRoute('GET /orders/order-1', order);
  return renderApp('OrderDetail', { orderId: 'order-1' });
}

it.each([
  ['the address deadline', buildUnaddressedOrder(), /Add a shipping address by Feb 5 at 12:00 PM/],
  ['the shipping deadline to the buyer', buildOrder(), 'Ships by Jan 13'],
  ['the shipping deadline to the seller', toSellerView(buildOrder()), 'Ship by Jan 13'],
  ['the deadline of a digital order', toSellerView(buildDigitalOrder()), 'Send by Jan 13'],
  ['the cancellation time', buildOrder(), /hasn't shipped by Jan 20 at 12:00 PM/],
  ['that shipping is overdue', buildOrder({ isOverdue: true }), 'Shipping is overdue'],
  [
    'the address',
    buildOrder(),
    'Maya Chen 350 Fifth Avenue Apt 4 New York, NY 10118 United States',
  ],
  ['the last moment to report a problem', buildShippedOrder(), /tell us by Jan 21 at 12:00 PM/],
  ['why the order was cancelled', buildCancelledOrder(), /It wasn't shipped in time/],
  ['the fees to the seller', toSellerView(buildOrder()), '−$15.00'],
  [
    'the release date to the seller',
    toSellerView(buildShippedOrder(), { releasesAt: '2027-01-21T17:00:00.000Z' }),
    'Released on delivery, or on Jan 21, 2027 if that comes first.',
  ],
  ["the buyer's report to the seller", toSellerView(buildDisputedOrder()), /The case has a crack/],
  [
    "the reviewer's reason",
    buildShippedOrder({
      dispute: buildDispute({
        outcome: 'dismissed',
        decisionReason: 'The photos show the crack.',
        resolvedAt: '2027-01-10T15:00:00.000Z',
      }),
    }),
    'The photos show the crack.',
  ],
])('shows %s', async (_subject, order, expectedText) => {
  await renderOrder(order);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['Add shipping address', 'OrderAddress', buildUnaddressedOrder()],
  ['Change shipping address', 'OrderAddress', buildOrder()],
  ['Ship order', 'ShipOrder', toSellerView(buildOrder())],
  ['Correct tracking number', 'ShipOrder', toSellerView(buildShippedOrder())],
  ['Rate seller', 'RateSeller', buildDeliveredOrder()],
  ['Report a problem', 'ReportProblem', buildShippedOrder()],
  ['Something wrong?', 'ReportProblem', buildShippedOrder()],
  ['Open Wallet', 'Wallet', buildCancelledOrder()],
  ['View listing', 'ListingDetail', buildOrder()],
  ['View certificate', 'Certificate', buildOrder()],
])('leads from "%s" to %s', async (label, expectedRouteName, order) => {
  await renderOrder(order);

  await pressControl(label);

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

it("opens the carrier's tracking page", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderOrder(buildShippedOrder());

  await pressControl('Track with UPS');

  expect(openUrl).toHaveBeenCalledWith('https://carrier.test/1Z999AA10123456784');
});

it('lets the seller share the address with a label app', async () => {
  const shareContent = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderOrder(toSellerView(buildOrder()));

  await pressControl('Share shipping address');

  expect(shareContent).toHaveBeenCalledWith({
    message: 'Maya Chen\n350 Fifth Avenue\nApt 4\nNew York, NY 10118\nUnited States',
  });
});

it('disables Mark as delivered while offline', async () => {
  const device = await renderOrder(buildShippedOrder());
  await screen.findByText('On its way');

  act(() => device.setIsConnected(false));

  expect(screen.getByRole('button', { name: 'Mark as delivered' })).toBeDisabled();
});

it('sends no delivery request when the buyer declines the confirmation', async () => {
  await renderOrder(buildShippedOrder());

  await pressControl('Mark as delivered');
  await pressControl('Not yet');

  expect(getRequests('POST /orders/order-1/deliver')).toEqual([]);
});

it('warns that delivery closes an open report', async () => {
  await renderOrder(buildDisputedOrder());

  await pressControl('Mark as delivered');

  expect(await screen.findByText(/This closes the problem you reported/)).toBeOnTheScreen();
});

it('shows the cancellation when a delivery is refused because of it', async () => {
  mockRoute(
    'POST /orders/order-1/deliver',
    createErrorResponse(409, 'invalid_order_status', 'This order was cancelled.'),
  );
  await renderOrder(buildShippedOrder());
  await pressControl('Mark as delivered');
  mockRoute('GET /orders/order-1', buildCancelledOrder());

  await pressControl('Yes, it arrived');

  expect(await screen.findByText('Cancelled and refunded')).toBeOnTheScreen();
});
