import { screen } from '@testing-library/react-native';
import { buildSellerProfile, buildSellerRating } from '../../support/discoveryFixtures';
import { buildListing, buildPage } from '../../support/fixtures';
import { mockRoute } from '../../support/mockApi';
import { getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';

function renderSellerProfile(overrides = {}) {
  mockRoute('GET /sellers/seller-1', buildSellerProfile(overrides));
  mockRoute('GET /sellers/seller-1/listings', buildPage([buildListing()]));
  return renderApp('SellerProfile', { userId: 'seller-1' });
}

it('shows the average and distribution of ratings', async () => {
  await renderSellerProfile();

  expect(await screen.findByLabelText('4.9 out of 5 stars')).toBeOnTheScreen();
  expect(screen.getByLabelText('4 stars: 14 ratings')).toBeOnTheScreen();
});

it('shows the number of completed sales', async () => {
  await renderSellerProfile({ completedSaleCount: 1_250 });

  expect(await screen.findByText('1,250')).toBeOnTheScreen();
});

it('warns of orders cancelled for not shipping', async () => {
  await renderSellerProfile({ unshippedOrderCount: 2 });

  expect(await screen.findByText('2 orders cancelled for not shipping')).toBeOnTheScreen();
});

it('says that a new seller has no ratings', async () => {
  await renderSellerProfile({ ratingCount: 0, latestRating: null });

  expect(await screen.findByText('No ratings yet')).toBeOnTheScreen();
});

it('pages through the comments from "See all"', async () => {
  mockRoute('GET /sellers/seller-1/ratings', ({ query }) =>
    query.page === '1'
      ? buildPage([buildSellerRating()], 2)
      : buildPage([buildSellerRating({ id: '2', comment: 'Slow to ship.' })]),
  );
  await renderSellerProfile();

  await pressControl('See all: Ratings');
  await pressControl('Load more');

  expect(await screen.findByText('Slow to ship.')).toBeOnTheScreen();
});

it('opens a live listing', async () => {
  await renderSellerProfile();

  await pressControl(/Rookie card/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'ListingDetail',
    params: { listingId: 'listing-1' },
  });
});
