import { createLiveListing, createRange } from './listings.js';
import { createReviewer, createUser } from './users.js';

/** Approves one listing per entry of `overridesList`, in order, and returns their seller. */
export async function createLiveListings(overridesList: object[]) {
  const seller = await createUser();
  const reviewer = await createReviewer();
  for (const overrides of overridesList) {
    await createLiveListing({ seller, reviewer, ...overrides });
  }
  return seller;
}

/** Titles are "Card 1" to "Card `count`". */
export function createNumberedListings(count: number) {
  return createLiveListings(createRange(1, count).map(number => ({ title: `Card ${number}` })));
}

export async function browseListings(user, query = {}) {
  return (await user.client.get('/listings').query(query).expect(200)).body;
}

export async function browseTitles(user, query = {}) {
  return getTitles((await browseListings(user, query)).items);
}

export function getTitles(listings) {
  return listings.map(listing => listing.title);
}
