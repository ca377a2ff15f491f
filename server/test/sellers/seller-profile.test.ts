import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { getTitles } from '../support/discovery.js';
import { createLiveListing, createPendingListing } from '../support/listings.js';
import {
  createAddressedOrder,
  createDeliveredOrder,
  createShippedOrder,
  processDeadlinesAt,
  rateSeller,
} from '../support/orders.js';
import { createUser, getJson } from '../support/users.js';

async function createRatedOrder(seller, rating) {
  const order = await createDeliveredOrder({ seller });
  await rateSeller(order, rating).expect(200);
  return order;
}

async function getSellerProfile(seller) {
  return getJson(await createUser(), `/sellers/${seller.id}`);
}

it('returns only public fields', async () => {
  const seller = await createUser();

  expect(await getSellerProfile(seller)).toEqual({
    id: seller.id,
    handle: seller.handle,
    createdAt: '2027-01-10T12:00:00.000Z',
    ratingAvg: 0,
    ratingCount: 0,
    ratingDistribution: [5, 4, 3, 2, 1].map(stars => ({ stars, count: 0 })),
    latestRating: null,
    completedSaleCount: 0,
    unshippedOrderCount: 0,
  });
});

it('summarises the ratings', async () => {
  const seller = await createUser();
  for (const stars of [5, 5, 2]) {
    await createRatedOrder(seller, { stars });
  }

  expect(await getSellerProfile(seller)).toMatchObject({
    ratingAvg: 4,
    ratingDistribution: [2, 0, 0, 1, 0].map(count => ({ count })),
    latestRating: { stars: 2 },
  });
});

it('counts only delivered orders as completed sales', async () => {
  const { seller } = await createDeliveredOrder();
  await createShippedOrder({ seller });

  expect((await getSellerProfile(seller)).completedSaleCount).toBe(1);
});

it('counts orders cancelled for not shipping', async () => {
  const { seller } = await createAddressedOrder();

  await processDeadlinesAt('2027-01-24T12:00Z');

  expect((await getSellerProfile(seller)).unshippedOrderCount).toBe(1);
});

it('lists a rating with nothing of its buyer but the handle', async () => {
  const seller = await createUser();
  const { buyer } = await createRatedOrder(seller, { stars: 4, comment: 'Well packed.' });

  const { items } = await getJson(await createUser(), `/sellers/${seller.id}/ratings`);

  expect(items).toEqual([
    {
      id: expect.any(String),
      stars: 4,
      comment: 'Well packed.',
      buyerHandle: buyer.handle,
      createdAt: '2027-01-10T12:00:00.000Z',
    },
  ]);
});

it("lists only that seller's live listings", async () => {
  const { seller } = await createLiveListing({ title: 'Live' });
  await createPendingListing({ seller, title: 'Pending' });
  await createLiveListing({ title: 'Other seller' });

  const { items } = await getJson(await createUser(), `/sellers/${seller.id}/listings`);

  expect(getTitles(items)).toEqual(['Live']);
});

it('hides listings in the other currency', async () => {
  const { seller } = await createLiveListing();
  const viewer = await createUser({ country: 'CA' });

  expect((await getJson(viewer, `/sellers/${seller.id}/listings`)).items).toEqual([]);
});

it.each(['', '/ratings', '/listings'])(
  'answers 404 on /sellers/:id%s for an unknown id',
  async path => {
    const user = await createUser();

    const response = await user.client.get(`/sellers/${randomUUID()}${path}`);

    expect(response.status).toBe(404);
  },
);
