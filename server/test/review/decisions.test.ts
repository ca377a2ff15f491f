import { describe, expect, it } from 'vitest';
import { createPendingListing, reloadListing } from '../support/listings.js';
import { listNotifications } from '../support/notifications.js';
import { expectBalancedLedger, getStatuses, raceOnListing } from '../support/races.js';
import {
  approveListing,
  rejectListing,
  submitListing,
  withdrawListing,
} from '../support/review.js';
import { clock } from '../support/test-server.js';
import { createReviewer, createUser } from '../support/users.js';

it('sets an approved listing live for its duration from the approval', async () => {
  const listing = await createPendingListing({ durationDays: 7 });
  clock.advanceHours(2);

  const { body } = await approveListing(await createReviewer(), listing);

  expect(body).toMatchObject({
    state: 'live',
    liveAt: '2027-01-10T14:00:00.000Z',
    endsAt: '2027-01-17T14:00:00.000Z',
  });
});

it('counts a day as 24 hours when daylight saving starts', async () => {
  clock.setTime('2027-03-13T17:00:00Z');
  const listing = await createPendingListing({ durationDays: 1 });

  const { body } = await approveListing(await createReviewer(), listing);

  expect(body.endsAt).toBe('2027-03-14T17:00:00.000Z');
});

it('features a listing on approval', async () => {
  const { body } = await approveListing(await createReviewer(), await createPendingListing(), {
    featured: true,
  });

  expect(body.featured).toBe(true);
});

it('refuses an approval once the listing would end within 72 hours of its event', async () => {
  const listing = await createPendingListing({
    category: 'tickets',
    eventStartsAt: '2027-01-20T12:00:00Z',
  });
  clock.advanceMilliseconds(1);

  const { body } = await approveListing(await createReviewer(), listing).expect(400);

  expect(body.message).toBe('The listing must end at least 72 hours before the event.');
});

it('tells the seller the reason of a rejection', async () => {
  const listing = await createPendingListing();

  await rejectListing(await createReviewer(), listing, 'Blurry photos.').expect(200);

  expect(await listNotifications(listing.seller)).toEqual([
    { kind: 'listing_rejected', body: '"Rookie card" was not approved: Blurry photos.' },
  ]);
});

it('requires a reason to reject', async () => {
  const { body } = await rejectListing(await createReviewer(), await createPendingListing(), ' ');

  expect(body.fieldErrors).toEqual({ reason: 'Enter a reason.' });
});

it('accepts only the first of two concurrent decisions', async () => {
  const listing = await createPendingListing();
  const reviewer = await createReviewer();

  const responses = await raceOnListing(listing, [
    () => approveListing(reviewer, listing),
    () => rejectListing(reviewer, listing),
  ]);

  expect(getStatuses(responses)).toEqual([200, 409]);
  await expectBalancedLedger();
});

describe.each([
  ['an approval', approveListing],
  ['a rejection', rejectListing],
])('%s', (_name, decideListing) => {
  it('is refused after the seller edited the listing', async () => {
    const listing = await createPendingListing();
    await withdrawListing(listing).expect(200);
    await listing.seller.client
      .patch(`/listings/${listing.id}`)
      .send({ title: 'Reprint' })
      .expect(200);
    await submitListing(listing).expect(200);

    const { body } = await decideListing(await createReviewer(), listing).expect(409);

    expect(body.code).toBe('stale_revision');
  });

  it('is refused after a rejection and an unchanged resubmission', async () => {
    const listing = await createPendingListing();
    await rejectListing(await createReviewer(), listing).expect(200);
    await submitListing(listing).expect(200);

    const { body } = await decideListing(await createReviewer(), listing).expect(409);

    expect(body.code).toBe('stale_revision');
  });

  it("is refused for the reviewer's own listing", async () => {
    const reviewer = await createReviewer();
    const listing = await createPendingListing({ seller: reviewer });

    await decideListing(reviewer, listing).expect(403);

    expect((await reloadListing(listing)).state).toBe('pending');
  });

  it('is accepted for a listing in the other currency', async () => {
    const listing = await createPendingListing({ seller: await createUser({ country: 'CA' }) });

    const { status } = await decideListing(await createReviewer({ country: 'US' }), listing);

    expect(status).toBe(200);
  });
});
