import { expect, it } from 'vitest';
import { processOrderDeadlines } from '../../src/features/orders/process-deadlines.js';
import {
  createAddressedOrder,
  createDeliveredOrder,
  createDisputedOrder,
  createShippedOrder,
  decideDispute,
  deliverOrder,
  openDispute,
  processDeadlinesAt,
  rateSeller,
  reloadOrder,
  shipOrder,
} from '../support/orders.js';
import { expectBalancedLedger, getStatuses, raceOnListing } from '../support/races.js';
import { clock, dependencies } from '../support/test-server.js';
import { createReviewer, getBalanceCents, getJson } from '../support/users.js';

/** Overlaps the named operations, which get the lock in that order, and returns the outcome. */
async function raceOperations(order, operationNames: string[]) {
  const reviewer = await createReviewer();
  const operations = {
    job: () => processOrderDeadlines(dependencies),
    ship: () => shipOrder(order),
    deliver: () => deliverOrder(order),
    dispute: () => openDispute(order),
    dismiss: () => decideDispute(reviewer, order, 'dismiss'),
    refund: () => decideDispute(reviewer, order, 'refund'),
  };
  await raceOnListing(
    order.listing,
    operationNames.map(name => operations[name]),
  );
  await expectBalancedLedger();
  return {
    status: (await reloadOrder(order)).status,
    buyerCents: await getBalanceCents(order.buyer),
    sellerCents: await getBalanceCents(order.seller),
  };
}

const SHIPPED = { status: 'shipped', buyerCents: 0, sellerCents: 0 };
const RELEASED = { status: 'shipped', buyerCents: 0, sellerCents: 4_350 };
const DELIVERED = { status: 'delivered', buyerCents: 0, sellerCents: 4_350 };
const REFUNDED = { status: 'cancelled', buyerCents: 5_000, sellerCents: 0 };

it.each([[['deliver', 'job']], [['job', 'deliver']], [['deliver', 'deliver']]])(
  'releases earnings once on day 14 for %j',
  async operationNames => {
    const order = await createShippedOrder();
    clock.advanceDays(14);

    expect(await raceOperations(order, operationNames)).toEqual(DELIVERED);
  },
);

it.each([
  [['ship', 'job'], SHIPPED],
  [['job', 'ship'], REFUNDED],
])('either ships or cancels an overdue order for %j', async (operationNames, expectedOutcome) => {
  const order = await createAddressedOrder();
  clock.advanceDays(14);

  expect(await raceOperations(order, operationNames)).toEqual(expectedOutcome);
});

it.each([
  [['ship', 'refund'], SHIPPED],
  [['refund', 'ship'], REFUNDED],
])('either ships or cancels a disputed order for %j', async (operationNames, expectedOutcome) => {
  const order = await createAddressedOrder();
  await openDispute(order);

  expect(await raceOperations(order, operationNames)).toEqual(expectedOutcome);
});

it.each([
  [['job', 'dispute', 'refund'], RELEASED],
  [['dispute', 'job', 'refund'], REFUNDED],
  [['dispute', 'refund', 'job'], REFUNDED],
])('either releases or refunds on day 14 for %j', async (operationNames, expectedOutcome) => {
  const order = await createShippedOrder();
  clock.advanceDays(14);

  expect(await raceOperations(order, operationNames)).toEqual(expectedOutcome);
});

it.each([
  [['deliver', 'refund'], DELIVERED],
  [['refund', 'deliver'], REFUNDED],
  [['dismiss', 'refund'], SHIPPED],
  [['refund', 'refund'], REFUNDED],
])('closes a dispute once for %j', async (operationNames, expectedOutcome) => {
  const order = await createDisputedOrder();

  expect(await raceOperations(order, operationNames)).toEqual(expectedOutcome);
});

it('refunds once when a second job run takes over an expired lease', async () => {
  const order = await createAddressedOrder();

  await raceOnListing(order.listing, [
    () => processDeadlinesAt('2027-01-24T12:00:00Z'),
    () => processDeadlinesAt('2027-01-24T12:01:00Z'),
  ]);

  expect(await getBalanceCents(order.buyer)).toBe(5_000);
  await expectBalancedLedger();
});

it('counts only the first of two ratings', async () => {
  const order = await createDeliveredOrder();

  const responses = await raceOnListing(order.listing, [
    () => rateSeller(order, { stars: 5 }),
    () => rateSeller(order, { stars: 1 }),
  ]);

  expect(getStatuses(responses)).toEqual([200, 409]);
  expect(await getJson(order.seller, '/me')).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  await expectBalancedLedger();
});
