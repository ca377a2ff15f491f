import { expect, it } from 'vitest';
import {
  createAddressedOrder,
  createBuyItNowOrder,
  createDeliveredOrder,
  createOrder,
  createShippedOrder,
} from '../support/orders.js';
import { createUser, getJson } from '../support/users.js';

it('lists purchases by default', async () => {
  const { id, buyer } = await createBuyItNowOrder();

  expect(await getJson(buyer, '/orders')).toMatchObject({
    items: [{ id, source: 'bin', status: 'awaiting_shipment', listing: { title: 'Rookie card' } }],
    nextPage: null,
  });
});

it("leaves a member's sales out of their purchases", async () => {
  const { seller } = await createOrder();

  expect((await getJson(seller, '/orders')).items).toEqual([]);
});

it('lists open orders, newest first, before closed ones', async () => {
  const seller = await createUser();
  const olderOrder = await createOrder({ seller });
  const newerOrder = await createShippedOrder({ seller });
  const closedOrder = await createDeliveredOrder({ seller });

  const { items } = await getJson(seller, '/orders?role=seller');

  expect(items.map(order => order.id)).toEqual([newerOrder.id, olderOrder.id, closedOrder.id]);
});

it('refuses an unknown role', async () => {
  const user = await createUser();

  const { body } = await user.client.get('/orders?role=reviewer').expect(400);

  expect(body.message).toBe('The role must be buyer or seller.');
});

it('counts the purchases that need an address', async () => {
  const buyer = await createUser({ balanceCents: 10_000 });
  await createOrder({ buyer });
  await createAddressedOrder({ buyer });

  expect(await getJson(buyer, '/me/order-counts')).toEqual({
    needsAddressCount: 1,
    readyToShipCount: 0,
  });
});

it('counts the sales that can be shipped', async () => {
  const seller = await createUser();
  await createOrder({ seller });
  await createAddressedOrder({ seller });
  await createShippedOrder({ seller });

  expect(await getJson(seller, '/me/order-counts')).toEqual({
    needsAddressCount: 0,
    readyToShipCount: 1,
  });
});
