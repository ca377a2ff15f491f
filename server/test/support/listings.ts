import sharp from 'sharp';
import { runDueDraws } from '../../src/features/draws/run-draws.js';
import { dependencies } from './test-server.js';
import { createReviewer, createUser, getJson } from './users.js';

export const photo = await sharp({
  create: { width: 8, height: 8, channels: 3, background: 'teal' },
})
  .jpeg()
  .toBuffer();

export function createRange(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export async function uploadPhoto(user) {
  const { body } = await user.client
    .post('/media')
    .attach('photos', photo, 'photo.jpg')
    .expect(200);
  return body.urls[0];
}

/** Ten spots of 5.00 for 7 days, with a Buy It Now price of 60.00. */
export function buildListingInput(overrides = {}) {
  return {
    title: 'Rookie card',
    category: 'sports_cards',
    condition: 'Graded',
    description: 'Sharp corners.',
    photoUrls: [],
    totalPriceCents: 5_000,
    spotCount: 10,
    binPriceCents: (overrides.totalPriceCents ?? 5_000) + 1_000,
    durationDays: 7,
    shippingRegion: 'domestic',
    ...overrides,
  };
}

// In each listing returned below, `seller` is a user from `createUser`.

export async function createDraftListing({ seller, ...overrides } = {}) {
  seller ??= await createUser();
  const input = buildListingInput({ photoUrls: [await uploadPhoto(seller)], ...overrides });
  const { body } = await seller.client.post('/listings').send(input).expect(200);
  return { ...body, seller };
}

export async function createPendingListing(overrides = {}) {
  const { id, seller } = await createDraftListing(overrides);
  const { body } = await seller.client.post(`/listings/${id}/submit`).expect(200);
  return { ...body, seller };
}

export async function createLiveListing({ reviewer, featured, ...overrides } = {}) {
  const { id, revision, seller } = await createPendingListing(overrides);
  reviewer ??= await createReviewer();
  const { body } = await reviewer.client
    .post(`/review/${id}/approve`)
    .send({ revision, featured })
    .expect(200);
  return { ...body, seller };
}

/** `buyer` owns every spot. */
export async function createFilledListing({ buyer, ...overrides } = {}) {
  const listing = await createLiveListing(overrides);
  buyer ??= await createUser({
    balanceCents: listing.spotPriceCents * listing.spotCount,
    country: listing.seller.country,
  });
  await holdAndPurchaseSpots(buyer, listing, createRange(1, listing.spotCount));
  return { ...(await reloadListing(listing)), buyer };
}

/** `buyer` is the winner, and `orderId` their order. */
export async function createDrawnListing(overrides = {}) {
  const listing = await createFilledListing(overrides);
  await runDueDraws(dependencies);
  return reloadListing(listing);
}

export async function reloadListing(listing) {
  return {
    ...listing,
    ...(await getJson(listing.seller, `/listings/${listing.id}`)),
    seller: listing.seller,
  };
}

export function holdSpots(buyer, listing, spotNumbers: number[]) {
  return buyer.client.post(`/listings/${listing.id}/holds`).send({ spotNumbers });
}

export function purchaseSpots(buyer, listing, spotNumbers: number[]) {
  return buyer.client.post(`/listings/${listing.id}/purchase`).send({ spotNumbers });
}

export async function holdAndPurchaseSpots(buyer, listing, spotNumbers: number[]) {
  await holdSpots(buyer, listing, spotNumbers).expect(200);
  return (await purchaseSpots(buyer, listing, spotNumbers).expect(200)).body;
}

export function buyItNow(buyer, listing) {
  return buyer.client.post(`/listings/${listing.id}/bin`);
}
