import { expect, it } from 'vitest';
import { getTitles } from '../support/discovery.js';
import {
  createFilledListing,
  createLiveListing,
  createPendingListing,
  sellSpots,
} from '../support/listings.js';
import { createUser, getJson } from '../support/users.js';
import { createWatcher, unwatchListing, watchListing } from '../support/watchlist.js';

async function listWatchedListings(user) {
  return (await getJson(user, '/me/watchlist')).items;
}

it('lists the most recently watched listing first', async () => {
  const olderListing = await createLiveListing({ title: 'Watched second' });
  const user = await createWatcher(await createLiveListing({ title: 'Watched first' }));

  await watchListing(user, olderListing).expect(204);

  expect(getTitles(await listWatchedListings(user))).toEqual(['Watched second', 'Watched first']);
});

it('keeps one entry for a listing watched twice', async () => {
  const listing = await createLiveListing();
  const user = await createWatcher(listing);

  await watchListing(user, listing).expect(204);

  expect(await listWatchedListings(user)).toHaveLength(1);
});

it('reports the watch status of each member', async () => {
  const listing = await createLiveListing();
  const user = await createWatcher(listing);

  expect(await getJson(user, `/listings/${listing.id}/watch`)).toEqual({ isWatched: true });
  expect(await getJson(listing.seller, `/listings/${listing.id}/watch`)).toEqual({
    isWatched: false,
  });
});

it("removes a listing from that member's watchlist only", async () => {
  const listing = await createLiveListing();
  const user = await createWatcher(listing);
  const otherUser = await createWatcher(listing);

  await unwatchListing(user, listing).expect(204);

  expect(await listWatchedListings(user)).toEqual([]);
  expect(await listWatchedListings(otherUser)).toHaveLength(1);
});

it('keeps a listing that is no longer live', async () => {
  const listing = await createLiveListing();
  const user = await createWatcher(listing);

  await sellSpots(listing, 1, 10);

  expect(await listWatchedListings(user)).toMatchObject([{ state: 'filled' }]);
});

it('refuses to watch a listing that is no longer live', async () => {
  const { body } = await watchListing(await createUser(), await createFilledListing()).expect(409);

  expect(body.message).toBe('Only live listings can be watched.');
});

it('does not find a listing that never went live', async () => {
  const response = await watchListing(await createUser(), await createPendingListing());

  expect(response.status).toBe(404);
});

it('does not find a listing in the other currency', async () => {
  const response = await watchListing(
    await createUser({ country: 'CA' }),
    await createLiveListing(),
  );

  expect(response.status).toBe(404);
});
