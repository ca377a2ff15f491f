import { expect, it } from 'vitest';
import { adapter, createCapturedOrder, paypal } from '../support/paypal/adapter-fixture.js';
import { createPayPalAdapter, ORDER_REQUEST } from '../support/paypal/adapter.js';
import { createErrorReply } from '../support/paypal/replies.js';
import { createWebhook } from '../support/paypal/webhook-signer.js';

const { topupId } = ORDER_REQUEST;
const approvalWebhook = createWebhook('CHECKOUT.ORDER.APPROVED', { id: 'ORDER1' });

it.each([
  ['CHECKOUT.ORDER.APPROVED', { id: 'ORDER1' }, { providerOrderId: 'ORDER1' }],
  ['CHECKOUT.PAYMENT-APPROVAL.REVERSED', { order_id: 'ORDER1' }, { providerOrderId: 'ORDER1' }],
  ['PAYMENT.PAYOUTS-ITEM.RETURNED', { payout_batch_id: 'B1' }, { providerPayoutId: 'B1' }],
  [
    'PAYMENT.PAYOUTSBATCH.DENIED',
    { batch_header: { payout_batch_id: 'B1' } },
    { providerPayoutId: 'B1' },
  ],
  ['INVOICING.INVOICE.PAID', { note: 'Montréal' }, { type: 'irrelevant' }],
])('finds the subject of %s', async (eventType, resource, expectedEvent) => {
  expect(await adapter.verifyWebhook(createWebhook(eventType, resource))).toMatchObject(
    expectedEvent,
  );
});

it.each(['COMPLETED', 'PENDING', 'DECLINED', 'DENIED'])(
  'finds the order of PAYMENT.CAPTURE.%s',
  async outcome => {
    const orderId = await createCapturedOrder();
    const webhook = createWebhook(
      `PAYMENT.CAPTURE.${outcome}`,
      paypal.orders.findOrder(topupId).capture,
    );

    expect(await adapter.verifyWebhook(webhook)).toMatchObject({ providerOrderId: orderId });
  },
);

it('reads the negative amount of a reversal as positive cents', async () => {
  const orderId = await createCapturedOrder();
  const refund = paypal.orders.reverseCapture(topupId, '-19.99');

  expect(await adapter.verifyWebhook(createWebhook('PAYMENT.CAPTURE.REVERSED', refund))).toEqual({
    type: 'payment_changed',
    providerOrderId: orderId,
    reversals: [{ reversalId: refund.id, amountCents: 1_999 }],
  });
});

it('rejects an altered body', async () => {
  const rawBody = approvalWebhook.rawBody.replace('ORDER1', 'ORDER2');

  expect(await adapter.verifyWebhook({ ...approvalWebhook, rawBody })).toBeNull();
});

it('rejects an event that was signed for another webhook id', async () => {
  const otherAdapter = createPayPalAdapter(paypal, undefined, { PAYPAL_WEBHOOK_ID: 'OTHER' });

  expect(await otherAdapter.verifyWebhook(approvalWebhook)).toBeNull();
});

it.each([
  ['without signature headers', { headers: {} }],
  ['with text after the event', { rawBody: `${approvalWebhook.rawBody},"webhook_id":"OTHER"` }],
])('rejects a request %s before calling PayPal', async (_description, overrides) => {
  expect(await adapter.verifyWebhook({ ...approvalWebhook, ...overrides })).toBeNull();
  expect(paypal.exchanges).toEqual([]);
});

it('rejects headers that PayPal finds malformed', async () => {
  paypal.failNextRequest('verifyWebhook', createErrorReply(400, 'VALIDATION_ERROR'));

  expect(await adapter.verifyWebhook(approvalWebhook)).toBeNull();
});

it('throws when verification is unavailable', async () => {
  paypal.failNextRequest('verifyWebhook', createErrorReply(503, 'SERVICE_UNAVAILABLE'));

  await expect(adapter.verifyWebhook(approvalWebhook)).rejects.toThrow('503');
});
