import { beforeEach, expect, it } from 'vitest';
import {
  connectPayPal,
  createPendingTopup,
  getLatestTransaction,
  getTopup,
  listTransactions,
  reconcileTopupsAfter,
  requestTopup,
  visitReturnUrl,
} from '../support/payments.js';
import { createErrorReply, createIssueReply } from '../support/paypal/replies.js';
import { expectBalancedLedger } from '../support/races.js';
import { createUser, getBalanceCents } from '../support/users.js';

const OUTAGE = createErrorReply(503, 'SERVICE_UNAVAILABLE');

let paypal;
let user;

beforeEach(async () => {
  paypal = await connectPayPal();
  user = await createUser();
});

async function createApprovedTopup(captureOverrides = {}) {
  const topup = await createPendingTopup(user);
  paypal.orders.approveOrder(topup.id, captureOverrides);
  return topup;
}

it('credits a capture once after its response was lost', async () => {
  paypal.failNextRequest('captureOrder', 'disconnect');
  await visitReturnUrl(await createApprovedTopup());
  expect(await getBalanceCents(user)).toBe(0);

  await reconcileTopupsAfter(1);
  await reconcileTopupsAfter(60);

  expect(await getBalanceCents(user)).toBe(5_000);
  await expectBalancedLedger();
});

it('captures an approved payment whose payer never returned', async () => {
  await createApprovedTopup();

  await reconcileTopupsAfter(1);

  expect(await getBalanceCents(user)).toBe(5_000);
});

it('tells a returning payer to wait when the capture fails', async () => {
  paypal.failNextRequest('captureOrder', OUTAGE);

  const { text } = await visitReturnUrl(await createApprovedTopup()).expect(200);

  expect(text).toContain('<h1>Confirming your payment</h1>');
});

it('neither cancels nor expires a capture whose outcome is unknown', async () => {
  const topup = await createApprovedTopup();
  paypal.failNextRequest('captureOrder', 'disconnect');
  await visitReturnUrl(topup);
  paypal.chooseFault = () => OUTAGE;

  await user.client.post(`/wallet/topups/${topup.id}/cancel`).expect(200);
  await reconcileTopupsAfter(600);

  expect(await getTopup(user, topup)).toMatchObject({ status: 'pending', stage: 'capturing' });
});

it('stays pending when the order disappears after an unanswered capture', async () => {
  const topup = await createApprovedTopup();
  paypal.failNextRequest('captureOrder', 'disconnect');
  await visitReturnUrl(topup);
  paypal.orders.expireOrder(topup.id);

  await reconcileTopupsAfter(1);

  expect(await getTopup(user, topup)).toMatchObject({ status: 'pending' });
});

it('expires an unpaid top-up whose order PayPal no longer has', async () => {
  const topup = await createPendingTopup(user);
  paypal.orders.expireOrder(topup.id);

  await reconcileTopupsAfter(1);

  expect(await getTopup(user, topup)).toMatchObject({ stage: 'expired' });
});

it('credits a pending capture only once it completes', async () => {
  const topup = await createApprovedTopup({ status: 'PENDING' });
  await reconcileTopupsAfter(600);
  expect(await getBalanceCents(user)).toBe(0);

  paypal.orders.findOrder(topup.id).capture.status = 'COMPLETED';
  await reconcileTopupsAfter(60);

  expect(await getBalanceCents(user)).toBe(5_000);
});

it.each([
  ['USD', '49.99'],
  ['CAD', '50.00'],
])('credits nothing for a capture of %s %s on a top-up of USD 50.00', async (currency, value) => {
  const topup = await createApprovedTopup({ amount: { currency_code: currency, value } });

  await visitReturnUrl(topup);

  expect(await getTopup(user, topup)).toMatchObject({ stage: 'capturing' });
  expect(await getBalanceCents(user)).toBe(0);
});

it.each([
  ['49.99', 'failed'],
  ['49.98', 'pending'],
])('after a refund of %s, a 50.00 top-up captured as 49.99 is %s', async (refundValue, status) => {
  const topup = await createApprovedTopup({ amount: { currency_code: 'USD', value: '49.99' } });
  await visitReturnUrl(topup);
  paypal.orders.refundCapture(topup.id, refundValue);

  await reconcileTopupsAfter(1);

  expect(await getTopup(user, topup)).toMatchObject({ status });
  expect(await getBalanceCents(user)).toBe(0);
});

it('offers the new approval URL when PayPal needs the payer again', async () => {
  const topup = await createApprovedTopup();
  const links = [{ rel: 'payer-action', href: 'https://paypal.test/verify' }];
  paypal.failNextRequest('captureOrder', createIssueReply('PAYER_ACTION_REQUIRED', '', { links }));

  await visitReturnUrl(topup);

  expect(await getTopup(user, topup)).toMatchObject({
    stage: 'awaiting_approval',
    approvalUrl: 'https://paypal.test/verify',
  });
});

it('waits 10 minutes before it reads a 40-minute-old top-up again', async () => {
  await createPendingTopup(user);
  await reconcileTopupsAfter(40);

  expect(await reconcileTopupsAfter(9)).toBe(0);
  expect(await reconcileTopupsAfter(1)).toBe(1);
});

it('resumes the same top-up when order creation is retried', async () => {
  paypal.failNextRequest('createOrder', 'disconnect');
  await requestTopup(user).set('Idempotency-Key', 'key-1').expect(502);

  const { body } = await requestTopup(user).set('Idempotency-Key', 'key-1').expect(200);

  expect(body.approvalUrl).toContain(paypal.settings.PAYPAL_BASE_URL);
  expect(await listTransactions(user)).toHaveLength(1);
});

it('expires a top-up that has no provider order after 5 minutes', async () => {
  paypal.failNextRequest('createOrder', OUTAGE);
  await requestTopup(user).expect(502);

  await reconcileTopupsAfter(5);

  expect(await getLatestTransaction(user)).toMatchObject({ topupStage: 'expired' });
});
