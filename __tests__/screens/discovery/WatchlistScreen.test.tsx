import { screen } from '@testing-library/react-native';
import { buildListing, buildPage, buildUser } from '../../support/fixtures';
import { mockRoute, SERVER_ERROR } from '../../support/mockApi';
import { getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';

function renderWatchlist(listings, options = {}) {
  mockRoute('GET /me/watchlist', buildPage(listings));
  return renderApp('Watchlist', undefined, options);
}

it('opens Browse from the empty state', async () => {
  await renderWatchlist([]);

  await pressControl('Browse listings');

  expect(getCurrentRoute().name).toBe('Browse');
});

it('shows how a closed listing ended', async () => {
  await renderWatchlist([buildListing({ state: 'ended_unfilled' })]);

  expect(await screen.findByText("Didn't fill")).toBeOnTheScreen();
});

it('offers no remaining spots on a closed listing', async () => {
  await renderWatchlist([buildListing({ state: 'ended_unfilled' })]);
  await screen.findByText('62/100 sold');

  expect(screen.queryByText('38 left')).toBeNull();
});

it('removes a listing', async () => {
  mockRoute('DELETE /listings/listing-1/watch', () =>
    mockRoute('GET /me/watchlist', buildPage([])),
  );
  await renderWatchlist([buildListing()]);

  await pressControl('Remove from watchlist: Rookie card');

  expect(await screen.findByText('Nothing watched yet')).toBeOnTheScreen();
});

it('says that notifications are off during self-exclusion', async () => {
  const user = buildUser({ selfExcludedUntil: '2027-01-11T17:00:00.000Z' });

  await renderWatchlist([buildListing()], { user });

  expect(
    await screen.findByText("Watchlist notifications are off while you're taking a break."),
  ).toBeOnTheScreen();
});

it('leaves a listing unwatched and says why when watching fails', async () => {
  mockRoute('GET /listings/listing-1', buildListing());
  mockRoute('GET /listings/listing-1/watch', { isWatched: false });
  mockRoute('PUT /listings/listing-1/watch', SERVER_ERROR);
  await renderApp('ListingDetail', { listingId: 'listing-1' });

  await pressControl('Add to watchlist');

  await screen.findByText('Something went wrong on our side.');
  expect(screen.getByRole('button', { name: 'Add to watchlist' })).toBeOnTheScreen();
});
