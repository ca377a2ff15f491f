import { inspect } from 'node:util';
import { expect, it } from 'vitest';
import { FakeClock } from '../support/fake-clock.js';
import { adapter, paypal } from '../support/paypal/adapter-fixture.js';
import { createPayPalAdapter, ORDER_REQUEST } from '../support/paypal/adapter.js';
import { createErrorReply } from '../support/paypal/replies.js';

it('requests one token for concurrent calls', async () => {
  await Promise.all([adapter.createOrder(ORDER_REQUEST), adapter.createOrder(ORDER_REQUEST)]);

  expect(paypal.listRequests('createToken')).toHaveLength(1);
});

it.each([
  [538, 1],
  [539, 2],
])(
  'after %i minutes of a nine-hour token has requested %i tokens',
  async (minuteCount, expectedCount) => {
    const clock = new FakeClock();
    const clockedAdapter = createPayPalAdapter(paypal, clock);
    await clockedAdapter.createOrder(ORDER_REQUEST);

    clock.advanceMinutes(minuteCount);
    await clockedAdapter.createOrder(ORDER_REQUEST);

    expect(paypal.listRequests('createToken')).toHaveLength(expectedCount);
  },
);

it('replaces a revoked token and repeats the request', async () => {
  const order = await adapter.createOrder(ORDER_REQUEST);
  paypal.accessTokens.clear();

  expect(await adapter.createOrder(ORDER_REQUEST)).toEqual(order);
});

it('recovers from a failed token request', async () => {
  paypal.failNextRequest('createToken', createErrorReply(429, 'RATE_LIMIT_REACHED'));
  await expect(adapter.createOrder(ORDER_REQUEST)).rejects.toThrow('429 RATE_LIMIT_REACHED');

  expect(await adapter.createOrder(ORDER_REQUEST)).toHaveProperty('approvalUrl');
});

it('throws when the client secret is wrong', async () => {
  const misconfiguredAdapter = createPayPalAdapter(paypal, undefined, {
    PAYPAL_CLIENT_SECRET: 'wrong',
  });

  await expect(misconfiguredAdapter.createOrder(ORDER_REQUEST)).rejects.toThrow(
    '/v1/oauth2/token with 401',
  );
});

it.each(['createToken', 'createOrder'])('times out when %s is never answered', async operation => {
  paypal.failNextRequest(operation, 'timeout');
  const shortTimeoutAdapter = createPayPalAdapter(paypal, undefined, { PAYPAL_TIMEOUT_MS: 200 });

  await expect(shortTimeoutAdapter.createOrder(ORDER_REQUEST)).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

it('keeps the values that PayPal echoes out of its errors', async () => {
  const details = [{ issue: 'INVALID_PARAMETER_VALUE', value: 'payee@example.com' }];
  paypal.failNextRequest('createOrder', createErrorReply(400, 'INVALID_REQUEST', { details }));

  const error = await adapter.createOrder(ORDER_REQUEST).catch(reason => reason);

  expect(inspect(error)).toContain('INVALID_PARAMETER_VALUE');
  expect(inspect(error)).not.toContain('payee@example.com');
});
