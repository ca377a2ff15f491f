import { expect, it } from 'vitest';
import { runDueDraws } from '../../src/features/draws/run-draws.js';
import { createLiveListing, createRange, holdAndPurchaseSpots } from '../support/listings.js';
import { listNotificationBodies } from '../support/notifications.js';
import {
  createAddressedOrder,
  createBuyItNowOrder,
  processDeadlinesAt,
  reloadOrder,
} from '../support/orders.js';
import { expectBalancedLedger } from '../support/races.js';
import { dependencies } from '../support/test-server.js';
import { createUser, getBalanceCents, getJson } from '../support/users.js';

const cancelUnshippedOrders = () => processDeadlinesAt('2027-02-09T12:00:00Z');

it('refunds the winner and the other spot buyers, rounding surplus included', async () => {
  const listing = await createLiveListing({ totalPriceCents: 10_000, spotCount: 30 });
  const buyers = [
    await createUser({ balanceCents: 3_340 }),
    await createUser({ balanceCents: 6_680 }),
  ];
  await holdAndPurchaseSpots(buyers[0], listing, createRange(1, 10));
  await holdAndPurchaseSpots(buyers[1], listing, createRange(11, 30));
  await runDueDraws(dependencies);

  await cancelUnshippedOrders();

  expect(await Promise.all(buyers.map(getBalanceCents))).toEqual([3_340, 6_680]);
  await expectBalancedLedger();
});

it('refunds a Buy It Now buyer without refunding the spot buyers again', async () => {
  const listing = await createLiveListing();
  const spotBuyer = await createUser({ balanceCents: 1_000 });
  await holdAndPurchaseSpots(spotBuyer, listing, [1, 2]);
  const { buyer } = await createBuyItNowOrder({ listing });

  await cancelUnshippedOrders();

  expect(await Promise.all([buyer, spotBuyer].map(getBalanceCents))).toEqual([6_000, 1_000]);
  await expectBalancedLedger();
});

it("removes the earnings from the seller's wallet", async () => {
  const { seller } = await createAddressedOrder();

  await cancelUnshippedOrders();

  expect(await getJson(seller, '/wallet')).toMatchObject({
    balanceCents: 0,
    pendingEarningsCents: 0,
  });
});

it('shows the seller the outcome', async () => {
  const order = await createAddressedOrder();

  await cancelUnshippedOrders();

  expect(await reloadOrder(order, order.seller)).toMatchObject({
    cancelledAt: '2027-02-09T12:00:00.000Z',
    cancelReason: 'not_shipped',
    earnings: { status: 'voided' },
    canShip: false,
  });
});

it.each(['buyer', 'seller'])('tells the %s why', async party => {
  const order = await createAddressedOrder();

  await cancelUnshippedOrders();

  expect(await listNotificationBodies(order[party], 'order_cancelled')).toEqual([
    `The order for "Rookie card" was cancelled because it wasn't shipped in time. Everyone who paid is refunded.`,
  ]);
});
