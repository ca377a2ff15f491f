import { expect, it } from 'vitest';
import { createLiveListing, createPendingListing } from '../support/listings.js';
import { db } from '../support/test-server.js';
import { createReviewer, getJson } from '../support/users.js';

function setFeatured(reviewer, listing, featured: boolean) {
  return reviewer.client.put(`/review/${listing.id}/featured`).send({ featured });
}

it("adds a featured listing to Home's carousel", async () => {
  const listing = await createLiveListing();

  await setFeatured(await createReviewer(), listing, true).expect(200);

  expect((await getJson(listing.seller, '/home')).featured).toMatchObject([{ id: listing.id }]);
});

it("removes an unfeatured listing from Home's carousel", async () => {
  const listing = await createLiveListing({ featured: true });

  await setFeatured(await createReviewer(), listing, false).expect(200);

  expect((await getJson(listing.seller, '/home')).featured).toEqual([]);
});

it('records each change, but no repeat, in the audit log', async () => {
  const listing = await createLiveListing();
  const reviewer = await createReviewer();

  for (const featured of [true, true, false]) {
    await setFeatured(reviewer, listing, featured).expect(200);
  }

  const { rows } = await db.$client.query(
    'select type from staff_actions where actor_id = $1 order by sequence',
    [reviewer.id],
  );
  expect(rows).toEqual([{ type: 'listing_featured' }, { type: 'listing_unfeatured' }]);
});

it('refuses to feature a listing that is not live', async () => {
  const { status } = await setFeatured(await createReviewer(), await createPendingListing(), true);

  expect(status).toBe(409);
});

it("refuses to feature the reviewer's own listing", async () => {
  const listing = await createLiveListing({ seller: await createReviewer() });

  const { status } = await setFeatured(listing.seller, listing, true);

  expect(status).toBe(403);
});
