import { describe, expect, it } from 'vitest';
import { lockMember } from '../../src/features/staff/find-member.js';
import { buildListingInput } from '../support/inputs.js';
import {
  buyItNow,
  createDraftListing,
  createLiveListing,
  holdSpots,
  purchaseSpots,
} from '../support/listings.js';
import { listNotifications } from '../support/notifications.js';
import { expectBalancedLedger, getStatuses, raceOnLock } from '../support/races.js';
import { listStaffActions, reinstateMember, suspendMember } from '../support/staff.js';
import { createReviewer, createUser, getBalanceCents } from '../support/users.js';

async function createSuspension(memberOptions = {}) {
  const reviewer = await createReviewer();
  const member = await createUser(memberOptions);
  await suspendMember(reviewer, member).expect(200);
  return { reviewer, member };
}

describe('a suspended member', () => {
  const EXPECTED_REFUSAL = {
    code: 'account_suspended',
    message: 'Your account is suspended: Counterfeit items',
  };

  it.each([
    ['hold spots', (member, listing) => holdSpots(member, listing, [2])],
    ['pay for spots held earlier', (member, listing) => purchaseSpots(member, listing, [1])],
    ['use Buy It Now', buyItNow],
  ])('is told why they cannot %s', async (_action, sendRequest) => {
    const listing = await createLiveListing();
    const member = await createUser({ balanceCents: 6_000 });
    await holdSpots(member, listing, [1]).expect(200);
    await suspendMember(await createReviewer(), member).expect(200);

    await sendRequest(member, listing).expect(403, EXPECTED_REFUSAL);
  });

  it.each([
    ['create a listing', '/listings', buildListingInput()],
    ['add funds', '/wallet/topups', { amount: 1_000, method: 'card' }],
    ['withdraw', '/wallet/payouts', { amount: 1_000 }],
  ])('is told why they cannot %s', async (_action, url, body) => {
    const { member } = await createSuspension();

    await member.client.post(url).send(body).expect(403, EXPECTED_REFUSAL);
  });

  it('is told why they cannot submit an earlier draft', async () => {
    const { id, seller } = await createDraftListing();
    await suspendMember(await createReviewer(), seller).expect(200);

    await seller.client.post(`/listings/${id}/submit`).expect(403, EXPECTED_REFUSAL);
  });

  it('still sees their balance', async () => {
    const { member } = await createSuspension({ balanceCents: 2_000 });

    expect(await getBalanceCents(member)).toBe(2_000);
  });
});

describe('suspending', () => {
  it('notifies the member with the reason', async () => {
    const { member } = await createSuspension();

    expect(await listNotifications(member)).toEqual([
      {
        kind: 'account_suspended',
        body: "You can't list, buy, add funds or withdraw for now. Reason: Counterfeit items",
      },
    ]);
  });

  it('is written to the audit log with actor and reason', async () => {
    const { reviewer, member } = await createSuspension();

    expect(await listStaffActions(reviewer)).toMatchObject([
      {
        type: 'member_suspended',
        actor: { handle: reviewer.handle },
        member: { handle: member.handle },
        reason: 'Counterfeit items',
      },
    ]);
  });

  it('requires a reason', async () => {
    await suspendMember(await createReviewer(), await createUser(), '  ').expect(400);
  });

  it("is refused for the reviewer's own account", async () => {
    const reviewer = await createReviewer();

    const { body } = await suspendMember(reviewer, reviewer).expect(403);

    expect(body.message).toBe("You can't suspend your own account.");
  });

  it('succeeds once when two reviewers do it together', async () => {
    const member = await createUser();
    const reviewers = [await createReviewer(), await createReviewer()];

    const responses = await raceOnLock(
      tx => lockMember(tx, member.id),
      reviewers.map(reviewer => () => suspendMember(reviewer, member)),
    );

    expect(getStatuses(responses)).toEqual([200, 409]);
    await expectBalancedLedger();
  });
});

describe('reinstating', () => {
  it('lets the member hold spots again', async () => {
    const { reviewer, member } = await createSuspension();

    await reinstateMember(reviewer, member).expect(200);

    await holdSpots(member, await createLiveListing(), [1]).expect(200);
  });

  it('notifies the member with the reason', async () => {
    const { reviewer, member } = await createSuspension();

    await reinstateMember(reviewer, member).expect(200);

    expect((await listNotifications(member)).at(-1)).toEqual({
      kind: 'account_reinstated',
      body: 'Your suspension has been lifted. Reason: Items were genuine',
    });
  });

  it('is written to the audit log with its reason', async () => {
    const { reviewer, member } = await createSuspension();

    await reinstateMember(reviewer, member).expect(200);

    const [action] = await listStaffActions(reviewer);
    expect(action).toMatchObject({ type: 'member_reinstated', reason: 'Items were genuine' });
  });

  it('is refused for a member who is not suspended', async () => {
    await reinstateMember(await createReviewer(), await createUser()).expect(409);
  });

  it("is refused for a suspended reviewer's own account", async () => {
    const suspendedReviewer = await createReviewer();
    await suspendMember(await createReviewer(), suspendedReviewer).expect(200);

    await reinstateMember(suspendedReviewer, suspendedReviewer).expect(403);
  });
});
