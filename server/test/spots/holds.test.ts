import { expect, it } from 'vitest';
import {
  createLiveListing,
  createPendingListing,
  createRange,
  holdAndPurchaseSpots,
  holdRandomSpots,
  holdSpots,
  SPOTS_TAKEN_ERROR,
} from '../support/listings.js';
import { clock } from '../support/test-server.js';
import { createUser, getJson } from '../support/users.js';

const getGrid = (user, listing) => getJson(user, `/listings/${listing.id}/spots`);

it('does not extend a hold that is requested again', async () => {
  const listing = await createLiveListing();
  const buyer = await createUser();
  await holdSpots(buyer, listing, [7]);

  clock.advanceMinutes(4);

  await holdSpots(buyer, listing, [7]).expect(200, {
    activeHolds: [{ number: 7, heldUntil: '2027-01-10T12:05:00.000Z' }],
  });
});

it.each([
  ['2027-01-10T12:04:59.999Z', 409],
  ['2027-01-10T12:05:00.000Z', 200],
])(
  'answers a second member at %s with %i for a spot held at 12:00',
  async (time, expectedStatus) => {
    const listing = await createLiveListing();
    await holdSpots(await createUser(), listing, [7]);

    clock.setTime(time);

    await holdSpots(await createUser(), listing, [7]).expect(expectedStatus);
  },
);

it('holds none of the named spots when one is taken', async () => {
  const listing = await createLiveListing();
  const buyer = await createUser();
  await holdSpots(await createUser(), listing, [2]);

  await holdSpots(buyer, listing, [1, 2, 3]).expect(409, SPOTS_TAKEN_ERROR);

  expect((await getGrid(buyer, listing)).activeHolds).toEqual([]);
});

it('frees a released spot for other members', async () => {
  const listing = await createLiveListing();
  const buyer = await createUser();
  await holdSpots(buyer, listing, [7]);

  await buyer.client.delete(`/listings/${listing.id}/holds/7`).expect(200, { activeHolds: [] });

  await holdSpots(await createUser(), listing, [7]).expect(200);
});

it("does not release another member's hold", async () => {
  const listing = await createLiveListing();
  const otherBuyer = await createUser();
  await holdSpots(await createUser(), listing, [7]);

  await otherBuyer.client.delete(`/listings/${listing.id}/holds/7`);

  expect((await getGrid(otherBuyer, listing)).heldNumbers).toEqual([7]);
});

it('releases all holds of the member and no others', async () => {
  const listing = await createLiveListing();
  const buyer = await createUser();
  await holdSpots(buyer, listing, [1, 2, 3]);
  await holdSpots(await createUser(), listing, [7]);

  await buyer.client.delete(`/listings/${listing.id}/holds`);

  expect(await getGrid(buyer, listing)).toMatchObject({ activeHolds: [], heldNumbers: [7] });
});

it('adds the requested number of random spots to existing holds', async () => {
  const listing = await createLiveListing();
  const buyer = await createUser();
  await holdSpots(buyer, listing, [1]);

  const { body } = await holdRandomSpots(buyer, listing, 3);

  expect(body.activeHolds).toHaveLength(4);
});

it('holds all that remain when a lucky dip asks for more', async () => {
  const listing = await createLiveListing();
  await holdSpots(await createUser(), listing, createRange(1, 8));

  const { body } = await holdRandomSpots(await createUser(), listing, 5);

  expect(body.activeHolds.map(hold => hold.number)).toEqual([9, 10]);
});

it('refuses a lucky dip when no spot is free', async () => {
  const listing = await createLiveListing();
  await holdSpots(await createUser(), listing, createRange(1, 10));

  await holdRandomSpots(await createUser(), listing, 1).expect(409, SPOTS_TAKEN_ERROR);
});

it("separates the viewer's spots from other members' in the grid", async () => {
  const listing = await createLiveListing();
  const viewer = await createUser({ balanceCents: 1_000 });
  const otherBuyer = await createUser({ balanceCents: 1_000 });
  await holdAndPurchaseSpots(viewer, listing, [1]);
  await holdAndPurchaseSpots(otherBuyer, listing, [2]);
  await holdSpots(viewer, listing, [3]);
  await holdSpots(otherBuyer, listing, [4]);

  expect(await getGrid(viewer, listing)).toEqual({
    listingState: 'live',
    soldNumbers: [1, 2],
    ownedNumbers: [1],
    activeHolds: [{ number: 3, heldUntil: '2027-01-10T12:05:00.000Z' }],
    heldNumbers: [4],
  });
});

it('shows an expired hold as free', async () => {
  const listing = await createLiveListing();
  await holdSpots(await createUser(), listing, [7]);

  clock.advanceMinutes(5);

  expect((await getGrid(listing.seller, listing)).heldNumbers).toEqual([]);
});

it.each([[[0]], [[11]], [[1, 1]], [[1.5]], [[]]])(
  'refuses the spot numbers %j',
  async spotNumbers => {
    await holdSpots(await createUser(), await createLiveListing(), spotNumbers).expect(400);
  },
);

it('refuses a hold by the seller', async () => {
  const listing = await createLiveListing();

  await holdSpots(listing.seller, listing, [1]).expect(403);
});

it('answers 404 to a member of the other currency', async () => {
  await holdSpots(await createUser({ country: 'CA' }), await createLiveListing(), [1]).expect(404);
});

it('answers 404 for a listing that is waiting for review', async () => {
  await holdSpots(await createUser(), await createPendingListing(), [1]).expect(404);
});

it('refuses a hold from endsAt, before the expiry job runs', async () => {
  const listing = await createLiveListing();

  clock.setTime(listing.endsAt);

  await holdSpots(await createUser(), listing, [1]).expect(409, {
    code: 'invalid_listing_state',
    message: 'This listing has ended.',
  });
});
