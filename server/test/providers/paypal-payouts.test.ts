import { expect, it } from 'vitest';
import { adapter, paypal } from '../support/paypal/adapter-fixture.js';
import { PAYOUT_REQUEST } from '../support/paypal/adapter.js';
import { createErrorReply } from '../support/paypal/replies.js';

const { payoutId } = PAYOUT_REQUEST;

it('sends one item to the email', async () => {
  await adapter.sendPayout(PAYOUT_REQUEST);

  expect(paypal.payouts.findBatch(payoutId).item).toEqual({
    recipient_type: 'EMAIL',
    receiver: 'payee@example.com',
    amount: { currency: 'USD', value: '43.50' },
    sender_item_id: payoutId,
  });
});

it('returns the original batch for a duplicate sender_batch_id', async () => {
  const submission = await adapter.sendPayout(PAYOUT_REQUEST);

  expect(await adapter.sendPayout(PAYOUT_REQUEST)).toEqual(submission);
});

it.each([
  [400, 'VALIDATION_ERROR'],
  [403, 'AUTHORIZATION_ERROR'],
  [422, 'INSUFFICIENT_FUNDS'],
])('reports %i %s as a refusal', async (status, errorName) => {
  paypal.failNextRequest('createPayout', createErrorReply(status, errorName));

  expect(await adapter.sendPayout(PAYOUT_REQUEST)).toEqual({ status: 'refused', errorName });
});

it.each([
  [429, 'RATE_LIMIT_REACHED'],
  [500, 'INTERNAL_ERROR'],
])('throws on %i %s, whose outcome is unknown', async (status, errorName) => {
  paypal.failNextRequest('createPayout', createErrorReply(status, errorName));

  await expect(adapter.sendPayout(PAYOUT_REQUEST)).rejects.toThrow(errorName);
});

it.each([
  ['SUCCESS', 'paid'],
  ['PENDING', 'pending'],
  ['ONHOLD', 'pending'],
  ['UNCLAIMED', 'unclaimed'],
  ['FAILED', 'failed'],
  ['BLOCKED', 'failed'],
  ['RETURNED', 'failed'],
  ['REFUNDED', 'failed'],
  ['REVERSED', 'failed'],
])('reads a %s item in a successful batch as %s', async (itemStatus, expectedStatus) => {
  const { providerPayoutId } = await adapter.sendPayout(PAYOUT_REQUEST);
  paypal.payouts.setItemStatus(payoutId, itemStatus);

  expect(await adapter.getPayoutState(providerPayoutId)).toMatchObject({ status: expectedStatus });
});

it('reads an unprocessed item in a denied batch as failed', async () => {
  paypal.payouts.initialItemStatus = 'PENDING';
  const { providerPayoutId } = await adapter.sendPayout(PAYOUT_REQUEST);
  paypal.payouts.findBatch(payoutId).batchStatus = 'DENIED';

  expect(await adapter.getPayoutState(providerPayoutId)).toMatchObject({ status: 'failed' });
});

it('does not take an unknown batch for a failed one', async () => {
  await expect(adapter.getPayoutState('UNKNOWN')).rejects.toThrow('404');
});
