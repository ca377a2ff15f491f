import { describe, expect, it } from 'vitest';
import {
  cancelAsReviewer,
  createFailingDraw,
  createFilledListing,
  createLiveListing,
  holdAndPurchaseSpots,
  holdSpots,
} from '../support/listings.js';
import { expectBalancedLedger } from '../support/races.js';
import { clock } from '../support/test-server.js';
import { createReviewer, createUser, getBalanceCents, getJson } from '../support/users.js';

describe('by the seller', () => {
  const cancelAsSeller = (user, listing) => user.client.post(`/listings/${listing.id}/cancel`);

  it('cancels a live listing with no sold spot', async () => {
    const listing = await createLiveListing();

    const { body } = await cancelAsSeller(listing.seller, listing);

    expect(body.state).toBe('cancelled');
  });

  it('is refused once a spot is sold', async () => {
    const listing = await createLiveListing();
    await holdAndPurchaseSpots(await createUser({ balanceCents: 1_000 }), listing, [1]);

    await cancelAsSeller(listing.seller, listing).expect(409);
  });

  it('is refused for another member', async () => {
    await cancelAsSeller(await createUser(), await createLiveListing()).expect(403);
  });
});

describe('by a reviewer', () => {
  it('refunds every buyer', async () => {
    const listing = await createLiveListing();
    const buyer = await createUser({ balanceCents: 1_000 });
    await holdAndPurchaseSpots(buyer, listing, [1]);

    await cancelAsReviewer(await createReviewer(), listing);

    expect(await getBalanceCents(buyer)).toBe(1_000);
    await expectBalancedLedger();
  });

  it('shows the reason to every member', async () => {
    const listing = await createLiveListing();

    await cancelAsReviewer(await createReviewer(), listing);

    expect((await getJson(await createUser(), `/listings/${listing.id}`)).cancelReason).toBe(
      'Counterfeit item',
    );
  });

  it('requires a reason', async () => {
    const listing = await createLiveListing();
    const reviewer = await createReviewer();

    await reviewer.client.post(`/listings/${listing.id}/cancel`).expect(400);
  });

  it('reaches a listing in the other currency', async () => {
    await cancelAsReviewer(
      await createReviewer({ country: 'CA' }),
      await createLiveListing(),
    ).expect(200);
  });

  it("follows the seller's rule on their own listing", async () => {
    const listing = await createLiveListing({ seller: await createReviewer() });
    await holdAndPurchaseSpots(await createUser({ balanceCents: 1_000 }), listing, [1]);

    await cancelAsReviewer(listing.seller, listing).expect(409);
  });

  it('is refused for a listing on which they bought a spot', async () => {
    const listing = await createLiveListing();
    const reviewer = await createReviewer({ balanceCents: 1_000 });
    await holdAndPurchaseSpots(reviewer, listing, [1]);

    const { body } = await cancelAsReviewer(reviewer, listing).expect(403);

    expect(body.code).toBe('conflict_of_interest');
  });

  it('is accepted for a listing on which they have only an unpaid hold', async () => {
    const listing = await createLiveListing();
    const reviewer = await createReviewer();
    await holdSpots(reviewer, listing, [1]).expect(200);

    await cancelAsReviewer(reviewer, listing).expect(200);
  });

  it('is refused for a filled listing whose draw has not failed', async () => {
    await cancelAsReviewer(await createReviewer(), await createFilledListing()).expect(409);
  });

  it.each([
    ['2027-01-11T11:59:59Z', 409],
    ['2027-01-11T12:00:00Z', 200],
  ])(
    'answers at %s with %i for a draw failing since January 10 at noon',
    async (time, expectedStatus) => {
      const listing = await createFailingDraw();

      clock.setTime(time);

      await cancelAsReviewer(await createReviewer(), listing).expect(expectedStatus);
    },
  );
});
