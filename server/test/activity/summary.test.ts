import { describe, expect, it } from 'vitest';
import {
  buyItNow,
  createDrawnListing,
  createLiveListing,
  createPendingListing,
  createRange,
  holdAndPurchaseSpots,
} from '../support/listings.js';
import { runDueDraws } from '../../src/features/draws/run-draws.js';
import { insertNotifications } from '../support/notifications.js';
import { clock, dependencies } from '../support/test-server.js';
import { createReviewer, createUser, getJson } from '../support/users.js';

const getSummary = user => getJson(user, '/me/activity');
const markResultSeen = (user, listing) =>
  user.client.post(`/me/entries/${listing.id}/seen`).expect(204);

it('is empty for a new member', async () => {
  expect(await getSummary(await createUser())).toEqual({
    unreadNotificationCount: 0,
    latestNotificationId: null,
    actionableOrderCount: 0,
    rejectedListingCount: 0,
    unseenResultListingIds: [],
  });
});

it.each([
  [3, 3],
  [101, 100],
])('counts %i unread notifications as %i', async (notificationCount, expectedCount) => {
  const user = await createUser();
  await insertNotifications(user, notificationCount);

  expect((await getSummary(user)).unreadNotificationCount).toBe(expectedCount);
});

it('names the latest notification, also once it is read', async () => {
  const user = await createUser();
  await insertNotifications(user, 2);
  await user.client.post('/notifications/read').expect(204);

  const { items } = await getJson(user, '/notifications');

  expect((await getSummary(user)).latestNotificationId).toBe(items[0].id);
});

it("counts the seller's rejected listings only", async () => {
  const { id, revision, seller } = await createPendingListing();
  await createPendingListing({ seller });
  const reviewer = await createReviewer();

  await reviewer.client
    .post(`/review/${id}/reject`)
    .send({ revision, reason: 'Blurry' })
    .expect(200);

  expect((await getSummary(seller)).rejectedListingCount).toBe(1);
});

it("counts an order that needs the buyer's address", async () => {
  const buyer = await createUser({ balanceCents: 6_000 });

  await buyItNow(buyer, await createLiveListing()).expect(200);

  expect((await getSummary(buyer)).actionableOrderCount).toBe(1);
});

describe('unseen results', () => {
  it('put a win before a later loss', async () => {
    const buyer = await createUser({ balanceCents: 5_500 });
    const wonListing = await createDrawnListing({ buyer });
    clock.advanceMinutes(1);
    const lostListing = await createLiveListing();
    await holdAndPurchaseSpots(
      await createUser({ balanceCents: 4_500 }),
      lostListing,
      createRange(1, 9),
    );
    await holdAndPurchaseSpots(buyer, lostListing, [10]);

    await runDueDraws(dependencies);

    expect((await getSummary(buyer)).unseenResultListingIds).toEqual([
      wonListing.id,
      lostListing.id,
    ]);
  });

  it('leave out a result that the member has seen', async () => {
    const listing = await createDrawnListing();

    await markResultSeen(listing.buyer, listing);

    expect((await getSummary(listing.buyer)).unseenResultListingIds).toEqual([]);
  });

  it('keep a result that only another member has seen', async () => {
    const listing = await createDrawnListing();

    await markResultSeen(listing.seller, listing);

    expect((await getSummary(listing.buyer)).unseenResultListingIds).toEqual([listing.id]);
  });
});
