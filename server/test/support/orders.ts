import { sessions } from '../../src/db/schema/accounts.js';
import { processOrderDeadlines } from '../../src/features/orders/process-deadlines.js';
import { addMilliseconds, DAY_MS } from '../../src/utils/time.js';
import { buildAddress, buildCanadianAddress } from './inputs.js';
import { buyItNow, createDrawnListing, createLiveListing } from './listings.js';
import { clock, db, dependencies } from './test-server.js';
import { createUser, getJson } from './users.js';

// In each order returned below, `buyer` and `seller` are users from `createUser`, and the other
// fields are the buyer's view. `overrides` are listing fields, `buyer` and `seller`.

/** The order of a 50.00 draw, with earnings of 43.50. A new buyer has no address. */
export async function createOrder(overrides = {}) {
  const { orderId, buyer, seller } = await createDrawnListing(overrides);
  return reloadOrder({ id: orderId, buyer, seller });
}

/** The order of a 60.00 Buy It Now, with earnings of 52.20. */
export async function createBuyItNowOrder({ listing, buyer } = {}) {
  listing ??= await createLiveListing();
  buyer ??= await createUser({ balanceCents: listing.binPriceCents });
  const { body } = await buyItNow(buyer, listing).expect(200);
  return { ...body, buyer, seller: listing.seller };
}

export async function createAddressedOrder(overrides = {}) {
  const order = await createOrder(overrides);
  await setOrderAddress(order).expect(200);
  return reloadOrder(order);
}

export async function createShippedOrder(overrides = {}) {
  const order = await createAddressedOrder(overrides);
  await shipOrder(order).expect(200);
  return reloadOrder(order);
}

export async function createDeliveredOrder(overrides = {}) {
  const order = await createShippedOrder(overrides);
  await deliverOrder(order).expect(200);
  return reloadOrder(order);
}

/** A shipped order with an open dispute. */
export async function createDisputedOrder(overrides = {}) {
  const order = await createShippedOrder(overrides);
  await openDispute(order).expect(200);
  return reloadOrder(order);
}

export async function reloadOrder({ id, buyer, seller }, viewer = buyer) {
  return { ...(await getJson(viewer, `/orders/${id}`)), buyer, seller };
}

export function setOrderAddress(order, input = buildDestination(order)) {
  return order.buyer.client.put(`/orders/${order.id}/address`).send(input);
}

export function shipOrder(order, overrides = {}) {
  const shipment = order.isDigital
    ? { carrier: 'digital', trackingNo: 'Transfer 4471' }
    : { carrier: 'ups', trackingNo: '1Z999AA10123456784' };
  return order.seller.client.post(`/orders/${order.id}/ship`).send({ ...shipment, ...overrides });
}

export function deliverOrder(order) {
  return order.buyer.client.post(`/orders/${order.id}/deliver`);
}

export function rateSeller(order, rating = { stars: 5 }) {
  return order.buyer.client.post(`/orders/${order.id}/rating`).send(rating);
}

export function openDispute(order, overrides = {}) {
  return order.buyer.client
    .post(`/orders/${order.id}/dispute`)
    .send({ category: 'not_received', description: 'Tracking has not moved.', ...overrides });
}

export function decideDispute(reviewer, order, decision: 'dismiss' | 'refund') {
  return reviewer.client
    .post(`/staff/disputes/${order.id}/${decision}`)
    .send({ reason: 'Checked with the carrier.', orderStatus: order.status });
}

/** Also extends every session, since some deadlines lie beyond a session's 30 days. */
export async function processDeadlinesAt(isoTime: string) {
  clock.setTime(isoTime);
  await db.update(sessions).set({ expiresAt: addMilliseconds(clock.getCurrentTime(), DAY_MS) });
  return processOrderDeadlines(dependencies);
}

function buildDestination(order) {
  if (order.isDigital) {
    return { deliveryEmail: 'maya@example.com' };
  }
  return order.buyer.country === 'CA' ? buildCanadianAddress() : buildAddress();
}
