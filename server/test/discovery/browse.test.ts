import { expect, it } from 'vitest';
import { insertBulkListings } from '../support/bulk-listings.js';
import {
  browseListings,
  browseTitles,
  createLiveListings,
  createNumberedListings,
} from '../support/discovery.js';
import {
  createFilledListing,
  createLiveListing,
  createPendingListing,
  sellSpots,
} from '../support/listings.js';
import { clock, db } from '../support/test-server.js';
import { createUser } from '../support/users.js';

it('sorts by the closest endsAt by default', async () => {
  const user = await createLiveListings([
    { title: 'Week', durationDays: 7 },
    { title: 'Day', durationDays: 1 },
  ]);

  expect(await browseTitles(user)).toEqual(['Day', 'Week']);
});

it('sorts by the newest liveAt', async () => {
  await createLiveListing({ title: 'Older' });
  clock.advanceMinutes(1);
  const { seller } = await createLiveListing({ title: 'Newer' });

  expect(await browseTitles(seller, { sort: 'newest' })).toEqual(['Newer', 'Older']);
});

it('sorts by the sold ratio, not the sold count', async () => {
  await sellSpots(await createLiveListing({ title: '5 of 10', spotCount: 10 }), 1, 5);
  await sellSpots(await createLiveListing({ title: '9 of 50', spotCount: 50 }), 1, 9);

  expect(await browseTitles(await createUser(), { sort: 'fullest' })).toEqual([
    '5 of 10',
    '9 of 50',
  ]);
});

it('sorts by the lowest spot price, not the total price', async () => {
  const user = await createLiveListings([
    { title: '5.00 a spot', totalPriceCents: 5_000, spotCount: 10 },
    { title: '1.00 a spot', totalPriceCents: 10_000, spotCount: 100 },
  ]);

  expect(await browseTitles(user, { sort: 'price' })).toEqual(['1.00 a spot', '5.00 a spot']);
});

it('filters by category', async () => {
  const user = await createLiveListings([
    { title: 'Card', category: 'sports_cards' },
    { title: 'Headphones', category: 'electronics' },
  ]);

  expect(await browseTitles(user, { category: 'electronics' })).toEqual(['Headphones']);
});

it('names the next page when a listing is left over', async () => {
  const user = await createNumberedListings(21);

  expect((await browseListings(user)).nextPage).toBe(2);
});

it('continues on page 2 with the listing that page 1 left out', async () => {
  const user = await createNumberedListings(21);

  expect(await browseListings(user, { page: 2 })).toMatchObject({
    items: [{ title: 'Card 21' }],
    nextPage: null,
  });
});

it('counts the listings of every page', async () => {
  const user = await createNumberedListings(21);

  expect((await browseListings(user)).matchCount).toEqual({ value: 21, isCapped: false });
});

it('stops counting at 500', async () => {
  const user = await createUser();
  const now = clock.getCurrentTime();
  await insertBulkListings(db.$client, { sellerId: user.id, listingCount: 700, now });

  expect((await browseListings(user)).matchCount).toEqual({ value: 500, isCapped: true });
});

it('hides listings that are not live', async () => {
  await createPendingListing();
  const { seller } = await createFilledListing();

  expect(await browseTitles(seller)).toEqual([]);
});

it('hides listings in the other currency', async () => {
  await createLiveListing();

  expect(await browseTitles(await createUser({ country: 'CA' }))).toEqual([]);
});

it.each([
  ['2027-01-17T11:59:59.999Z', ['Rookie card']],
  ['2027-01-17T12:00:00.000Z', []],
])('at %s lists %j for a listing that ends at noon', async (time, expectedTitles) => {
  const { seller } = await createLiveListing();

  clock.setTime(time);

  expect(await browseTitles(seller)).toEqual(expectedTitles);
});

it.each([
  [{ sort: 'oldest' }, { sort: 'Choose a sort order.' }],
  [{ category: 'boats' }, { category: 'Choose a category.' }],
  [{ page: 501 }, { page: 'The page must be from 1 to 500.' }],
  [{ q: 'a'.repeat(101) }, { q: 'Use at most 100 characters.' }],
  [{ q: 'a\0b' }, { q: 'Remove the unreadable characters.' }],
])('refuses the query %j', async (query, expectedFieldErrors) => {
  const user = await createUser();

  const { body } = await user.client.get('/listings').query(query).expect(400);

  expect(body.fieldErrors).toEqual(expectedFieldErrors);
});
