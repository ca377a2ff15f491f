import { describe, expect, it } from 'vitest';
import { getSellerHistory } from '../../src/features/orders/seller-history.js';
import { listNotificationBodies } from '../support/notifications.js';
import {
  createAddressedOrder,
  createOrder,
  createShippedOrder,
  processDeadlinesAt,
  reloadOrder,
  setOrderAddress,
} from '../support/orders.js';
import { db } from '../support/test-server.js';

const EVENT_LISTING = {
  category: 'tickets',
  durationDays: 1,
  eventStartsAt: '2027-01-15T20:00:00Z',
};

describe('an order whose address is known on January 10 at noon', () => {
  it.each([
    ['2027-01-17T11:59:59.999Z', false],
    ['2027-01-17T12:00:00.000Z', true],
  ])('at %s has isOverdue %s', async (isoTime, expectedIsOverdue) => {
    const order = await createAddressedOrder();

    await processDeadlinesAt(isoTime);

    expect((await reloadOrder(order)).isOverdue).toBe(expectedIsOverdue);
  });

  it.each([
    ['2027-01-24T11:59:59.999Z', 'awaiting_shipment'],
    ['2027-01-24T12:00:00.000Z', 'cancelled'],
  ])('at %s is %s', async (isoTime, expectedStatus) => {
    const order = await createAddressedOrder();

    await processDeadlinesAt(isoTime);

    expect((await reloadOrder(order)).status).toBe(expectedStatus);
  });

  it('sends no reminder before 5 days have passed', async () => {
    const { seller } = await createAddressedOrder();

    await processDeadlinesAt('2027-01-15T11:59:59.999Z');

    expect(await listNotificationBodies(seller, 'shipping_reminder')).toEqual([]);
  });

  it('reminds the seller once after 5 days and once after 7', async () => {
    const { seller } = await createAddressedOrder();

    for (const day of [15, 16, 17, 18]) {
      await processDeadlinesAt(`2027-01-${day}T12:00:00Z`);
    }

    expect(await listNotificationBodies(seller, 'shipping_reminder')).toEqual([
      'Please ship "Rookie card". Otherwise the order is cancelled and refunded in 9 days.',
      'Please ship "Rookie card". Otherwise the order is cancelled and refunded in 7 days.',
    ]);
  });

  it('counts against the seller once cancelled', async () => {
    const { sellerId } = await createAddressedOrder();

    await processDeadlinesAt('2027-01-24T12:00:00Z');

    expect((await getSellerHistory(db, sellerId)).unshippedOrderCount).toBe(1);
  });
});

describe('an order created on January 10 at noon without an address', () => {
  it.each([
    ['2027-02-09T11:59:59.999Z', null],
    ['2027-02-09T12:00:00.000Z', 'no_address'],
  ])('at %s has cancelReason %s', async (isoTime, expectedReason) => {
    const order = await createOrder();

    await processDeadlinesAt(isoTime);

    expect((await reloadOrder(order)).cancelReason).toBe(expectedReason);
  });

  it('reminds the buyer once after 1 day and once after 23', async () => {
    const { buyer } = await createOrder();

    for (const date of ['01-10', '01-11', '01-12', '02-02', '02-03']) {
      await processDeadlinesAt(`2027-${date}T12:00:00Z`);
    }

    expect(await listNotificationBodies(buyer, 'address_reminder')).toEqual([
      'Please add a shipping address for "Rookie card". Otherwise the order is cancelled and refunded in 29 days.',
      'Please add a shipping address for "Rookie card". Otherwise the order is cancelled and refunded in 7 days.',
    ]);
  });

  it('does not count against the seller once cancelled', async () => {
    const { sellerId } = await createOrder();

    await processDeadlinesAt('2027-02-09T12:00:00Z');

    expect((await getSellerHistory(db, sellerId)).unshippedOrderCount).toBe(0);
  });

  it('stays open past 30 days when the address arrives on day 29', async () => {
    const order = await createOrder();
    await processDeadlinesAt('2027-02-08T12:00:00Z');
    await setOrderAddress(order);

    await processDeadlinesAt('2027-02-10T12:00:00Z');

    expect((await reloadOrder(order)).cancelsAt).toBe('2027-02-22T12:00:00.000Z');
  });
});

describe('an order for an event on January 15 at 20:00', () => {
  it.each([
    ['2027-01-14T19:59:59.999Z', null],
    ['2027-01-14T20:00:00.000Z', 'not_shipped'],
  ])('at %s has cancelReason %s', async (isoTime, expectedReason) => {
    const order = await createAddressedOrder(EVENT_LISTING);

    await processDeadlinesAt(isoTime);

    expect((await reloadOrder(order)).cancelReason).toBe(expectedReason);
  });

  it('must ship 24 hours before the event', async () => {
    expect((await createAddressedOrder(EVENT_LISTING)).shipBy).toBe('2027-01-14T20:00:00.000Z');
  });

  it('reminds the seller 48 hours before the event', async () => {
    const { seller } = await createAddressedOrder(EVENT_LISTING);

    await processDeadlinesAt('2027-01-13T20:00:00Z');

    expect(await listNotificationBodies(seller, 'shipping_reminder')).toEqual([
      'Please ship "Rookie card". Otherwise the order is cancelled and refunded in 24 hours.',
    ]);
  });

  it('is cancelled with no_address when the buyer gave none', async () => {
    const order = await createOrder(EVENT_LISTING);

    await processDeadlinesAt('2027-01-14T20:00:00Z');

    expect((await reloadOrder(order)).cancelReason).toBe('no_address');
  });

  it('is not cancelled once shipped', async () => {
    const order = await createShippedOrder(EVENT_LISTING);

    await processDeadlinesAt('2027-01-16T12:00:00Z');

    expect((await reloadOrder(order)).status).toBe('shipped');
  });
});
