import { describe, expect, it } from 'vitest';
import {
  adapter,
  createApprovedOrder,
  createCapturedOrder,
  paypal,
} from '../support/paypal/adapter-fixture.js';
import { ORDER_REQUEST } from '../support/paypal/adapter.js';
import { createErrorReply, createIssueReply } from '../support/paypal/replies.js';

const { topupId } = ORDER_REQUEST;

async function captureWithFault(fault) {
  const orderId = await createApprovedOrder();
  paypal.failNextRequest('captureOrder', fault);
  return adapter.captureOrder(orderId);
}

describe('createOrder', () => {
  it('sends the amount as a decimal string', async () => {
    await adapter.createOrder(ORDER_REQUEST);

    expect(paypal.orders.findOrder(topupId).amount).toEqual({
      currency_code: 'CAD',
      value: '19.99',
    });
  });

  it.each([
    ['card', 'GUEST_CHECKOUT'],
    ['paypal', 'LOGIN'],
  ])('opens a %s payment on the %s page', async (method, expectedPage) => {
    await adapter.createOrder({ ...ORDER_REQUEST, method });

    const body = JSON.parse(paypal.listRequests('createOrder')[0].rawBody);
    expect(body.payment_source.paypal.experience_context.landing_page).toBe(expectedPage);
  });

  it('returns the first order when repeated after a lost response', async () => {
    paypal.failNextRequest('createOrder', 'disconnect');
    await expect(adapter.createOrder(ORDER_REQUEST)).rejects.toThrow();
    const firstOrderId = paypal.orders.findOrder(topupId).id;

    expect(await adapter.createOrder(ORDER_REQUEST)).toMatchObject({
      providerOrderId: firstOrderId,
    });
  });

  it('accepts a 202 with an approve link', async () => {
    const links = [{ rel: 'approve', href: 'https://paypal.test/approve' }];
    paypal.failNextRequest('createOrder', { status: 202, body: { id: 'ORDER1', links } });

    expect(await adapter.createOrder(ORDER_REQUEST)).toEqual({
      providerOrderId: 'ORDER1',
      approvalUrl: 'https://paypal.test/approve',
    });
  });
});

describe('captureOrder', () => {
  it('reports the amount and currency of a completed capture', async () => {
    const payment = await adapter.captureOrder(await createApprovedOrder());

    expect(payment).toMatchObject({ status: 'captured', amountCents: 1_999, currency: 'CAD' });
  });

  it('returns the same capture when repeated', async () => {
    const orderId = await createApprovedOrder();
    const payment = await adapter.captureOrder(orderId);

    expect(await adapter.captureOrder(orderId)).toEqual(payment);
  });

  it.each([
    ['PENDING', { status: 'capture_pending' }],
    ['DECLINED', { status: 'declined', reason: null }],
    ['FAILED', { status: 'declined', reason: null }],
  ])('reads a %s capture inside a COMPLETED order', async (status, expectedState) => {
    expect(await adapter.captureOrder(await createApprovedOrder({ status }))).toEqual(
      expectedState,
    );
  });

  it("explains the processor's response code", async () => {
    const orderId = await createApprovedOrder({
      status: 'DECLINED',
      processor_response: { response_code: '5400' },
    });

    expect(await adapter.captureOrder(orderId)).toEqual({
      status: 'declined',
      reason: 'Your card has expired.',
    });
  });

  it.each(['INSTRUMENT_DECLINED', 'TRANSACTION_REFUSED'])(
    'treats %s as a decline with its description',
    async issue => {
      const payment = await captureWithFault(createIssueReply(issue, 'Use another card.'));

      expect(payment).toEqual({ status: 'declined', reason: 'Use another card.' });
    },
  );

  it('reads the order after ORDER_ALREADY_CAPTURED', async () => {
    const orderId = await createApprovedOrder();
    paypal.orders.handleCaptureOrder(orderId, 'another-request-id');

    expect(await adapter.captureOrder(orderId)).toMatchObject({ status: 'captured' });
  });

  it('keeps waiting after ORDER_NOT_APPROVED', async () => {
    const { providerOrderId } = await adapter.createOrder(ORDER_REQUEST);

    expect(await adapter.captureOrder(providerOrderId)).toEqual({ status: 'awaiting_approval' });
  });

  it('returns the link of PAYER_ACTION_REQUIRED', async () => {
    const links = [{ rel: 'payer-action', href: 'https://paypal.test/verify' }];

    const payment = await captureWithFault(
      createIssueReply('PAYER_ACTION_REQUIRED', '', { links }),
    );

    expect(payment).toEqual({
      status: 'awaiting_approval',
      approvalUrl: 'https://paypal.test/verify',
    });
  });

  it('treats ORDER_EXPIRED as expired', async () => {
    expect(await captureWithFault(createIssueReply('ORDER_EXPIRED'))).toEqual({
      status: 'expired',
    });
  });

  it.each([
    ['a lost response', 'disconnect'],
    ['an unfamiliar 422', createIssueReply('ORDER_COMPLETION_IN_PROGRESS')],
    ["a 404 that is not PayPal's", { status: 404, body: {} }],
    ['a 409', createErrorReply(409, 'RESOURCE_CONFLICT')],
    ['a 429', createErrorReply(429, 'RATE_LIMIT_REACHED')],
    ['a 500', createErrorReply(500, 'INTERNAL_SERVER_ERROR')],
    ['a malformed order', { status: 201, body: { status: 'UNFAMILIAR' } }],
  ])('throws on %s, whose outcome is unknown', async (_description, fault) => {
    await expect(captureWithFault(fault)).rejects.toThrow();
  });
});

describe('getPaymentState', () => {
  it.each([
    ['CREATED', 'awaiting_approval'],
    ['PAYER_ACTION_REQUIRED', 'awaiting_approval'],
    ['APPROVED', 'approved'],
    ['VOIDED', 'expired'],
  ])('reads the order status %s as %s', async (orderStatus, expectedStatus) => {
    const { providerOrderId } = await adapter.createOrder(ORDER_REQUEST);
    paypal.orders.findOrder(topupId).status = orderStatus;

    expect(await adapter.getPaymentState(providerOrderId)).toEqual({ status: expectedStatus });
  });

  it('treats an order that PayPal no longer has as expired', async () => {
    const orderId = await createApprovedOrder();
    paypal.orders.expireOrder(topupId);

    expect(await adapter.getPaymentState(orderId)).toEqual({ status: 'expired' });
  });

  it('lists the refunds of a capture', async () => {
    const orderId = await createCapturedOrder();
    const refund = paypal.orders.refundCapture(topupId, '5.5');

    const { reversals } = await adapter.getPaymentState(orderId);

    expect(reversals).toEqual([{ reversalId: refund.id, amountCents: 550 }]);
  });

  it('leaves out a refund that failed', async () => {
    const orderId = await createCapturedOrder();
    paypal.orders.refundCapture(topupId, '5.00').status = 'FAILED';

    expect(await adapter.getPaymentState(orderId)).toMatchObject({ reversals: [] });
  });
});
