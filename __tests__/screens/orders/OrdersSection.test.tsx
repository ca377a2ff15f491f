import { screen } from '@testing-library/react-native';
import { buildPage } from '../../support/fixtures';
import { mockRoute } from '../../support/mockApi';
import {
  buildDeliveredOrder,
  buildOrder,
  buildShippedOrder,
  toSellerView,
} from '../../support/orderFixtures';
import { getCurrentRoute, pressControl, renderTab } from '../../support/renderApp';

function renderOrders(ordersByRole) {
  mockRoute('GET /orders', ({ query }) => buildPage(ordersByRole[query.role] ?? []));
  return renderTab('Activity', { section: 'orders' });
}

it('shows the carrier and tracking number of a shipped order', async () => {
  await renderOrders({ buyer: [buildShippedOrder()] });

  expect(await screen.findByText('1Z999AA10123456784')).toBeOnTheScreen();
  expect(screen.getByText('UPS')).toBeOnTheScreen();
});

it('hides Rate seller before delivery', async () => {
  await renderOrders({ buyer: [buildShippedOrder()] });

  await screen.findByText('Won with spot 17');

  expect(screen.queryByRole('button', { name: 'Rate seller' })).toBeNull();
});

it('offers Rate seller once the buyer confirms delivery', async () => {
  mockRoute('POST /orders/order-1/deliver', buildDeliveredOrder());
  await renderOrders({ buyer: [buildShippedOrder()] });
  await pressControl('Mark as delivered');
  mockRoute('GET /orders', buildPage([buildDeliveredOrder()]));

  await pressControl('Yes, it arrived');

  expect(await screen.findByRole('button', { name: 'Rate seller' })).toBeOnTheScreen();
});

it('lists the sales to ship under Sold', async () => {
  mockRoute('GET /me/order-counts', { needsAddressCount: 1, readyToShipCount: 1 });
  await renderOrders({ seller: [toSellerView(buildOrder())] });

  await pressControl('Sold · 1 to ship', 'radio');

  expect(await screen.findByText('Ship by Jan 13')).toBeOnTheScreen();
});

it.each([
  ['Sold · 2 to ship', { needsAddressCount: 0, readyToShipCount: 2 }],
  ['Bought · 1 to do', { needsAddressCount: 1, readyToShipCount: 2 }],
])('opens on "%s" for %j', async (name, counts) => {
  mockRoute('GET /me/order-counts', counts);

  await renderOrders({});

  expect(await screen.findByRole('radio', { name })).toBeChecked();
});

it('opens an order', async () => {
  await renderOrders({ buyer: [buildOrder()] });

  await pressControl(/Rookie card/);

  expect(getCurrentRoute()).toMatchObject({ name: 'OrderDetail', params: { orderId: 'order-1' } });
});

it('leads to Browse when there are no orders', async () => {
  await renderOrders({});

  await pressControl('Browse listings');

  expect(getCurrentRoute().name).toBe('Browse');
});
