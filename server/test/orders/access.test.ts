import { expect, it } from 'vitest';
import { buildAddress } from '../support/inputs.js';
import { createShippedOrder, reloadOrder } from '../support/orders.js';
import { createReviewer, createUser, getJson } from '../support/users.js';

const WRITES = [
  { party: 'buyer', method: 'put', action: 'address', body: buildAddress() },
  {
    party: 'seller',
    method: 'post',
    action: 'ship',
    body: { carrier: 'dhl', trackingNo: '1234567890' },
  },
  { party: 'buyer', method: 'post', action: 'deliver', body: {} },
  { party: 'buyer', method: 'post', action: 'rating', body: { stars: 5 } },
  {
    party: 'buyer',
    method: 'post',
    action: 'dispute',
    body: { category: 'other', description: 'Late.' },
  },
];

function sendWrite(user, order, { method, action, body }) {
  return user.client[method](`/orders/${order.id}/${action}`).send(body);
}

it('hides an order from a member who is not a party', async () => {
  const order = await createShippedOrder();
  const otherMember = await createUser();

  const { status } = await otherMember.client.get(`/orders/${order.id}`);

  expect(status).toBe(404);
});

it.each(WRITES)('answers 404 to $action from a member who is not a party', async write => {
  const order = await createShippedOrder();

  const { status } = await sendWrite(await createUser(), order, write);

  expect(status).toBe(404);
});

it.each(WRITES)('answers 403 to $action from the other party', async write => {
  const order = await createShippedOrder();
  const otherParty = write.party === 'buyer' ? order.seller : order.buyer;

  const { status } = await sendWrite(otherParty, order, write);

  expect(status).toBe(403);
});

it.each(WRITES)('answers 403 to $action from a reviewer', async write => {
  const order = await createShippedOrder();

  const { status } = await sendWrite(await createReviewer(), order, write);

  expect(status).toBe(403);
});

it('shows a reviewer the address and not the earnings', async () => {
  const order = await createShippedOrder();

  expect(await reloadOrder(order, await createReviewer())).toMatchObject({
    role: 'reviewer',
    address: buildAddress(),
    earnings: null,
  });
});

it('hides the earnings from the buyer', async () => {
  expect((await createShippedOrder()).earnings).toBeNull();
});

it("shows the seller only the buyer's public fields", async () => {
  const order = await createShippedOrder();

  const { buyer } = await getJson(order.seller, `/orders/${order.id}`);

  expect(Object.keys(buyer)).toEqual(['id', 'handle', 'ratingAvg', 'ratingCount', 'createdAt']);
});
