import { beforeEach, describe, expect, it } from 'vitest';
import { DECLINED_CARD_NUMBER } from '../../dev/stand-ins/fake-payment-provider.js';
import {
  createPendingTopup,
  getTopup,
  listTransactions,
  reconcileTopupsAfter,
  requestTopup,
  visitReturnUrl,
} from '../support/payments.js';
import { raceOnWallet } from '../support/races.js';
import { createClient, paymentProvider } from '../support/test-server.js';
import { addFunds, createUser, getBalanceCents } from '../support/users.js';

let user;

beforeEach(async () => {
  user = await createUser();
});

function cancelTopup(member, topup) {
  return member.client.post(`/wallet/topups/${topup.id}/cancel`);
}

describe('starting a top-up', () => {
  it.each([
    [999, 400],
    [1_000, 200],
    [200_000, 200],
    [200_001, 400],
    [1_000.5, 400],
  ])('answers %d cents with %i', async (amount, expectedStatus) => {
    expect((await requestTopup(user, amount)).status).toBe(expectedStatus);
  });

  it('creates one transaction and one provider order for a repeated request', async () => {
    const sendRequest = () => requestTopup(user, 2_500).set('Idempotency-Key', 'key-1').expect(200);

    const [firstResponse, secondResponse] = await raceOnWallet(user, [sendRequest, sendRequest]);

    expect(secondResponse.body).toEqual(firstResponse.body);
    expect(await listTransactions(user)).toHaveLength(1);
    expect(paymentProvider.orders.size).toBe(1);
  });

  it('refuses the same key with another amount', async () => {
    await requestTopup(user, 2_500).set('Idempotency-Key', 'key-1');

    const response = await requestTopup(user, 3_000).set('Idempotency-Key', 'key-1');

    expect(response.status).toBe(409);
  });

  it("hides another member's top-up", async () => {
    const topup = await createPendingTopup(await createUser());

    expect((await user.client.get(`/wallet/topups/${topup.id}`)).status).toBe(404);
  });
});

describe('the return URL', () => {
  it('credits an approved payment once, however often it is visited', async () => {
    const topup = await addFunds(user, 5_000);

    await visitReturnUrl(topup).expect(200);

    expect(await getBalanceCents(user)).toBe(5_000);
  });

  it('credits nothing without approval', async () => {
    await visitReturnUrl(await createPendingTopup(user)).expect(200);

    expect(await getBalanceCents(user)).toBe(0);
  });

  it("records the provider's reason for a decline and credits nothing", async () => {
    const topup = await createPendingTopup(user);
    paymentProvider.approveOrder(topup.id, DECLINED_CARD_NUMBER);

    await visitReturnUrl(topup);

    expect(await getTopup(user, topup)).toMatchObject({
      status: 'failed',
      stage: 'declined',
      failureMessage: 'Your card was declined.',
    });
    expect(await getBalanceCents(user)).toBe(0);
  });

  it('captures nothing once the member has self-excluded', async () => {
    const topup = await createPendingTopup(user);
    await user.client.post('/me/self-exclusion').send({ durationDays: 1 }).expect(200);
    paymentProvider.approveOrder(topup.id);

    await visitReturnUrl(topup);

    expect(await paymentProvider.getPaymentState(topup.id)).toEqual({ status: 'approved' });
    expect(await getTopup(user, topup)).toMatchObject({ stage: 'cancelled' });
  });

  it('shows the outcome', async () => {
    const { text } = await visitReturnUrl(await addFunds(user, 5_000));

    expect(text).toContain('<h1>Payment received</h1>');
  });

  it('can be framed', async () => {
    const { headers } = await visitReturnUrl(await createPendingTopup(user));

    expect(headers['x-frame-options']).toBeUndefined();
  });

  it('runs no script', async () => {
    const { headers } = await visitReturnUrl(await createPendingTopup(user));

    expect(headers['content-security-policy']).toBe(
      "default-src 'none'; style-src 'unsafe-inline'",
    );
  });
});

describe('cancelling', () => {
  it('fails an unpaid top-up', async () => {
    const { body } = await cancelTopup(user, await createPendingTopup(user));

    expect(body).toMatchObject({ status: 'failed', stage: 'cancelled' });
  });

  it("works from the provider's cancel link", async () => {
    const topup = await createPendingTopup(user);

    await createClient().get(`/payments/topups/${topup.id}/cancel`).expect(200);

    expect(await getTopup(user, topup)).toMatchObject({ stage: 'cancelled' });
  });

  it('credits a payment that was already approved', async () => {
    const topup = await createPendingTopup(user);
    paymentProvider.approveOrder(topup.id);

    expect((await cancelTopup(user, topup)).body).toMatchObject({ stage: 'credited' });
  });

  it('prevents the capture of a later approval', async () => {
    const topup = await createPendingTopup(user);
    await cancelTopup(user, topup);
    paymentProvider.approveOrder(topup.id);

    await visitReturnUrl(topup);

    expect(await paymentProvider.getPaymentState(topup.id)).toEqual({ status: 'approved' });
  });

  it('frees the amount for the top-up limit', async () => {
    await user.client.put('/me/topup-limit').send({ limitCents: 5_000 }).expect(200);
    const topup = await createPendingTopup(user);
    await requestTopup(user).expect(403);

    await cancelTopup(user, topup);

    expect((await requestTopup(user)).status).toBe(200);
  });

  it("refuses another member's top-up", async () => {
    const topup = await createPendingTopup(await createUser());

    expect((await cancelTopup(user, topup)).status).toBe(404);
  });
});

it.each([
  [179, 'awaiting_approval'],
  [180, 'expired'],
])('a top-up that is unpaid after %i minutes is %s', async (minuteCount, expectedStage) => {
  const topup = await createPendingTopup(user);

  await reconcileTopupsAfter(minuteCount);

  expect(await getTopup(user, topup)).toMatchObject({ stage: expectedStage });
});
