import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { sessions } from '../../src/db/schema/accounts.js';
import { jobs } from '../../src/jobs.js';
import { createScheduler } from '../../src/jobs/scheduler.js';
import { buildAddress } from '../support/inputs.js';
import {
  buyItNow,
  createLiveListing,
  holdRandomSpots,
  purchaseSpots,
} from '../support/listings.js';
import { deliverOrder, shipOrder } from '../support/orders.js';
import { setPayoutMethod } from '../support/payments.js';
import { expectBalancedLedger } from '../support/races.js';
import { clearTables, clock, db, dependencies } from '../support/test-server.js';
import { addFunds, createReviewer, createUser, getJson } from '../support/users.js';

const MEMBER_COUNT = 3;
const CLOCK_ADVANCES_MINUTES = [1, 6, 24 * 60, 15 * 24 * 60];

const selectItem = (items, size) => items[size % items.length];

async function createMember() {
  const member = await createUser({ balanceCents: 3_000 });
  await member.client.put('/me/address').send(buildAddress()).expect(200);
  await setPayoutMethod(member, member.email);
  return member;
}

async function findItem(member, url, isMatch = () => true) {
  return (await getJson(member, url)).items.find(isMatch);
}

function findListing(member) {
  return findItem(member, '/listings', listing => listing.sellerId !== member.id);
}

/** Each returns its response, which may be a refusal, or undefined when it has nothing to act on. */
const OPERATIONS = {
  async addFunds({ member, size }) {
    const topup = await addFunds(member, 1_000 + size);
    return member.client.get(`/wallet/topups/${topup.id}`);
  },
  async createListing({ member, reviewer, size }) {
    const listing = await createLiveListing({
      seller: member,
      reviewer,
      totalPriceCents: 1_300 + size,
      spotCount: 10 + (size % 4),
      durationDays: 1 + (size % 14),
    });
    return member.client.get(`/listings/${listing.id}`);
  },
  async holdSpots({ member, size }) {
    const listing = await findListing(member);
    return listing && holdRandomSpots(member, listing, 1 + (size % 16));
  },
  async purchaseSpots({ member, size }) {
    const listing = await findListing(member);
    const holds =
      listing && (await holdRandomSpots(member, listing, 1 + (size % 16))).body.activeHolds;
    return (
      holds &&
      purchaseSpots(
        member,
        listing,
        holds.map(hold => hold.number),
      )
    );
  },
  async buyItNow({ member }) {
    const listing = await findListing(member);
    return listing && buyItNow(member, listing);
  },
  async shipOrder({ member }) {
    const order = await findItem(member, '/orders?role=seller', item => item.canShip);
    return order && shipOrder({ ...order, seller: member });
  },
  async deliverOrder({ member }) {
    const order = await findItem(member, '/orders', item => item.status === 'shipped');
    return order && deliverOrder({ ...order, buyer: member });
  },
  withdrawEarnings: ({ member, size }) =>
    member.client.post('/wallet/payouts').send({ amount: 100 + size }),
  async decidePayout({ reviewer, size }) {
    const payout = await findItem(reviewer, '/staff/payouts');
    const decision = selectItem(['release', 'reject'], size);
    return (
      payout &&
      reviewer.client.post(`/staff/payouts/${payout.id}/${decision}`).send({ reason: 'Checked.' })
    );
  },
  async deleteAccount({ member, members, memberIndex }) {
    const response = await member.client.delete('/me');
    if (response.ok) {
      members[memberIndex] = await createMember();
    }
    return response;
  },
  async advanceClock({ member, size }) {
    clock.advanceMinutes(selectItem(CLOCK_ADVANCES_MINUTES, size));
    await db.update(sessions).set({ expiresAt: new Date('2100-01-01') });
    return member.client.get('/wallet');
  },
};

const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...Object.keys(OPERATIONS), 'purchaseSpots', 'shipOrder'),
  memberIndex: fc.nat(MEMBER_COUNT - 1),
  size: fc.nat(999),
});

it('keeps the ledger balanced after every step of random operation sequences', async () => {
  const scheduler = createScheduler(dependencies, jobs);
  const logError = vi.spyOn(dependencies.logger, 'error');
  const succeededNames = new Set();

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 50, maxLength: 70 }),
    async steps => {
      await clearTables();
      const reviewer = await createReviewer();
      const members = await Promise.all(Array.from({ length: MEMBER_COUNT }, createMember));

      for (const { operationName, memberIndex, size } of steps) {
        // Distinct timestamps keep the order of lists, and so the whole run, repeatable.
        clock.advanceMilliseconds(1);
        const response = await OPERATIONS[operationName]({
          member: members[memberIndex],
          members,
          memberIndex,
          reviewer,
          size,
        });
        await scheduler.runDueJobs();

        expect(response?.serverError).toBeFalsy();
        expect(logError).not.toHaveBeenCalled();
        await expectBalancedLedger();
        if (response?.ok) {
          succeededNames.add(operationName);
        }
      }
    },
  );

  await fc.assert(property, { seed: 20_270_109, numRuns: 8, unbiased: true, endOnFailure: true });
  expect(succeededNames).toEqual(new Set(Object.keys(OPERATIONS)));
});
