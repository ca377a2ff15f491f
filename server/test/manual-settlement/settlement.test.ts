import { beforeEach, describe, expect, it } from 'vitest';
import { listUnconfirmedTransactions } from '../../src/features/manual-settlement/list-unconfirmed.js';
import { settleUnconfirmedTransaction } from '../../src/features/manual-settlement/settle-unconfirmed.js';
import { getWallet } from '../../src/features/wallet/get-wallet.js';
import { getTransaction } from '../../src/features/wallet/list-transactions.js';
import {
  connectPayPal,
  createPaidSeller,
  createPayout,
  createPendingTopup,
  createReleasedPayout,
  createUnconfirmedTopup,
  reverseTopup,
  runPayoutJobs,
} from '../support/payments.js';
import { expectBalancedLedger, raceOnWallet } from '../support/races.js';
import { clock, db } from '../support/test-server.js';
import { createUser } from '../support/users.js';

const REFUSAL_MESSAGE = 'is already settled or still being reconciled';

function settleTransaction({ id }, outcome) {
  const now = clock.getCurrentTime();
  return settleUnconfirmedTransaction(db, { transactionId: id, outcome, now });
}

async function listUnconfirmedIds() {
  return (await listUnconfirmedTransactions(db, clock.getCurrentTime())).map(({ id }) => id);
}

/** Reads the database, because the member's session expires before a payout can be settled. */
async function getSettlementState({ id }) {
  const { status, userId } = await getTransaction(db, id);
  return { status, balanceCents: (await getWallet(db, userId)).balanceCents };
}

describe('a top-up whose capture is unconfirmed', () => {
  let user;
  let topup;

  beforeEach(async () => {
    user = await createUser();
    topup = await createUnconfirmedTopup(await connectPayPal(), user);
    clock.advanceHours(24);
  });

  it('is listed after 24 hours', async () => {
    expect(await listUnconfirmedIds()).toEqual([topup.id]);
  });

  it('cannot be settled a millisecond earlier', async () => {
    clock.advanceMilliseconds(-1);

    await expect(settleTransaction(topup, 'done')).rejects.toThrow(REFUSAL_MESSAGE);
  });

  it.each([
    ['done', 5_000],
    ['failed', 0],
  ])('settled as %s leaves a balance of %i cents', async (status, balanceCents) => {
    await settleTransaction(topup, status);

    expect(await getSettlementState(topup)).toEqual({ status, balanceCents });
    await expectBalancedLedger();
  });

  it('is credited once when two operators settle it together', async () => {
    const creditTopup = () => Promise.allSettled([settleTransaction(topup, 'done')]);

    await raceOnWallet(user, [creditTopup, creditTopup]);

    expect(await getSettlementState(topup)).toEqual({ status: 'done', balanceCents: 5_000 });
    await expectBalancedLedger();
  });

  it('can be charged back after it was settled as done', async () => {
    await settleTransaction(topup, 'done');

    await reverseTopup(topup, 2_000);

    expect(await getSettlementState(topup)).toEqual({ status: 'done', balanceCents: 3_000 });
  });
});

describe('a payout that PayPal never acknowledged', () => {
  let payout;

  beforeEach(async () => {
    payout = await createReleasedPayout(await createPaidSeller(), 4_350);
    (await connectPayPal()).failNextRequest('createPayout', 'disconnect');
    await runPayoutJobs();
    clock.advanceDays(30);
  });

  it('is listed after 30 days', async () => {
    expect(await listUnconfirmedIds()).toEqual([payout.id]);
  });

  it('cannot be settled a millisecond earlier', async () => {
    clock.advanceMilliseconds(-1);

    await expect(settleTransaction(payout, 'failed')).rejects.toThrow(REFUSAL_MESSAGE);
  });

  it.each([
    ['done', 0],
    ['failed', 4_350],
  ])('settled as %s leaves a balance of %i cents', async (status, balanceCents) => {
    await settleTransaction(payout, status);

    expect(await getSettlementState(payout)).toEqual({ status, balanceCents });
    await expectBalancedLedger();
  });

  it('cannot be settled a second time', async () => {
    await settleTransaction(payout, 'done');

    await expect(settleTransaction(payout, 'failed')).rejects.toThrow(REFUSAL_MESSAGE);
  });
});

it('does not list a top-up that was never approved', async () => {
  await createPendingTopup(await createUser());
  clock.advanceDays(30);

  expect(await listUnconfirmedIds()).toEqual([]);
});

it('does not list a payout that awaits review', async () => {
  await createPayout(await createPaidSeller());
  clock.advanceDays(30);

  expect(await listUnconfirmedIds()).toEqual([]);
});

it('does not list a payout that PayPal acknowledged and holds', async () => {
  await createReleasedPayout(await createPaidSeller());
  (await connectPayPal()).payouts.initialItemStatus = 'ONHOLD';
  await runPayoutJobs();
  clock.advanceDays(30);

  expect(await listUnconfirmedIds()).toEqual([]);
});

it('names an unknown transaction id', async () => {
  const id = '7b0d1c52-3f0e-4c57-9d53-0c6a5f1e8a01';

  await expect(settleTransaction({ id }, 'done')).rejects.toThrow(
    `No transaction has the id ${id}`,
  );
});
