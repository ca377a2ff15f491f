import { expect, it } from 'vitest';
import {
  createDraftListing,
  createLiveListing,
  createPendingListing,
} from '../support/listings.js';
import { createRejectedListing, submitListing, withdrawListing } from '../support/review.js';

it('makes a submitted draft pending', async () => {
  const { body } = await submitListing(await createDraftListing());

  expect(body).toMatchObject({ state: 'pending', submittedAt: '2027-01-10T12:00:00.000Z' });
});

it('needs at least one photo', async () => {
  const { body } = await submitListing(await createDraftListing({ photoUrls: [] })).expect(400);

  expect(body.fieldErrors).toEqual({ photoUrls: 'Add at least one photo.' });
});

it('makes a resubmitted rejected listing pending', async () => {
  const { body } = await submitListing(await createRejectedListing());

  expect(body.state).toBe('pending');
});

it('refuses to submit a pending listing again', async () => {
  const { body } = await submitListing(await createPendingListing()).expect(409);

  expect(body.code).toBe('already_submitted');
});

it.each([
  [200, '2027-01-20T12:00:00.000Z'],
  [400, '2027-01-20T11:59:59.999Z'],
])(
  'answers %i for a listing that would end on January 17 at noon before an event at %s',
  async (expectedStatus, eventStartsAt) => {
    const listing = await createDraftListing({
      category: 'tickets',
      durationDays: 7,
      eventStartsAt,
    });

    const { status } = await submitListing(listing);

    expect(status).toBe(expectedStatus);
  },
);

it('returns a withdrawn listing to draft', async () => {
  const { body } = await withdrawListing(await createPendingListing());

  expect(body).toMatchObject({ state: 'draft', submittedAt: null, canEdit: true });
});

it('refuses to withdraw a live listing', async () => {
  const { status } = await withdrawListing(await createLiveListing());

  expect(status).toBe(409);
});
