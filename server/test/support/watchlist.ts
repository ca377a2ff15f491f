import { createUser } from './users.js';

export function watchListing(user, listing) {
  return user.client.put(`/listings/${listing.id}/watch`);
}

export function unwatchListing(user, listing) {
  return user.client.delete(`/listings/${listing.id}/watch`);
}

/** Returns a new user who watches `listing`. */
export async function createWatcher(listing) {
  const user = await createUser();
  await watchListing(user, listing).expect(204);
  return user;
}
