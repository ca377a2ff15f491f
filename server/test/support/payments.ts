import { onTestFinished } from 'vitest';
import { reconcileTopups } from '../../src/features/payments/reconcile-topups.js';
import { settleTopup } from '../../src/features/payments/settle-topup.js';
import { payoutJobs } from '../../src/features/payouts/jobs.js';
import { createScheduler } from '../../src/jobs/scheduler.js';
import { PASSWORD } from './inputs.js';
import { createDeliveredOrder } from './orders.js';
import { createPayPalAdapter } from './paypal/adapter.js';
import { startPayPalServer } from './paypal/paypal-server.js';
import { clock, createClient, dependencies } from './test-server.js';
import { createReviewer, getJson } from './users.js';

/** From this call on, the test's server uses the real adapter and the returned loopback PayPal. */
export async function connectPayPal() {
  const paypal = await startPayPalServer();
  onTestFinished(() => paypal.stop());
  dependencies.paymentProvider = createPayPalAdapter(paypal, clock);
  return paypal;
}

export function postWebhook({ headers, rawBody }) {
  return createClient().post('/webhooks/paypal').set(headers).send(rawBody);
}

export function requestTopup(user, amount = 5_000) {
  return user.client.post('/wallet/topups').send({ amount, method: 'card' });
}

export async function createPendingTopup(user, amount = 5_000) {
  return (await requestTopup(user, amount).expect(200)).body;
}

/** A 50.00 top-up whose order disappeared after its capture request got no response. */
export async function createUnconfirmedTopup(paypal, user) {
  const topup = await createPendingTopup(user);
  paypal.orders.approveOrder(topup.id);
  paypal.failNextRequest('captureOrder', 'disconnect');
  await visitReturnUrl(topup).expect(200);
  paypal.orders.expireOrder(topup.id);
  return topup;
}

export function getTopup(user, topup) {
  return getJson(user, `/wallet/topups/${topup.id}`);
}

export function visitReturnUrl(topup) {
  return createClient().get(`/payments/topups/${topup.id}/return`);
}

export function reverseTopup(topup, amountCents: number) {
  return settleTopup(dependencies, topup.id, [{ reversalId: `reversal-${topup.id}`, amountCents }]);
}

export function reconcileTopupsAfter(minuteCount: number) {
  clock.advanceMinutes(minuteCount);
  return reconcileTopups(dependencies);
}

export async function listTransactions(user) {
  return (await getJson(user, '/wallet/transactions')).items;
}

export async function getLatestTransaction(user) {
  return (await listTransactions(user))[0];
}

export function setPayoutMethod(user, email = 'payee@example.com', password = PASSWORD) {
  return user.client.put('/wallet/payout-method').send({ email, password });
}

/** Has 43.50 of released earnings, and payee@example.com as the payout method. */
export async function createPaidSeller(overrides = {}) {
  const { seller } = await createDeliveredOrder(overrides);
  await setPayoutMethod(seller).expect(200);
  return seller;
}

export function requestPayout(user, amount = 4_350) {
  return user.client.post('/wallet/payouts').send({ amount });
}

export async function createPayout(user, amount = 4_350) {
  return (await requestPayout(user, amount).expect(200)).body;
}

export function releasePayout(reviewer, payout) {
  return reviewer.client.post(`/staff/payouts/${payout.id}/release`);
}

export function rejectPayout(reviewer, payout, reason = 'Confirm your address.') {
  return reviewer.client.post(`/staff/payouts/${payout.id}/reject`).send({ reason });
}

export async function createReleasedPayout(user, amount = 4_350) {
  const payout = await createPayout(user, amount);
  await releasePayout(await createReviewer(), payout).expect(204);
  return payout;
}

export async function listPayoutQueue(reviewer) {
  return (await getJson(reviewer, '/staff/payouts')).items;
}

export function runPayoutJobs() {
  return createScheduler(dependencies, payoutJobs).runDueJobs();
}
