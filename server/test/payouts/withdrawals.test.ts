import { describe, expect, it } from 'vitest';
import {
  createFilledListing,
  createLiveListing,
  holdAndPurchaseSpots,
} from '../support/listings.js';
import { createShippedOrder, createDeliveredOrder } from '../support/orders.js';
import {
  createPaidSeller,
  createPayout,
  requestPayout,
  reverseTopup,
  setPayoutMethod,
} from '../support/payments.js';
import { expectBalancedLedger, getStatuses, raceOnWallet } from '../support/races.js';
import { suspendMember } from '../support/staff.js';
import {
  addFunds,
  createReviewer,
  createUser,
  getBalanceCents,
  getJson,
} from '../support/users.js';

describe('the payout method', () => {
  it('is stored trimmed and in lower case', async () => {
    const { body } = await setPayoutMethod(await createUser(), ' Payee@Example.com ');

    expect(body.payoutEmail).toBe('payee@example.com');
  });

  it('stays unchanged after a wrong password', async () => {
    const user = await createUser();

    await setPayoutMethod(user, 'payee@example.com', 'wrong-password').expect(403);

    expect(await getJson(user, '/wallet')).toMatchObject({ payoutEmail: null });
  });

  it.each([
    ['payee', 'Enter a valid email address.'],
    [`${'a'.repeat(116)}@example.com`, 'PayPal accepts at most 127 characters.'],
  ])('cannot be %s', async (email, expectedMessage) => {
    const { body } = await setPayoutMethod(await createUser(), email).expect(400);

    expect(body.fieldErrors).toEqual({ email: expectedMessage });
  });
});

describe('a withdrawal', () => {
  it('debits the wallet at once', async () => {
    const seller = await createPaidSeller();

    const payout = await createPayout(seller, 4_000);

    expect(payout).toMatchObject({ type: 'payout', status: 'pending', amountCents: -4_000 });
    expect(await getJson(seller, '/wallet')).toMatchObject({
      balanceCents: 350,
      withdrawableCents: 350,
    });
  });

  it.each([
    [99, 400],
    [100, 200],
    [1_000_000, 200],
    [1_000_001, 400],
  ])('of %i cents is answered with %i', async (amount, expectedStatus) => {
    const seller = await createPaidSeller({ totalPriceCents: 1_200_000 });

    expect((await requestPayout(seller, amount)).status).toBe(expectedStatus);
  });

  it('cannot take added funds', async () => {
    const seller = await createPaidSeller();
    await addFunds(seller, 10_000);

    const { body } = await requestPayout(seller, 4_351).expect(402);

    expect(body.fieldErrors).toEqual({
      amount: 'Only earnings can be withdrawn. You have $43.50 available.',
    });
  });

  it('cannot take pending earnings', async () => {
    const { seller } = await createShippedOrder();
    await setPayoutMethod(seller);

    expect((await requestPayout(seller, 100)).body.code).toBe('insufficient_earnings');
  });

  it('cannot take earnings that were spent', async () => {
    const seller = await createPaidSeller();
    await holdAndPurchaseSpots(seller, await createLiveListing(), [1]);

    expect((await requestPayout(seller, 3_851)).body.code).toBe('insufficient_earnings');
  });

  it('needs a payout method', async () => {
    const { seller } = await createDeliveredOrder();

    expect((await requestPayout(seller)).body.code).toBe('payout_method_required');
  });

  it('is blocked by a negative balance', async () => {
    const seller = await createPaidSeller();
    const topup = await addFunds(seller, 5_000);
    await createFilledListing({ buyer: seller });
    await reverseTopup(topup, 5_000);

    expect((await requestPayout(seller, 100)).body.code).toBe('negative_balance');
  });

  it('is blocked by a suspension', async () => {
    const seller = await createPaidSeller();
    await suspendMember(await createReviewer(), seller);

    expect((await requestPayout(seller)).body.code).toBe('account_suspended');
  });

  it('is allowed during self-exclusion', async () => {
    const seller = await createPaidSeller();
    await seller.client.post('/me/self-exclusion').send({ durationDays: 7 }).expect(200);

    expect((await requestPayout(seller)).status).toBe(200);
  });

  it('debits once when it is repeated with its idempotency key', async () => {
    const seller = await createPaidSeller();
    const sendRequest = () =>
      requestPayout(seller, 1_000).set('Idempotency-Key', 'key-1').expect(200);

    const [firstResponse, secondResponse] = await raceOnWallet(seller, [sendRequest, sendRequest]);

    expect(secondResponse.body).toEqual(firstResponse.body);
    expect(await getBalanceCents(seller)).toBe(3_350);
    await expectBalancedLedger();
  });

  it('has one winner when two race for the same earnings', async () => {
    const seller = await createPaidSeller();
    await addFunds(seller, 10_000);

    const responses = await raceOnWallet(seller, [
      () => requestPayout(seller),
      () => requestPayout(seller),
    ]);

    expect(getStatuses(responses).sort()).toEqual([200, 402]);
    expect(await getBalanceCents(seller)).toBe(10_000);
    await expectBalancedLedger();
  });
});
