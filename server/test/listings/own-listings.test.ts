import { expect, it } from 'vitest';
import {
  createDraftListing,
  createDrawnListing,
  createLiveListing,
  createPendingListing,
  holdAndPurchaseSpots,
} from '../support/listings.js';
import { createRejectedListing } from '../support/review.js';
import { createUser, getJson } from '../support/users.js';

async function listOwnListings(seller, query = '') {
  return (await getJson(seller, `/me/listings${query}`)).items;
}

it("lists only the seller's listings, newest first", async () => {
  const { seller } = await createLiveListing({ title: 'First' });
  await createDraftListing({ seller, title: 'Second' });
  await createLiveListing({ title: "Another seller's" });

  expect(await listOwnListings(seller)).toMatchObject([{ title: 'Second' }, { title: 'First' }]);
});

it('filters by state', async () => {
  const { seller } = await createDraftListing();
  await createPendingListing({ seller });

  expect(await listOwnListings(seller, '?state=pending')).toMatchObject([{ state: 'pending' }]);
});

it("counts the seller's listings by state", async () => {
  const { seller } = await createDraftListing();
  await createDraftListing({ seller });
  await createLiveListing({ seller });
  await createLiveListing();

  expect((await getJson(seller, '/me/listings/totals')).totals).toEqual([
    { state: 'draft', listingCount: 2 },
    { state: 'live', listingCount: 1 },
  ]);
});

it('gives the reason of a rejection', async () => {
  const { seller } = await createRejectedListing({ reason: 'Blurry photos.' });

  expect(await listOwnListings(seller)).toMatchObject([
    { rejectReason: 'Blurry photos.', canEdit: true },
  ]);
});

it('offers cancelling only until a spot is sold', async () => {
  const listing = await createLiveListing();
  await createLiveListing({ seller: listing.seller });

  await holdAndPurchaseSpots(await createUser({ balanceCents: 1_000 }), listing, [1]);

  expect(await listOwnListings(listing.seller)).toMatchObject([
    { canCancel: true },
    { canCancel: false },
  ]);
});

it('links a drawn listing to its order', async () => {
  const { seller, orderId } = await createDrawnListing();

  expect(await listOwnListings(seller)).toMatchObject([{ state: 'drawn', orderId }]);
});
