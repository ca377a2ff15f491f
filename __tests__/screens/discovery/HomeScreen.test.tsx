import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { buildBrowsePage, buildHomeFeed } from '../../support/discoveryFixtures';
import { buildListing } from '../../support/fixtures';
import { getRequests, mockRoute, SERVER_ERROR } from '../../support/mockApi';
import { fillField, getCurrentRoute, pressControl, renderTab } from '../../support/renderApp';

const LISTINGS = [buildListing()];
const FULL_FEED = {
  featured: LISTINGS,
  endingSoon: LISTINGS,
  justListed: LISTINGS,
  almostFull: LISTINGS,
};

function renderHome(feed = {}) {
  mockRoute('GET /home', buildHomeFeed(feed));
  mockRoute('GET /listings', buildBrowsePage([]));
  return renderTab('Home');
}

it('opens Create Listing from "No listings yet"', async () => {
  await renderHome();
  await screen.findByText('No listings yet');

  await userEvent.press(screen.getAllByRole('button', { name: 'Sell' })[0]);

  expect(getCurrentRoute().name).toBe('CreateListing');
});

it('shows the spot price, progress and time left on a card', async () => {
  await renderHome({ endingSoon: LISTINGS });

  expect(await screen.findByRole('button', { name: /Rookie card/ })).toHaveTextContent(
    /\$5\.00.*62\/100 sold.*38 left.*2d 4h/,
  );
});

it('groups the digits of a spot count', async () => {
  await renderHome({ endingSoon: [buildListing({ soldCount: 999, spotCount: 1_000 })] });

  expect(await screen.findByText('999/1,000 sold')).toBeOnTheScreen();
});

it('shows "Ended" on a card whose time has run out', async () => {
  await renderHome({ endingSoon: [buildListing({ endsAt: '2027-01-10T16:59:00.000Z' })] });

  expect(await screen.findByText('Ended')).toBeOnTheScreen();
});

it('hides a row without listings', async () => {
  await renderHome({ endingSoon: LISTINGS });
  await screen.findByText('Ending soon');

  expect(screen.queryByText('Almost full')).toBeNull();
});

it('loads list-size photos only', async () => {
  await renderHome(FULL_FEED);
  await screen.findByText('Ending soon');

  const uris = screen.UNSAFE_getAllByType(Image).map(image => image.props.source.uri);

  expect(new Set(uris)).toEqual(new Set(['http://api.spotlot.test/media/rookie-card-list.jpg']));
});

it('opens a featured listing', async () => {
  await renderHome({ ...FULL_FEED, featured: [buildListing({ id: 'listing-2' })] });

  await pressControl(/Featured/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'ListingDetail',
    params: { listingId: 'listing-2' },
  });
});

it.each([
  ['Ending soon', 'ending_soon'],
  ['Just listed', 'newest'],
  ['Almost full', 'fullest'],
])('opens Browse from "%s" with the sort %s', async (title, expectedSort) => {
  await renderHome(FULL_FEED);

  await pressControl(`See all: ${title}`);

  await waitFor(() => expect(getRequests('GET /listings')[0].query.sort).toBe(expectedSort));
});

it('clears an earlier search when "See all" opens Browse', async () => {
  await renderHome(FULL_FEED);
  await pressControl('See all: Just listed');
  await fillField('Search listings', 'jersey');
  await pressControl('Home', 'tab');

  await pressControl('See all: Just listed');

  expect(screen.getByLabelText('Search listings')).toHaveDisplayValue('');
});

it.each([
  [/Recent results/, 'RecentResults'],
  [/Watchlist/, 'Watchlist'],
])('opens %s', async (name, expectedRouteName) => {
  await renderHome(FULL_FEED);

  await pressControl(name);

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

it('loads the feed on "Try again" after an error', async () => {
  mockRoute('GET /home', SERVER_ERROR);
  await renderTab('Home');
  await screen.findByText("That didn't load");
  mockRoute('GET /home', buildHomeFeed({ endingSoon: LISTINGS }));

  await pressControl('Try again');

  expect(await screen.findByText('Rookie card')).toBeOnTheScreen();
});
