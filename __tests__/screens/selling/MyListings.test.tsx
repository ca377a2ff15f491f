import { act, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { buildListing, buildPage } from '../../support/fixtures';
import { createErrorResponse, getRequests, mockRoute } from '../../support/mockApi';
import { getCurrentRoute, pressControl, renderTab } from '../../support/renderApp';
import { buildDraft, buildPendingListing } from '../../support/sellingFixtures';

function renderMyListings(listings) {
  mockRoute('GET /me/listings', ({ query }) =>
    buildPage(listings.filter(listing => !query.state || listing.state === query.state)),
  );
  mockRoute('GET /me/listings/totals', {
    totals: listings.map(({ state }) => ({ state, listingCount: 1 })),
  });
  return renderTab('Activity', { section: 'listings' });
}

async function chooseOption(name: RegExp) {
  await pressControl('Options for Rookie card');
  await pressControl(name);
  await waitFor(() => expect(screen.queryByText('Listing options')).toBeNull());
  // iOS reports the end of a modal's dismissal from native code, which Jest does not run.
  const sheet = screen
    .UNSAFE_getAllByType(Modal)
    .find(modal => modal.props['aria-label'] === 'Listing options');
  act(() => sheet.props.onDismiss?.());
}

it('offers to list an item when there are no listings', async () => {
  await renderMyListings([]);

  await pressControl('List an item');

  expect(getCurrentRoute().name).toBe('CreateListing');
});

it('filters by a state whose chip shows its total', async () => {
  await renderMyListings([buildListing(), buildDraft({ id: 'listing-2', title: 'Signed puck' })]);

  await pressControl('Drafts · 1', 'radio');

  expect(await screen.findByText('Signed puck')).toBeOnTheScreen();
  expect(screen.queryByText('Rookie card')).toBeNull();
});

it('shows the reason of a rejection', async () => {
  await renderMyListings([buildDraft({ state: 'rejected', rejectReason: 'Blurry photos.' })]);

  expect(await screen.findByText('Blurry photos.')).toBeOnTheScreen();
});

it('shows the price that a Buy It Now buyer paid', async () => {
  await renderMyListings([buildListing({ state: 'sold_bin', binPriceCents: 56_000 })]);

  expect(await screen.findByText('$560.00 · Buy It Now')).toBeOnTheScreen();
});

it('stops the countdown of a live listing at its end time', async () => {
  await renderMyListings([buildListing({ endsAt: '2027-01-10T16:59:00.000Z' })]);

  expect(await screen.findByText('Closing')).toBeOnTheScreen();
});

it.each([
  ['Edit listing', 'edit', buildDraft()],
  ['Relist', 'duplicate', buildListing({ state: 'ended_unfilled' })],
])('opens the form from "%s" in %s mode', async (buttonName, expectedMode, listing) => {
  await renderMyListings([listing]);

  await pressControl(buttonName);

  expect(getCurrentRoute().params).toEqual({ listingId: 'listing-1', mode: expectedMode });
});

it.each([
  [
    'POST /listings/listing-1/submit',
    /^Submit for review/,
    'Submit listing',
    buildDraft({ state: 'rejected' }),
  ],
  [
    'POST /listings/listing-1/withdraw',
    /^Withdraw/,
    'Withdraw listing',
    buildPendingListing({ canWithdraw: true }),
  ],
  [
    'POST /listings/listing-1/cancel',
    /^Cancel listing/,
    'Cancel listing',
    buildListing({ canCancel: true }),
  ],
  ['DELETE /listings/listing-1', /^Delete/, 'Delete listing', buildDraft()],
])('sends %s after a confirmation', async (route, optionName, confirmLabel, listing) => {
  mockRoute(route, listing);
  await renderMyListings([listing]);

  await chooseOption(optionName);
  await pressControl(confirmLabel);

  await waitFor(() => expect(getRequests(route)).toHaveLength(1));
});

it('explains a refused cancellation', async () => {
  const message = "You can't cancel a listing once a spot is sold.";
  mockRoute('POST /listings/listing-1/cancel', createErrorResponse(409, 'spots_sold', message));
  await renderMyListings([buildListing({ canCancel: true })]);

  await chooseOption(/^Cancel listing/);
  await pressControl('Cancel listing');

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});
