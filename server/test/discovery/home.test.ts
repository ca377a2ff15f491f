import { expect, it } from 'vitest';
import { createLiveListings, createNumberedListings, getTitles } from '../support/discovery.js';
import { createLiveListing, sellSpots } from '../support/listings.js';
import { clock } from '../support/test-server.js';
import { createUser, getJson } from '../support/users.js';

const EMPTY_FEED = { featured: [], endingSoon: [], justListed: [], almostFull: [] };

async function getHomeFeed(userOverrides = {}) {
  return getJson(await createUser(userOverrides), '/home');
}

it('is empty without live listings', async () => {
  expect(await getHomeFeed()).toEqual(EMPTY_FEED);
});

it('features only the listings that a reviewer featured', async () => {
  await createLiveListings([{ title: 'Plain' }, { title: 'Featured', featured: true }]);

  expect(getTitles((await getHomeFeed()).featured)).toEqual(['Featured']);
});

it('orders endingSoon by the closest endsAt', async () => {
  await createLiveListings([
    { title: 'Week', durationDays: 7 },
    { title: 'Day', durationDays: 1 },
  ]);

  expect(getTitles((await getHomeFeed()).endingSoon)).toEqual(['Day', 'Week']);
});

it('orders justListed by the newest liveAt', async () => {
  await createLiveListing({ title: 'Older' });
  clock.advanceMinutes(1);
  await createLiveListing({ title: 'Newer' });

  expect(getTitles((await getHomeFeed()).justListed)).toEqual(['Newer', 'Older']);
});

it('lists almostFull from 75% sold, fullest first', async () => {
  for (const soldCount of [90, 74, 75]) {
    const listing = await createLiveListing({
      title: `${soldCount}%`,
      totalPriceCents: 10_000,
      spotCount: 100,
    });
    await sellSpots(listing, 1, soldCount);
  }

  expect(getTitles((await getHomeFeed()).almostFull)).toEqual(['90%', '75%']);
});

it('limits a section to 10 listings', async () => {
  await createNumberedListings(11);

  expect((await getHomeFeed()).endingSoon).toHaveLength(10);
});

it('hides listings in the other currency', async () => {
  await sellSpots(await createLiveListing({ featured: true }), 1, 8);

  expect(await getHomeFeed({ country: 'CA' })).toEqual(EMPTY_FEED);
});

it('hides a listing from endsAt, before the expiry job has run', async () => {
  await sellSpots(await createLiveListing({ featured: true }), 1, 8);

  clock.advanceDays(7);

  expect(await getHomeFeed()).toEqual(EMPTY_FEED);
});
