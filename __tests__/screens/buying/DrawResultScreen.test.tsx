import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { buildDrawnListing, buildFilledListing, buildSpotGrid } from '../../support/buyingFixtures';
import { getRequests, mockRoute, SERVER_ERROR } from '../../support/mockApi';
import { getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';
import { GRID_ROUTE, renderSpotPicker } from '../../support/spotPicker';

const LISTING_ROUTE = 'GET /listings/listing-1';
const SEEN_ROUTE = 'POST /me/entries/listing-1/seen';
const WON_LISTING = buildDrawnListing({ isWinner: true, ownedSpotCount: 5, orderId: 'order-1' });

function renderResult(listing) {
  mockRoute(LISTING_ROUTE, listing);
  return renderApp('DrawResult', { listingId: 'listing-1' });
}

it.each([
  ['the winner', WON_LISTING, 'You won!'],
  ['another entrant', buildDrawnListing({ ownedSpotCount: 2 }), 'Not this time'],
  ['a member without spots', buildDrawnListing(), 'We have a winner'],
])('addresses %s', async (_, listing, expectedHeadline) => {
  await renderResult(listing);

  expect(await screen.findByRole('heading', { name: expectedHeadline })).toBeOnTheScreen();
});

it('replaces "Selection pending" with the result by itself', async () => {
  await renderResult(buildFilledListing());
  await screen.findByText('Selection pending');

  mockRoute(LISTING_ROUTE, buildDrawnListing());

  expect(await screen.findByText(/picked spot 17\. @maya_k won the item\./)).toBeOnTheScreen();
});

it('marks the result as seen only once it is drawn', async () => {
  await renderResult(buildFilledListing({ ownedSpotCount: 5 }));
  await waitFor(() => expect(getRequests(LISTING_ROUTE).length).toBeGreaterThan(1));
  expect(getRequests(SEEN_ROUTE)).toHaveLength(0);

  mockRoute(LISTING_ROUTE, WON_LISTING);

  await waitFor(() => expect(getRequests(SEEN_ROUTE)).toHaveLength(1));
});

it.each([
  ['OrderDetail', 'View order'],
  ['Certificate', 'View certificate'],
])('opens %s from %s', async (routeName, buttonName) => {
  await renderResult(WON_LISTING);

  await pressControl(buttonName);

  expect(getCurrentRoute().name).toBe(routeName);
});

it('explains a listing that was cancelled before its selection', async () => {
  await renderResult(
    buildFilledListing({ state: 'cancelled', closedAt: '2027-01-10T16:00:00.000Z' }),
  );

  expect(await screen.findByText(/closed without a selection/)).toBeOnTheScreen();
});

it('promises no notification to a member without spots', async () => {
  await renderResult(buildFilledListing());

  expect(await screen.findByText(/^Every spot is sold/)).not.toHaveTextContent(/notify/);
});

it('reports a failed load although the listing is cached from before it filled', async () => {
  await renderSpotPicker();
  mockRoute(LISTING_ROUTE, SERVER_ERROR);
  mockRoute(GRID_ROUTE, buildSpotGrid({ listingState: 'filled' }));

  await pressControl('View result');

  expect(await screen.findByText("That didn't load")).toBeOnTheScreen();
});

describe('reveal', () => {
  /** Returns the configuration of each animation that starts when the result arrives. */
  async function recordRevealAnimations({ isReducedMotion }) {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isReducedMotion);
    await renderResult(buildFilledListing());
    await screen.findByText('Selection pending');
    const timingSpy = jest.spyOn(Animated, 'timing');
    mockRoute(LISTING_ROUTE, WON_LISTING);
    await waitFor(() => expect(getRequests(SEEN_ROUTE)).toHaveLength(1));
    const configurations = timingSpy.mock.calls.map(([, configuration]) => configuration);
    timingSpy.mockRestore();
    return configurations;
  }

  it('runs on the native driver', async () => {
    expect(await recordRevealAnimations({ isReducedMotion: false })).toMatchObject([
      { useNativeDriver: true },
      { useNativeDriver: true },
    ]);
  });

  it('shows the result without animation under reduced motion', async () => {
    expect(await recordRevealAnimations({ isReducedMotion: true })).toEqual([]);
    expect(screen.getByText('You won!')).toBeVisible();
  });
});
