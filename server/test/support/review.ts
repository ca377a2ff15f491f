import { createPendingListing } from './listings.js';
import { createReviewer } from './users.js';

export function submitListing({ id, seller }) {
  return seller.client.post(`/listings/${id}/submit`);
}

export function withdrawListing({ id, seller }) {
  return seller.client.post(`/listings/${id}/withdraw`);
}

export function approveListing(reviewer, { id, revision }, options = {}) {
  return reviewer.client.post(`/review/${id}/approve`).send({ revision, ...options });
}

export function rejectListing(reviewer, { id, revision }, reason = 'Blurry photos.') {
  return reviewer.client.post(`/review/${id}/reject`).send({ revision, reason });
}

export async function createRejectedListing({ reason, ...overrides } = {}) {
  const listing = await createPendingListing(overrides);
  const { body } = await rejectListing(await createReviewer(), listing, reason).expect(200);
  return { ...body, seller: listing.seller };
}
