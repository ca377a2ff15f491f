import { describe, expect, it } from 'vitest';
import { getSellerHistory } from '../../src/features/orders/seller-history.js';
import { listNotificationBodies } from '../support/notifications.js';
import {
  createAddressedOrder,
  createBuyItNowOrder,
  createDeliveredOrder,
  createShippedOrder,
  deliverOrder,
  processDeadlinesAt,
  reloadOrder,
} from '../support/orders.js';
import { expectBalancedLedger } from '../support/races.js';
import { clock, db } from '../support/test-server.js';
import { getBalanceCents, getJson } from '../support/users.js';

it('shows the seller the fees on the Buy It Now price', async () => {
  const order = await createBuyItNowOrder();

  expect((await reloadOrder(order, order.seller)).earnings).toEqual({
    priceCents: 6_000,
    platformFeeCents: 600,
    processingFeeCents: 180,
    earningsCents: 5_220,
    status: 'pending',
    releasesAt: null,
    releasedAt: null,
  });
});

describe('delivery by the buyer', () => {
  it('records the time and allows a rating', async () => {
    const order = await createShippedOrder();
    clock.advanceDays(3);

    const { body } = await deliverOrder(order);

    expect(body).toMatchObject({
      status: 'delivered',
      deliveredAt: '2027-01-13T12:00:00.000Z',
      canRate: true,
      canDispute: false,
    });
  });

  it('makes the earnings withdrawable', async () => {
    const { seller } = await createDeliveredOrder();

    expect(await getJson(seller, '/wallet')).toMatchObject({
      balanceCents: 4_350,
      withdrawableCents: 4_350,
      pendingEarningsCents: 0,
    });
    await expectBalancedLedger();
  });

  it.each([
    ['order_delivered', 'The buyer received "Rookie card".'],
    ['earnings_released', `You earned $43.50 from "Rookie card". It's in your wallet.`],
  ])('sends the seller an %s notification', async (kind, expectedBody) => {
    const { seller } = await createDeliveredOrder();

    expect(await listNotificationBodies(seller, kind)).toEqual([expectedBody]);
  });

  it('counts as a completed sale', async () => {
    const { sellerId } = await createDeliveredOrder();

    expect(await getSellerHistory(db, sellerId)).toEqual({
      completedSaleCount: 1,
      unshippedOrderCount: 0,
    });
  });

  it('is refused before shipping', async () => {
    const { body } = await deliverOrder(await createAddressedOrder()).expect(409);

    expect(body.message).toBe("This order hasn't shipped yet.");
  });

  it('pays nothing more when repeated', async () => {
    const order = await createDeliveredOrder();

    await deliverOrder(order).expect(409);

    expect(await getBalanceCents(order.seller)).toBe(4_350);
  });

  it('pays nothing more after the 14-day release', async () => {
    const order = await createShippedOrder();
    await processDeadlinesAt('2027-01-24T12:00:00Z');

    await deliverOrder(order).expect(200);

    expect(await getBalanceCents(order.seller)).toBe(4_350);
  });
});

describe('an order shipped on January 10 at noon', () => {
  it.each([
    ['2027-01-24T11:59:59.999Z', 0],
    ['2027-01-24T12:00:00.000Z', 4_350],
  ])('at %s has released %i cents', async (isoTime, expectedBalanceCents) => {
    const { seller } = await createShippedOrder();

    await processDeadlinesAt(isoTime);

    expect(await getBalanceCents(seller)).toBe(expectedBalanceCents);
  });

  it.each([
    ['2027-02-09T11:59:59.999Z', 'shipped'],
    ['2027-02-09T12:00:00.000Z', 'delivered'],
  ])('at %s is %s', async (isoTime, expectedStatus) => {
    const order = await createShippedOrder();
    await processDeadlinesAt('2027-01-24T12:00:00Z');

    await processDeadlinesAt(isoTime);

    expect((await reloadOrder(order)).status).toBe(expectedStatus);
  });

  it('pays the seller when the job first runs after both deadlines', async () => {
    const { seller } = await createShippedOrder();

    await processDeadlinesAt('2027-02-15T12:00:00Z');

    expect(await getBalanceCents(seller)).toBe(4_350);
    await expectBalancedLedger();
  });

  it('notifies the buyer of automatic delivery', async () => {
    const { buyer } = await createShippedOrder();

    await processDeadlinesAt('2027-02-09T12:00:00Z');

    expect(await listNotificationBodies(buyer, 'order_delivered')).toEqual([
      '"Rookie card" was marked delivered automatically. You can now rate the seller.',
    ]);
  });
});

it('leaves the job no work for a delivered order', async () => {
  await createDeliveredOrder();

  expect(await processDeadlinesAt('2027-06-01T12:00:00Z')).toBe(0);
});
