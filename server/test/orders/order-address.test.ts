import { expect, it } from 'vitest';
import { buildAddress, buildCanadianAddress } from '../support/inputs.js';
import { listNotificationBodies } from '../support/notifications.js';
import {
  createAddressedOrder,
  createOrder,
  createShippedOrder,
  reloadOrder,
  setOrderAddress,
} from '../support/orders.js';
import { clock } from '../support/test-server.js';
import { createUser } from '../support/users.js';

it('shows the normalized address to the seller', async () => {
  const order = await createOrder({ shippingRegion: 'canada_and_us' });

  await setOrderAddress(order, buildCanadianAddress({ region: 'ontario', postalCode: 'k1a0b1' }));

  expect(await reloadOrder(order, order.seller)).toMatchObject({
    address: { region: 'ON', postalCode: 'K1A 0B1' },
    canShip: true,
  });
});

it.each([
  ['US', buildCanadianAddress(), "This item doesn't ship to Canada."],
  ['CA', buildAddress(), "This item doesn't ship to the United States."],
])(
  'refuses a foreign address on a domestic order in %s',
  async (country, address, expectedMessage) => {
    const order = await createOrder({ seller: await createUser({ country }) });

    const { body } = await setOrderAddress(order, address).expect(400);

    expect(body.fieldErrors).toEqual({ country: expectedMessage });
  },
);

it('stores a delivery email on a digital order', async () => {
  const order = await createOrder({ shippingRegion: 'digital' });

  const { body } = await setOrderAddress(order, { deliveryEmail: ' Maya@Example.com ' });

  expect(body).toMatchObject({ deliveryEmail: 'maya@example.com', needsAddress: false });
});

it('refuses a postal address on a digital order', async () => {
  const order = await createOrder({ shippingRegion: 'digital' });

  const { body } = await setOrderAddress(order, buildAddress()).expect(400);

  expect(body.fieldErrors).toEqual({
    deliveryEmail: 'This item is digital. Enter an email address.',
  });
});

it('refuses a delivery email on a physical order', async () => {
  const order = await createOrder();

  const { body } = await setOrderAddress(order, { deliveryEmail: 'maya@example.com' }).expect(400);

  expect(body.fieldErrors.line1).toBe('Enter a street address.');
});

it('starts the shipping deadline when the address is given', async () => {
  const order = await createOrder();
  clock.advanceDays(3);

  const { body } = await setOrderAddress(order);

  expect(body).toMatchObject({
    shipBy: '2027-01-20T12:00:00.000Z',
    cancelsAt: '2027-01-27T12:00:00.000Z',
  });
});

it('restarts no deadline when the address is edited', async () => {
  const order = await createAddressedOrder();
  clock.advanceDays(3);

  const { body } = await setOrderAddress(order, buildAddress({ city: 'Albany' }));

  expect(body).toMatchObject({
    address: { city: 'Albany' },
    shipBy: '2027-01-17T12:00:00.000Z',
    cancelsAt: '2027-01-24T12:00:00.000Z',
  });
});

it('notifies the seller of each change, and not of a repeated request', async () => {
  const order = await createAddressedOrder();

  await setOrderAddress(order, buildAddress({ city: 'Albany' })).expect(200);
  await setOrderAddress(order, buildAddress({ city: 'Albany' })).expect(200);

  expect(await listNotificationBodies(order.seller, 'address_provided')).toEqual([
    'The buyer added a shipping address for "Rookie card". You can send it now.',
    'The buyer changed the shipping address for "Rookie card". Check it before you send.',
  ]);
});

it('refuses a change once the order has shipped', async () => {
  const order = await createShippedOrder();

  const { body } = await setOrderAddress(order, buildAddress({ city: 'Albany' })).expect(409);

  expect(body.message).toBe('This order has already shipped.');
});
