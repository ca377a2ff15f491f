import { buildAddress } from '../../__tests__/support/orderFixtures';
import { getControl, getField, getText, openScreen } from '../support/app';
import { expect, test } from '../support/test';

const DAY_SECONDS = 86_400;

/** A 60.00 Buy It Now order without an address. `buyer` and `seller` are sessions. */
async function createOrder(marketplace) {
  const listing = await marketplace.createLiveListing();
  const buyer = await marketplace.createMember({ balanceCents: 6_000 });
  const { id } = await marketplace.sendRequest(buyer, `POST /listings/${listing.id}/bin`);
  return { id, buyer, seller: listing.seller };
}

async function createAddressedOrder(marketplace) {
  const order = await createOrder(marketplace);
  await marketplace.sendRequest(order.buyer, `PUT /orders/${order.id}/address`, buildAddress());
  return order;
}

async function createShippedOrder(marketplace) {
  const order = await createAddressedOrder(marketplace);
  await marketplace.sendRequest(order.seller, `POST /orders/${order.id}/ship`, {
    carrier: 'ups',
    trackingNo: '1Z999AA10123456784',
  });
  return order;
}

async function openOrders(page) {
  await getControl(page, /^Activity/, 'tab').click();
  await getControl(page, /^Orders/, 'tab').click();
}

async function openSales(page) {
  await openOrders(page);
  await getControl(page, /^Sold/, 'radio').click();
}

async function confirmDelivery(page) {
  await getControl(page, 'Mark as delivered').click();
  await getControl(page, 'Yes, it arrived').click();
  await expect(getControl(page, 'Rate seller')).toBeVisible();
}

test('acceptance check 12: rating needs delivery', async ({ page, marketplace, launchAs }) => {
  const { buyer, seller } = await createShippedOrder(marketplace);
  await launchAs(buyer);
  await openOrders(page);
  await expect(getControl(page, 'Mark as delivered')).toBeVisible();
  await expect(getControl(page, 'Rate seller')).toBeHidden();

  await confirmDelivery(page);
  await getControl(page, 'Rate seller').click();
  await getControl(page, '4 stars', 'radio').click();
  await getControl(page, 'Submit rating').click();

  await expect(getText(page, 'Thanks for your rating')).toBeVisible();
  expect(await marketplace.sendRequest(seller, 'GET /me')).toMatchObject({
    ratingAvg: 4,
    ratingCount: 1,
  });
});

test('an order goes from address to shipping, delivery and earnings', async ({
  page,
  marketplace,
  launchAs,
}) => {
  const { buyer, seller } = await createOrder(marketplace);

  await launchAs(buyer);
  await openOrders(page);
  await getControl(page, 'Add shipping address').click();
  await getField(page, 'Full name').fill('Maya Chen');
  await getField(page, 'Street address').fill('350 Fifth Avenue');
  await getField(page, 'City').fill('New York');
  await getField(page, 'State').fill('new york');
  await getField(page, 'ZIP code').fill('101180110');
  await getControl(page, 'Save address').click();
  await expect(getText(page, /^Ships by/)).toBeVisible();

  await launchAs(seller);
  await openSales(page);
  await getControl(page, 'Ship order').click();
  await expect(getText(page, /New York, NY 10118-0110/)).toBeVisible();
  await getField(page, 'Tracking number').fill('1z 999 aa1 01 2345 6784');
  await getControl(page, 'Carrier: Choose').click();
  await getControl(page, 'UPS', 'radio').click();
  await getControl(page, 'Mark as shipped').click();
  await expect(getText(page, '1Z999AA10123456784')).toBeVisible();

  await launchAs(buyer);
  await openOrders(page);
  await confirmDelivery(page);

  await launchAs(seller);
  await openSales(page);
  await getControl(page, /Rookie card/).click();
  await expect(getText(page, /^Added to your wallet on/)).toBeVisible();
  expect(await marketplace.sendRequest(seller, 'GET /wallet')).toMatchObject({
    withdrawableCents: 5_220,
    pendingEarningsCents: 0,
  });
});

test('an overdue order is cancelled and refunded', async ({ page, marketplace, launchAs }) => {
  const { buyer } = await createAddressedOrder(marketplace);
  await marketplace.advanceClock(7 * DAY_SECONDS);
  await launchAs(buyer);
  await openOrders(page);
  await expect(getText(page, 'Shipping is overdue')).toBeVisible();

  await marketplace.advanceClock(7 * DAY_SECONDS);
  await getControl(page, /Rookie card/).click();

  await expect(getText(page, 'Cancelled and refunded')).toBeVisible();
  expect((await marketplace.sendRequest(buyer, 'GET /wallet')).balanceCents).toBe(6_000);
});

test('a reviewer refunds a reported order', async ({ page, marketplace, launchAs }) => {
  const { id: orderId, buyer, seller } = await createShippedOrder(marketplace);

  await launchAs(buyer);
  await openScreen(page, 'OrderDetail', { orderId });
  await getControl(page, 'Report a problem').click();
  await getControl(page, 'It arrived damaged', 'radio').click();
  await getField(page, 'What happened?').fill('The case is cracked.');
  await getControl(page, 'Send report').click();
  await expect(getText(page, "We're looking into it")).toBeVisible();

  await launchAs(await marketplace.getReviewer());
  await openScreen(page, 'DisputeQueue');
  await getControl(page, /The case is cracked/).click();
  await getControl(page, 'Cancel and refund').click();
  await getField(page, 'Reason').fill('The carrier confirmed the damage.');
  await getControl(page, 'Refund $60.00').click();
  await expect(getText(page, 'No open disputes')).toBeVisible();

  await launchAs(seller);
  await openScreen(page, 'OrderDetail', { orderId });
  await expect(getText(page, 'The carrier confirmed the damage.')).toBeVisible();
  expect((await marketplace.sendRequest(buyer, 'GET /wallet')).balanceCents).toBe(6_000);
});
