import { describe, expect, it } from 'vitest';
import {
  cancelAsReviewer,
  createDraftListing,
  createLiveListing,
  createPendingListing,
} from '../support/listings.js';
import { createRejectedListing, submitListing } from '../support/review.js';
import { clock } from '../support/test-server.js';
import { createReviewer, createUser, getJson } from '../support/users.js';

describe('the queue', () => {
  it('lists pending listings by the time of submission', async () => {
    const earlierDraft = await createDraftListing({ title: 'Second' });
    await createPendingListing({ title: 'First' });
    await createLiveListing();
    clock.advanceMinutes(1);
    await submitListing(earlierDraft).expect(200);

    const { items } = await getJson(await createReviewer(), '/review/queue');

    expect(items.map(item => item.title)).toEqual(['First', 'Second']);
  });

  it('includes both currencies', async () => {
    await createPendingListing({ seller: await createUser({ country: 'CA' }) });
    await createPendingListing({ seller: await createUser({ country: 'US' }) });

    const { items } = await getJson(await createReviewer(), '/review/queue');

    expect(items.map(item => item.currency)).toEqual(['CAD', 'USD']);
  });

  it('counts listings beyond the first page', async () => {
    const seller = await createUser();
    await Promise.all(Array.from({ length: 21 }, () => createPendingListing({ seller })));

    expect(await getJson(await createReviewer(), '/review/queue')).toMatchObject({
      totalCount: 21,
      nextPage: 2,
    });
  });

  it('marks a resubmitted listing', async () => {
    await submitListing(await createRejectedListing()).expect(200);

    const { items } = await getJson(await createReviewer(), '/review/queue');

    expect(items).toMatchObject([{ isResubmitted: true }]);
  });

  it("marks the reviewer's own listing as not theirs to decide", async () => {
    const { seller: reviewer } = await createPendingListing({ seller: await createReviewer() });

    expect((await getJson(reviewer, '/review/queue')).items).toMatchObject([{ canDecide: false }]);
  });
});

describe('the detail', () => {
  it('opens a listing in the other currency', async () => {
    const { id } = await createPendingListing({ seller: await createUser({ country: 'CA' }) });

    const review = await getJson(await createReviewer({ country: 'US' }), `/review/${id}`);

    expect(review).toMatchObject({ listing: { currency: 'CAD' }, canDecide: true });
  });

  it('includes the previous rejection', async () => {
    const listing = await createRejectedListing({ reason: 'Blurry photos.' });
    await submitListing(listing).expect(200);

    const review = await getJson(await createReviewer(), `/review/${listing.id}`);

    expect(review.listing.rejectReason).toBe('Blurry photos.');
  });

  it("includes the seller's history", async () => {
    const reviewer = await createReviewer();
    const { seller } = await createLiveListing();
    const listing = await createLiveListing({ seller });
    await cancelAsReviewer(reviewer, listing).expect(200);
    const { id } = await createPendingListing({ seller });

    expect((await getJson(reviewer, `/review/${id}`)).sellerHistory).toEqual({
      approvedListingCount: 2,
      staffCancellationCount: 1,
      completedSaleCount: 0,
      unshippedOrderCount: 0,
      isSuspended: false,
    });
  });

  it("skips the reviewer's own listing when it names the next one", async () => {
    const reviewer = await createReviewer();
    const { id } = await createPendingListing();
    await createPendingListing({ seller: reviewer });
    const expectedListing = await createPendingListing();

    expect((await getJson(reviewer, `/review/${id}`)).nextListingId).toBe(expectedListing.id);
  });

  it('names no next listing for the last one', async () => {
    const { id } = await createPendingListing();

    expect((await getJson(await createReviewer(), `/review/${id}`)).nextListingId).toBeNull();
  });
});
