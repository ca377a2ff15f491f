import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createDrawnListing,
  createLiveListing,
  createPendingListing,
} from '../support/listings.js';
import { listStaffActions } from '../support/staff.js';
import { clock } from '../support/test-server.js';
import { createReviewer, createUser, getJson } from '../support/users.js';

describe('the lookup', () => {
  async function lookUpMember(handleOrEmail: string) {
    const reviewer = await createReviewer();
    return reviewer.client.post('/staff/members/lookup').send({ handleOrEmail });
  }

  it('finds an email typed with capitals and spaces', async () => {
    const { id, handle } = await createUser({ email: 'sam@example.com' });

    expect((await lookUpMember(' Sam@Example.com ')).body).toEqual({ id, handle });
  });

  it('finds a handle typed with capitals and an at sign', async () => {
    const { id, handle } = await createUser();

    expect((await lookUpMember(`@${handle.toUpperCase()}`)).body).toEqual({ id, handle });
  });

  it.each(['sam@example', '%'])('matches no member for the partial value %s', async value => {
    await createUser({ email: 'sam@example.com' });

    expect(await lookUpMember(value)).toMatchObject({
      status: 404,
      body: { fieldErrors: { handleOrEmail: 'No member has that handle or email.' } },
    });
  });
});

describe("a member's record", () => {
  it('shows their wallet, also in the other currency', async () => {
    const member = await createUser({ country: 'CA', balanceCents: 2_500 });

    const { wallet } = await getJson(await createReviewer(), `/staff/members/${member.id}`);

    expect(wallet).toEqual({
      balanceCents: 2_500,
      pendingEarningsCents: 0,
      withdrawableCents: 0,
      currency: 'CAD',
    });
  });

  it('lists their wallet history', async () => {
    const { buyer } = await createDrawnListing();

    const { items } = await getJson(
      await createReviewer(),
      `/staff/members/${buyer.id}/transactions`,
    );

    expect(items).toMatchObject([
      { type: 'spot_purchase', amountCents: -5_000 },
      { type: 'topup', amountCents: 5_000 },
    ]);
  });

  it.each(['buyer', 'seller'])('lists their orders as %s', async role => {
    const listing = await createDrawnListing();

    const { items } = await getJson(
      await createReviewer(),
      `/staff/members/${listing[role].id}/orders?role=${role}`,
    );

    expect(items).toMatchObject([{ id: listing.orderId, status: 'awaiting_shipment' }]);
  });

  it('lists their live listings, also in the other currency', async () => {
    const seller = await createUser({ country: 'CA' });
    const { id } = await createLiveListing({ seller });
    await createLiveListing({ seller: await createUser({ country: 'CA' }) });

    const { items } = await getJson(await createReviewer(), `/staff/members/${seller.id}/listings`);

    expect(items).toMatchObject([{ id, currency: 'CAD' }]);
  });

  it('counts only their listings that are live', async () => {
    const { seller } = await createLiveListing();
    await createPendingListing({ seller });

    const member = await getJson(await createReviewer(), `/staff/members/${seller.id}`);

    expect(member.liveListingCount).toBe(1);
  });

  it('does not offer a reviewer their own suspension', async () => {
    const reviewer = await createReviewer();

    expect((await getJson(reviewer, `/staff/members/${reviewer.id}`)).canSuspend).toBe(false);
  });

  it.each([
    ['2027-01-11T11:59:59Z', '2027-01-11T12:00:00.000Z'],
    ['2027-01-11T12:00:00Z', null],
  ])('shows at %s a one-day self-exclusion as %s', async (time, selfExcludedUntil) => {
    const member = await createUser();
    await member.client.post('/me/self-exclusion').send({ durationDays: 1 });

    clock.setTime(time);

    expect(await getJson(await createReviewer(), `/staff/members/${member.id}`)).toMatchObject({
      selfExcludedUntil,
    });
  });
});

describe.each(['', '/transactions', '/orders'])('GET /staff/members/:id%s', suffix => {
  it('is written to the audit log', async () => {
    const reviewer = await createReviewer();
    const member = await createUser();

    await getJson(reviewer, `/staff/members/${member.id}${suffix}`);

    expect(await listStaffActions(reviewer)).toMatchObject([
      { type: 'member_viewed', actor: { id: reviewer.id }, member: { id: member.id } },
    ]);
  });

  it('answers 404 for an unknown member', async () => {
    const reviewer = await createReviewer();

    await reviewer.client.get(`/staff/members/${randomUUID()}${suffix}`).expect(404);
  });
});

it.each([
  [59, 1],
  [60, 2],
])('logs two views of a member %i minutes apart as %i', async (minuteCount, expectedCount) => {
  const reviewer = await createReviewer();
  const url = `/staff/members/${(await createUser()).id}`;

  await getJson(reviewer, url);
  clock.advanceMinutes(minuteCount);
  await getJson(reviewer, url);

  expect(await listStaffActions(reviewer)).toHaveLength(expectedCount);
});
