import { runDueDraws } from '../../src/features/draws/run-draws.js';
import { buildListingInput, photo } from './inputs.js';
import { dependencies, randomSource } from './test-server.js';
import { createReviewer, createUser, getJson } from './users.js';

export const SPOTS_TAKEN_ERROR = { code: 'spots_taken', message: 'Some spots were taken' };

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

/** `loser` owns spots 1 to 6 and `winner` spots 7 to 10. Spot 7 is drawn. */
export async function drawBetweenTwoBuyers() {
  const listing = await createLiveListing();
  const loser = await createUser({ balanceCents: 3_000 });
  const winner = await createUser({ balanceCents: 2_000 });
  await holdAndPurchaseSpots(loser, listing, createRange(1, 6));
  await holdAndPurchaseSpots(winner, listing, createRange(7, 10));
  randomSource.nextValue = 7;
  await runDueDraws(dependencies);
  return { listing, winner, loser };
}

/** The random source has recovered by the time this returns. */
export async function createFailingDraw(overrides = {}) {
  randomSource.isFailing = true;
  const listing = await createDrawnListing(overrides);
  randomSource.isFailing = false;
  return listing;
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

export function holdRandomSpots(buyer, listing, randomSpotCount: number) {
  return buyer.client.post(`/listings/${listing.id}/holds`).send({ randomSpotCount });
}

export async function createBuyerWithHolds(listing, spotNumbers: number[], balanceCents = 2_000) {
  const buyer = await createUser({ balanceCents });
  await holdSpots(buyer, listing, spotNumbers).expect(200);
  return buyer;
}

export function cancelAsReviewer(reviewer, listing, reason = 'Counterfeit item') {
  return reviewer.client.post(`/listings/${listing.id}/cancel`).send({ reason });
}

export async function sellSpots(listing, firstSpot: number, lastSpot: number) {
  const buyer = await createUser({ balanceCents: listing.totalPriceCents });
  await holdAndPurchaseSpots(buyer, listing, createRange(firstSpot, lastSpot));
}
