import { describe, expect, it } from 'vitest';
import { staffActions } from '../../src/db/schema/staff-actions.js';
import { grantReviewer } from '../../src/features/accounts/grant-reviewer.js';
import { createLiveListing, holdAndPurchaseSpots } from '../support/listings.js';
import { listNotificationBodies } from '../support/notifications.js';
import {
  createAddressedOrder,
  createBuyItNowOrder,
  createDisputedOrder,
  createShippedOrder,
  decideDispute,
  openDispute,
  reloadOrder,
  shipOrder,
} from '../support/orders.js';
import { expectBalancedLedger } from '../support/races.js';
import { db } from '../support/test-server.js';
import { createReviewer, createUser, getBalanceCents, getJson } from '../support/users.js';

describe('the queue', () => {
  it('lists open disputes of both currencies, oldest first', async () => {
    const laterOrder = await createShippedOrder();
    const earlierOrder = await createDisputedOrder({ seller: await createUser({ country: 'CA' }) });
    await openDispute(laterOrder);

    const { items } = await getJson(await createReviewer(), '/staff/disputes');

    expect(items.map(order => order.id)).toEqual([earlierOrder.id, laterOrder.id]);
  });

  it('leaves out a decided dispute', async () => {
    const reviewer = await createReviewer();
    await decideDispute(reviewer, await createDisputedOrder(), 'dismiss');

    expect((await getJson(reviewer, '/staff/disputes')).items).toEqual([]);
  });

  it('shows what a cancellation would refund, rounding surplus included', async () => {
    const order = await createDisputedOrder({ totalPriceCents: 10_000, spotCount: 30 });

    expect(await getJson(await createReviewer(), `/staff/disputes/${order.id}`)).toMatchObject({
      refundCents: 10_020,
      payerCount: 1,
      canDecide: true,
    });
  });
});

it.each([
  ['dismiss', 'shipped', 'dismissed'],
  ['refund', 'cancelled', 'refunded'],
])('shows the buyer the outcome of %s', async (decision, expectedStatus, expectedOutcome) => {
  const order = await createDisputedOrder();

  await decideDispute(await createReviewer(), order, decision);

  expect(await reloadOrder(order)).toMatchObject({
    status: expectedStatus,
    dispute: { outcome: expectedOutcome, decisionReason: 'Checked with the carrier.' },
  });
});

it('returns the payment when the reviewer cancels the order', async () => {
  const order = await createDisputedOrder();

  await decideDispute(await createReviewer(), order, 'refund');

  expect(await getBalanceCents(order.buyer)).toBe(5_000);
  await expectBalancedLedger();
});

it.each(['buyer', 'seller'])('notifies the %s of the decision', async party => {
  const order = await createDisputedOrder();

  await decideDispute(await createReviewer(), order, 'dismiss');

  expect(await listNotificationBodies(order[party], 'dispute_resolved')).toEqual([
    'The report about "Rookie card" was reviewed and closed. The order continues.',
  ]);
});

it.each([
  ['dismiss', 'dispute_dismissed'],
  ['refund', 'order_cancelled'],
])('records %s in the audit log', async (decision, expectedType) => {
  const order = await createDisputedOrder();
  const reviewer = await createReviewer();

  await decideDispute(reviewer, order, decision);

  expect(await db.select().from(staffActions)).toContainEqual(
    expect.objectContaining({
      actorId: reviewer.id,
      type: expectedType,
      subjectId: order.id,
      reason: 'Checked with the carrier.',
    }),
  );
});

it('requires a reason', async () => {
  const order = await createDisputedOrder();
  const reviewer = await createReviewer();

  const { body } = await reviewer.client
    .post(`/staff/disputes/${order.id}/refund`)
    .send({ orderStatus: 'shipped' });

  expect(body.fieldErrors).toEqual({ reason: 'Enter a reason.' });
});

it('refuses to cancel an order that has no dispute', async () => {
  const { status } = await decideDispute(
    await createReviewer(),
    await createShippedOrder(),
    'refund',
  );

  expect(status).toBe(404);
});

it('refuses a decision made before the order shipped', async () => {
  const order = await createAddressedOrder();
  await openDispute(order);
  await shipOrder(order);

  const { body } = await decideDispute(await createReviewer(), order, 'refund').expect(409);

  expect(body.code).toBe('order_changed');
});

describe('a conflict of interest', () => {
  it.each(['buyer', 'seller'])("stops a reviewer who is the order's %s", async party => {
    const order = await createBuyItNowOrder();
    await openDispute(order);
    await grantReviewer(db, order[party].email);

    const { body } = await decideDispute(order[party], order, 'dismiss').expect(403);

    expect(body.code).toBe('conflict_of_interest');
  });

  it('stops a reviewer who bought a spot on the listing', async () => {
    const listing = await createLiveListing();
    const reviewer = await createReviewer({ balanceCents: 1_000 });
    await holdAndPurchaseSpots(reviewer, listing, [1]);
    const order = await createBuyItNowOrder({ listing });
    await openDispute(order);

    const { body } = await decideDispute(reviewer, order, 'refund').expect(403);

    expect(body.code).toBe('conflict_of_interest');
  });

  it('is reported before the reviewer tries to decide', async () => {
    const order = await createDisputedOrder({ seller: await createReviewer() });

    expect(await getJson(order.seller, `/staff/disputes/${order.id}`)).toMatchObject({
      hasConflictOfInterest: true,
      canDecide: false,
    });
  });
});
