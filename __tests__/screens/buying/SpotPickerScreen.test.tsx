import { act, screen, waitFor } from '@testing-library/react-native';
import { buildHolds, buildSpotGrid } from '../../support/buyingFixtures';
import { createErrorResponse, getRequests, mockRoute } from '../../support/mockApi';
import { fillField, getCurrentRoute, pressControl } from '../../support/renderApp';
import { deferResponse, GRID_ROUTE, HOLD_ROUTE, renderSpotPicker } from '../../support/spotPicker';

const RELEASE_ROUTE = 'DELETE /listings/listing-1/holds/7';

const findSpot = (name: string) => screen.findByRole('button', { name });
const waitForRequestCount = (route: string, count: number) =>
  waitFor(() => expect(getRequests(route)).toHaveLength(count));

it('announces the number and state of each spot', async () => {
  await renderSpotPicker({
    activeHolds: buildHolds([2]),
    ownedNumbers: [3],
    heldNumbers: [4],
    soldNumbers: [3, 5],
  });

  const labels = screen
    .getAllByRole('button', { name: /^Spot [1-5],/ })
    .map(cell => cell.props.accessibilityLabel);

  expect(labels).toEqual([
    'Spot 1, free',
    'Spot 2, your pick',
    'Spot 3, owned by you',
    'Spot 4, held by someone else',
    'Spot 5, sold',
  ]);
});

it('shows a pick before the server answers', async () => {
  await renderSpotPicker();
  const sendResponse = deferResponse(HOLD_ROUTE);

  await pressControl('Spot 7, free');

  expect(screen.getByRole('button', { name: 'Spot 7, your pick' })).toBeSelected();
  sendResponse({ activeHolds: buildHolds([7]) });
});

it('releases a spot only after its hold request is answered', async () => {
  await renderSpotPicker();
  const sendHoldResponse = deferResponse(HOLD_ROUTE);
  mockRoute(RELEASE_ROUTE, { activeHolds: [] });
  await pressControl('Spot 7, free');
  await pressControl('Spot 7, your pick');
  await waitForRequestCount(HOLD_ROUTE, 1);
  expect(getRequests(RELEASE_ROUTE)).toHaveLength(0);

  sendHoldResponse({ activeHolds: buildHolds([7]) });

  await waitForRequestCount(RELEASE_ROUTE, 1);
  expect(screen.getByRole('button', { name: 'Spot 7, free' })).toBeOnTheScreen();
});

it('keeps a pick when an earlier poll is answered after it', async () => {
  await renderSpotPicker();
  const sendEarlierPollResponse = deferResponse(GRID_ROUTE);
  const pollCount = getRequests(GRID_ROUTE).length;
  await waitForRequestCount(GRID_ROUTE, pollCount + 1);
  const sendLaterPollResponse = deferResponse(GRID_ROUTE);
  mockRoute(HOLD_ROUTE, { activeHolds: buildHolds([7]) });
  await pressControl('Spot 7, free');
  await screen.findByRole('timer');

  sendEarlierPollResponse(buildSpotGrid());

  await waitForRequestCount(GRID_ROUTE, pollCount + 2);
  expect(screen.getByRole('button', { name: 'Spot 7, your pick' })).toBeOnTheScreen();
  sendLaterPollResponse(buildSpotGrid());
});

it('reports a taken spot and shows who has it', async () => {
  await renderSpotPicker();
  mockRoute(HOLD_ROUTE, () => {
    mockRoute(GRID_ROUTE, buildSpotGrid({ heldNumbers: [7] }));
    return createErrorResponse(409, 'spots_taken', 'Some spots were taken');
  });

  await pressControl('Spot 7, free');

  expect(await screen.findByRole('alert')).toHaveTextContent('Some spots were taken');
  expect(await findSpot('Spot 7, held by someone else')).toBeDisabled();
});

it('undoes a pick during the cooldown and says why', async () => {
  await renderSpotPicker();
  mockRoute(HOLD_ROUTE, createErrorResponse(429, 'hold_cooldown', 'Pick again in 5 minutes.'));

  await pressControl('Spot 7, free');

  expect(await screen.findByRole('alert')).toHaveTextContent('Pick again in 5 minutes.');
  expect(await findSpot('Spot 7, free')).toBeEnabled();
});

it("shows another member's purchase without a tap", async () => {
  await renderSpotPicker();

  mockRoute(GRID_ROUTE, buildSpotGrid({ soldNumbers: [4] }));

  expect(await findSpot('Spot 4, sold')).toBeDisabled();
});

it('totals the picks and counts owned spots in the odds', async () => {
  await renderSpotPicker({
    activeHolds: buildHolds([1, 2, 3]),
    soldNumbers: [8, 9],
    ownedNumbers: [8, 9],
  });

  expect(screen.getByText('$15.00')).toBeOnTheScreen();
  expect(screen.getByText('5 in 10 odds with 2 owned')).toBeOnTheScreen();
});

it("counts down to the earliest expiry by the server's time", async () => {
  await renderSpotPicker({
    activeHolds: [...buildHolds([1]), ...buildHolds([2], '2027-01-10T17:02:55.000Z')],
  });

  expect(screen.getByRole('timer')).toHaveTextContent(/^2:\d\d$/);
});

it('frees a spot whose hold has expired and says so', async () => {
  await renderSpotPicker({ activeHolds: buildHolds([7]) });
  const sendPollResponse = deferResponse(GRID_ROUTE);

  const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 301_000);

  expect(await screen.findByText('Your hold on spot 7 expired')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Spot 7, free' })).toBeEnabled();
  clockSpy.mockRestore();
  sendPollResponse(buildSpotGrid());
});

it('says so when other members hold every unsold spot', async () => {
  await renderSpotPicker({ soldNumbers: [1, 2, 3, 4, 5, 6, 7, 8], heldNumbers: [9, 10] });

  expect(screen.getByText('Others are holding the last spots')).toBeOnTheScreen();
});

it('adds the spots that the lucky dip returns', async () => {
  await renderSpotPicker();
  mockRoute(HOLD_ROUTE, { activeHolds: buildHolds([4, 9]) });
  await fillField('Lucky dip spots', '2');

  await pressControl('Add 2');

  expect(await screen.findByText('Holding spots 4 and 9')).toBeOnTheScreen();
  expect(getRequests(HOLD_ROUTE)[0].body).toEqual({ randomSpotCount: 2 });
});

it('limits the lucky dip to the free spots', async () => {
  await renderSpotPicker({ soldNumbers: [1, 2, 3], heldNumbers: [4] });

  await fillField('Lucky dip spots', '50');

  expect(screen.getByRole('button', { name: 'Add 6' })).toBeEnabled();
});

it.each(['0', '1.5'])('explains a lucky dip count of %s', async countText => {
  await renderSpotPicker();

  await fillField('Lucky dip spots', countText);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number, 1 or more.');
});

it('clears every pick with one request', async () => {
  await renderSpotPicker({ activeHolds: buildHolds([1, 2]) });
  mockRoute('DELETE /listings/listing-1/holds', { activeHolds: [] });

  await pressControl('Clear your picks');

  expect(await screen.findByText('Tap a free spot to hold it for 5 minutes')).toBeOnTheScreen();
});

it('includes an unanswered pick in Checkout', async () => {
  await renderSpotPicker({ activeHolds: buildHolds([2]) });
  const sendResponse = deferResponse(HOLD_ROUTE);
  await pressControl('Spot 7, free');
  await pressControl('Continue');

  sendResponse({ activeHolds: buildHolds([2, 7]) });

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'Checkout', params: { spotNumbers: [2, 7] } }),
  );
});

it.each([
  ['filled', 'Every spot is sold'],
  ['sold_bin', 'Someone used Buy It Now. Every spot was refunded.'],
])('replaces the grid when the listing becomes %s', async (listingState, expectedText) => {
  await renderSpotPicker();

  mockRoute(GRID_ROUTE, buildSpotGrid({ listingState }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('disables the spots while offline', async () => {
  const device = await renderSpotPicker();

  act(() => device.setIsConnected(false));

  expect(await screen.findByText('Reconnect to pick spots.')).toBeOnTheScreen();
  expect(await findSpot('Spot 7, free')).toBeDisabled();
});
