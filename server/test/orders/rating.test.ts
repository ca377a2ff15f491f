import { expect, it } from 'vitest';
import { listNotificationBodies } from '../support/notifications.js';
import { createDeliveredOrder, createShippedOrder, rateSeller } from '../support/orders.js';
import { createUser, getJson } from '../support/users.js';

it('does not offer a rating before delivery', async () => {
  expect((await createShippedOrder()).canRate).toBe(false);
});

it('refuses a rating before delivery', async () => {
  const { body } = await rateSeller(await createShippedOrder()).expect(409);

  expect(body.code).toBe('order_not_delivered');
});

it('stores the rating on the order', async () => {
  const { body } = await rateSeller(await createDeliveredOrder(), {
    stars: 4,
    comment: ' Well packed. ',
  });

  expect(body).toMatchObject({ rating: { stars: 4, comment: 'Well packed.' }, canRate: false });
});

it('stores a blank comment as null', async () => {
  const { body } = await rateSeller(await createDeliveredOrder(), { stars: 4, comment: ' ' });

  expect(body.rating.comment).toBeNull();
});

it('accepts a comment of 500 characters', async () => {
  const { status } = await rateSeller(await createDeliveredOrder(), {
    stars: 1,
    comment: 'a'.repeat(500),
  });

  expect(status).toBe(200);
});

it("averages the seller's ratings", async () => {
  const seller = await createUser();

  await rateSeller(await createDeliveredOrder({ seller }), { stars: 5 });
  await rateSeller(await createDeliveredOrder({ seller }), { stars: 2 });

  expect(await getJson(seller, '/me')).toMatchObject({ ratingAvg: 3.5, ratingCount: 2 });
});

it('notifies the seller', async () => {
  const order = await createDeliveredOrder();

  await rateSeller(order, { stars: 1 });

  expect(await listNotificationBodies(order.seller, 'rating_received')).toEqual([
    'The buyer of "Rookie card" gave you 1 star.',
  ]);
});

it('refuses a second rating', async () => {
  const order = await createDeliveredOrder();
  await rateSeller(order);

  const { body } = await rateSeller(order).expect(409);

  expect(body.code).toBe('already_rated');
});

it.each([0, 6, 4.5, '5'])('refuses %j stars', async stars => {
  const { body } = await rateSeller(await createDeliveredOrder(), { stars }).expect(400);

  expect(body.fieldErrors).toEqual({ stars: 'Choose 1 to 5 stars.' });
});

it('refuses a comment of 501 characters', async () => {
  const { body } = await rateSeller(await createDeliveredOrder(), {
    stars: 5,
    comment: 'a'.repeat(501),
  });

  expect(body.fieldErrors).toEqual({ comment: 'Use at most 500 characters.' });
});

it('stores no comment or notification for a seller who has deleted their data', async () => {
  const order = await createDeliveredOrder();
  await order.seller.client.delete('/me').expect(204);

  const { body } = await rateSeller(order, { stars: 5, comment: 'Thanks, Maya.' });

  expect(body.rating).toMatchObject({ stars: 5, comment: null });
  expect(await listNotificationBodies(order.seller, 'rating_received')).toEqual([]);
});
