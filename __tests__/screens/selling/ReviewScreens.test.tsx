import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildListing, buildUser } from '../../support/fixtures';
import {
  getGuardedButton,
  pressGuardedButton,
  waitForRequestBody,
} from '../../support/listingForm';
import { createErrorResponse, mockRoute } from '../../support/mockApi';
import { fillField, getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';
import {
  buildListingReview,
  buildPendingListing,
  buildReviewQueue,
} from '../../support/sellingFixtures';

const APPROVE_ROUTE = 'POST /review/listing-1/approve';
const REVIEWER = buildUser({ isReviewer: true });
const LIVE_REVIEW = {
  listing: buildListing({ featured: true }),
  canDecide: false,
  canModerate: true,
};

function renderQueue(queue) {
  mockRoute('GET /review/queue', queue);
  return renderApp('ReviewQueue', undefined, { user: REVIEWER });
}

function renderDetail(overrides = {}) {
  mockRoute('GET /review/listing-1', buildListingReview(overrides));
  mockRoute(APPROVE_ROUTE, buildListing());
  return renderApp('ReviewDetail', { listingId: 'listing-1' }, { user: REVIEWER });
}

async function setFeaturedSwitch(value: boolean) {
  fireEvent(await screen.findByLabelText('Feature on Home'), 'valueChange', value);
}

describe('Review Queue', () => {
  it('shows the count and each waiting time', async () => {
    await renderQueue(buildReviewQueue([{ submittedAt: '2027-01-09T14:30:00.000Z' }], 23));

    expect(await screen.findByText('23 listings')).toBeOnTheScreen();
    expect(screen.getByText('Waiting 1d 2h')).toBeOnTheScreen();
  });

  it('opens a listing', async () => {
    await renderQueue(buildReviewQueue([{ id: 'listing-7' }]));

    await pressControl(/Rookie card/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'ReviewDetail',
      params: { listingId: 'listing-7' },
    });
  });

  it('says when nothing is waiting', async () => {
    await renderQueue(buildReviewQueue([]));

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });
});

describe('Review Detail', () => {
  it('shows the previous rejection', async () => {
    await renderDetail({ listing: buildPendingListing({ rejectReason: 'Blurry photos.' }) });

    expect(await screen.findByText('Blurry photos.')).toBeOnTheScreen();
  });

  it('opens a photo in the viewer', async () => {
    await renderDetail();

    await pressControl(/^Photo 1 of 1/);

    expect(getCurrentRoute().name).toBe('PhotoViewer');
  });

  it('approves the revision that was shown, with the featured choice', async () => {
    await renderDetail({ listing: buildPendingListing({ revision: 3 }) });
    await setFeaturedSwitch(true);

    await pressGuardedButton('Approve');

    expect(await waitForRequestBody(APPROVE_ROUTE)).toEqual({ revision: 3, featured: true });
  });

  it('rejects with a preset reason', async () => {
    await renderDetail();
    await pressControl('Reject');

    await pressControl('Not allowed', 'radio');
    await pressControl('Reject listing');

    expect(await waitForRequestBody('POST /review/listing-1/reject')).toEqual({
      revision: 1,
      reason: "This item can't be sold on Spotlot.",
    });
  });

  it('opens the next listing after a decision', async () => {
    await renderDetail({ nextListingId: 'listing-2' });

    await pressGuardedButton('Approve');

    await waitFor(() => expect(getCurrentRoute().params).toEqual({ listingId: 'listing-2' }));
  });

  it('guards Approve against a double tap on the previous listing', async () => {
    await renderDetail();

    await screen.findByText('Rookie card');

    expect(getGuardedButton()).toHaveAccessibleName('Approve');
  });

  it('returns to the queue after the last decision', async () => {
    await renderDetail();

    await pressGuardedButton('Approve');

    await waitFor(() => expect(getCurrentRoute().name).toBe('ReviewQueue'));
  });

  it('explains that another reviewer approved the listing first', async () => {
    const message = 'This listing is already live.';
    await renderDetail();
    mockRoute(APPROVE_ROUTE, createErrorResponse(409, 'invalid_listing_state', message));

    await pressGuardedButton('Approve');

    await waitFor(() => expect(getCurrentRoute().name).toBe('ReviewQueue'));
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('withholds Approve until a newer revision has been read', async () => {
    await renderDetail();
    await screen.findByText('Rookie card');
    mockRoute(APPROVE_ROUTE, createErrorResponse(409, 'stale_revision', 'This listing changed.'));
    mockRoute(
      'GET /review/listing-1',
      buildListingReview({ listing: buildPendingListing({ revision: 2 }) }),
    );

    await pressGuardedButton('Approve');

    expect(await screen.findByText(/edited this listing after you opened it/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });

  it("offers no decision on the reviewer's own listing", async () => {
    await renderDetail({ listing: buildPendingListing({ isSeller: true }), canDecide: false });

    expect(await screen.findByText(/Another reviewer must decide/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });

  it("asks for no decision on the reviewer's own live listing", async () => {
    await renderDetail({ listing: buildListing({ isSeller: true }), canDecide: false });

    await screen.findByText('Rookie card');

    expect(screen.queryByText(/Another reviewer must decide/)).toBeNull();
  });

  it('unfeatures a live listing', async () => {
    await renderDetail(LIVE_REVIEW);

    await setFeaturedSwitch(false);

    expect(await waitForRequestBody('PUT /review/listing-1/featured')).toEqual({ featured: false });
  });

  it('cancels a live listing with a reason', async () => {
    await renderDetail(LIVE_REVIEW);
    await pressControl('Cancel listing');

    await fillField('Reason', 'Reprint.');
    await pressControl('Cancel and refund');

    expect(await waitForRequestBody('POST /listings/listing-1/cancel')).toEqual({
      reason: 'Reprint.',
    });
  });
});
