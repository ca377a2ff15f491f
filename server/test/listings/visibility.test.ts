import { expect, it } from 'vitest';
import {
  createDraftListing,
  createLiveListing,
  createPendingListing,
} from '../support/listings.js';
import { createRejectedListing } from '../support/review.js';
import { suspendMember } from '../support/staff.js';
import { createReviewer, createUser } from '../support/users.js';

async function getListingStatus(viewer, listing) {
  return (await viewer.client.get(`/listings/${listing.id}`)).status;
}

it.each([
  ['draft', createDraftListing],
  ['pending', createPendingListing],
  ['rejected', createRejectedListing],
])('hides a %s listing from other members', async (_state, createListing) => {
  expect(await getListingStatus(await createUser(), await createListing())).toBe(404);
});

it('hides a pending listing from a suspended reviewer', async () => {
  const reviewer = await createReviewer();
  await suspendMember(await createReviewer(), reviewer).expect(200);

  expect(await getListingStatus(reviewer, await createPendingListing())).toBe(404);
});

it('shows a pending listing to a reviewer', async () => {
  expect(await getListingStatus(await createReviewer(), await createPendingListing())).toBe(200);
});

it('shows a live listing to members with its currency', async () => {
  expect(await getListingStatus(await createUser(), await createLiveListing())).toBe(200);
});

it('hides a live listing from members with the other currency', async () => {
  expect(
    await getListingStatus(await createUser({ country: 'CA' }), await createLiveListing()),
  ).toBe(404);
});

it.each([
  ['patch', ''],
  ['delete', ''],
  ['post', '/submit'],
  ['post', '/withdraw'],
])(
  'refuses %s /listings/:id%s from a reviewer who is not the seller',
  async (method, pathSuffix) => {
    const { id } = await createDraftListing();
    const reviewer = await createReviewer();

    const { body } = await reviewer.client[method](`/listings/${id}${pathSuffix}`).expect(403);

    expect(body.code).toBe('not_seller');
  },
);
