import { beforeEach, describe, expect, it } from 'vitest';
import {
  connectPayPal,
  createPendingTopup,
  listTransactions,
  postWebhook,
  visitReturnUrl,
} from '../support/payments.js';
import { createIssueReply } from '../support/paypal/replies.js';
import { createWebhook } from '../support/paypal/webhook-signer.js';
import { expectBalancedLedger, getStatuses, raceOnWallet } from '../support/races.js';
import { createUser, getBalanceCents } from '../support/users.js';

let paypal;
let user;
let topup;
let order;

beforeEach(async () => {
  paypal = await connectPayPal();
  user = await createUser();
  topup = await createPendingTopup(user, 5_000);
  order = paypal.orders.approveOrder(topup.id);
});

function createApprovalWebhook() {
  return createWebhook('CHECKOUT.ORDER.APPROVED', { id: order.id });
}

function createRefundWebhook(value: string) {
  return createWebhook('PAYMENT.CAPTURE.REFUNDED', paypal.orders.refundCapture(topup.id, value));
}

function createChargebackWebhook(value: string) {
  return createWebhook('PAYMENT.CAPTURE.REVERSED', paypal.orders.reverseCapture(topup.id, value));
}

it('credits once when two identical webhooks and the return request arrive together', async () => {
  const webhook = createApprovalWebhook();

  const responses = await raceOnWallet(user, [
    () => postWebhook(webhook),
    () => postWebhook(webhook),
    () => visitReturnUrl(topup),
  ]);

  expect(getStatuses(responses)).toEqual([204, 204, 200]);
  expect(await getBalanceCents(user)).toBe(5_000);
  await expectBalancedLedger();
});

it('changes nothing for an event with a wrong signature', async () => {
  const webhook = createApprovalWebhook();
  webhook.headers['paypal-transmission-sig'] = 'wrong';

  await postWebhook(webhook).expect(400);

  expect(await getBalanceCents(user)).toBe(0);
});

it.each([
  ['an empty body', '', 400],
  ['broken JSON', '{"event_type":', 400],
  ['an oversized body', JSON.stringify('x'.repeat(100_000)), 413],
])('refuses %s', async (_description, rawBody, expectedStatus) => {
  expect((await postWebhook({ ...createApprovalWebhook(), rawBody })).status).toBe(expectedStatus);
});

it('acknowledges an event about an unknown order', async () => {
  const response = await postWebhook(createWebhook('CHECKOUT.ORDER.APPROVED', { id: 'OTHER' }));

  expect(response.status).toBe(204);
});

it('asks for another delivery when the order cannot be read', async () => {
  paypal.failNextRequest('getOrder', 'disconnect');

  expect((await postWebhook(createApprovalWebhook())).status).toBe(502);
});

it('keeps the credit when an outdated denial arrives', async () => {
  await visitReturnUrl(topup);

  await postWebhook(createWebhook('PAYMENT.CAPTURE.DENIED', order.capture)).expect(204);

  expect(await getBalanceCents(user)).toBe(5_000);
});

it('credits a capture that completes after the top-up was recorded as declined', async () => {
  paypal.failNextRequest('captureOrder', createIssueReply('INSTRUMENT_DECLINED'));
  await visitReturnUrl(topup);
  paypal.orders.handleCaptureOrder(order.id);

  await postWebhook(createWebhook('PAYMENT.CAPTURE.COMPLETED', order.capture)).expect(204);

  expect(await listTransactions(user)).toMatchObject([{ status: 'done', failureMessage: null }]);
  await expectBalancedLedger();
});

describe('after the credit', () => {
  beforeEach(async () => {
    await visitReturnUrl(topup);
  });

  it('debits each partial refund', async () => {
    await postWebhook(createRefundWebhook('10.00')).expect(204);
    await postWebhook(createRefundWebhook('15.00')).expect(204);

    expect(await getBalanceCents(user)).toBe(2_500);
  });

  it('debits a chargeback once when its webhook arrives twice together', async () => {
    const webhook = createChargebackWebhook('20.00');
    const sendWebhook = () => postWebhook(webhook).expect(204);

    await raceOnWallet(user, [sendWebhook, sendWebhook]);

    expect(await getBalanceCents(user)).toBe(3_000);
    await expectBalancedLedger();
  });

  it('debits no more than it credited', async () => {
    await postWebhook(createRefundWebhook('10.00')).expect(204);
    await postWebhook(createChargebackWebhook('50.00')).expect(204);

    expect(await getBalanceCents(user)).toBe(0);
  });
});

it.each([
  ['refund', createRefundWebhook],
  ['chargeback', createChargebackWebhook],
])(
  'records both the credit and a %s that arrives before it',
  async (_kind, createReversalWebhook) => {
    paypal.failNextRequest('captureOrder', 'disconnect');
    await visitReturnUrl(topup);

    await postWebhook(createReversalWebhook('50.00')).expect(204);
    await postWebhook(createWebhook('PAYMENT.CAPTURE.COMPLETED', order.capture)).expect(204);

    expect(await listTransactions(user)).toMatchObject([
      { type: 'reversal', amountCents: -5_000, balanceAfterCents: 0 },
      { type: 'topup', status: 'done' },
    ]);
    await expectBalancedLedger();
  },
);

it('asks for another delivery of a chargeback while the capture is pending', async () => {
  order.capture.status = 'PENDING';
  await visitReturnUrl(topup);

  expect((await postWebhook(createChargebackWebhook('50.00'))).status).toBe(502);
});
