import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../../src/navigation/stack';
import { buildHolds, buildPurchase, buildSpotGrid } from '../../support/buyingFixtures';
import { buildListing, buildWallet } from '../../support/fixtures';
import {
  createErrorResponse,
  getRequests,
  mockRoute,
  NETWORK_FAILURE,
} from '../../support/mockApi';
import { getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';
import { deferResponse, GRID_ROUTE, HOLD_ROUTE } from '../../support/spotPicker';

const PURCHASE_ROUTE = 'POST /listings/listing-1/purchase';
const PAY_LABEL = 'Confirm and pay $15.00';

const listRouteNames = () => navigationRef.getRootState().routes.map(route => route.name);
const listIdempotencyKeys = () =>
  getRequests(PURCHASE_ROUTE).map(request => request.headers['idempotency-key']);

/** Opens Checkout for three held spots of 5.00. */
function renderCheckout({ balanceCents = 2_000, grid = {}, spotNumbers = [1, 2, 3] } = {}) {
  const params = { listingId: 'listing-1' };
  mockRoute('GET /listings/listing-1', buildListing({ spotCount: 200 }));
  mockRoute(GRID_ROUTE, buildSpotGrid({ activeHolds: buildHolds(spotNumbers), ...grid }));
  mockRoute('GET /wallet', buildWallet({ balanceCents }));
  const previousRoutes = ['ListingDetail', 'SpotPicker'].map(name => ({ name, params }));
  return renderApp('Checkout', { ...params, spotNumbers }, { previousRoutes });
}

it('shows the odds and the refund promise before payment', async () => {
  await renderCheckout({ grid: { soldNumbers: [8, 9], ownedNumbers: [8, 9] } });

  expect(await screen.findByText("Refunded if it doesn't fill")).toBeOnTheScreen();
  expect(screen.getByText('5 in 200 odds')).toBeOnTheScreen();
});

it('repeats the refund promise beside the button when the content overflows', async () => {
  await renderCheckout();
  const content = await screen.findByText('Summary');

  fireEvent(content, 'layout', { nativeEvent: { layout: { height: 400 } } });
  fireEvent(content, 'contentSizeChange', 320, 600);

  expect(screen.getByText("Refunded in full if the listing doesn't fill.")).toBeOnTheScreen();
});

it('shows when the listing ends', async () => {
  await renderCheckout();

  expect(await screen.findByText('Ends in 2d 4h')).toBeOnTheScreen();
});

it('leaves only the listing in the stack after payment', async () => {
  await renderCheckout();
  mockRoute(PURCHASE_ROUTE, buildPurchase());

  await pressControl(PAY_LABEL);

  expect(await screen.findByText('You bought spots 1, 2 and 3. Good luck!')).toBeOnTheScreen();
  expect(listRouteNames()).toEqual(['ListingDetail']);
});

it('opens the result after buying the last spot', async () => {
  await renderCheckout();
  mockRoute(PURCHASE_ROUTE, buildPurchase({ listingState: 'filled' }));

  await pressControl(PAY_LABEL);

  await waitFor(() => expect(listRouteNames()).toEqual(['ListingDetail', 'DrawResult']));
});

it('sends one purchase for a double tap', async () => {
  await renderCheckout();
  const sendResponse = deferResponse(PURCHASE_ROUTE);

  await pressControl(PAY_LABEL);
  await pressControl(PAY_LABEL);
  sendResponse(buildPurchase());

  await screen.findByText(/^You bought/);
  expect(getRequests(PURCHASE_ROUTE)).toHaveLength(1);
});

it('accepts a balance equal to the total', async () => {
  await renderCheckout({ balanceCents: 1_500 });

  expect(await screen.findByRole('button', { name: PAY_LABEL })).toBeEnabled();
});

it('opens Add funds with the shortfall', async () => {
  await renderCheckout({ balanceCents: 350 });

  await pressControl('Add funds');

  expect(getCurrentRoute()).toMatchObject({ name: 'AddFunds', params: { shortfallCents: 1_150 } });
});

it('retries a lost response with the same key although the spots are now owned', async () => {
  await renderCheckout();
  mockRoute(PURCHASE_ROUTE, () => {
    mockRoute(GRID_ROUTE, buildSpotGrid({ soldNumbers: [1, 2, 3], ownedNumbers: [1, 2, 3] }));
    mockRoute('GET /wallet', buildWallet({ balanceCents: 500 }));
    mockRoute(PURCHASE_ROUTE, buildPurchase());
    return NETWORK_FAILURE;
  });
  await pressControl(PAY_LABEL);
  await screen.findByLabelText('Spot 1, owned by you', { includeHiddenElements: true });

  await pressControl('Retry');

  await screen.findByText(/^You bought/);
  expect(listIdempotencyKeys()).toEqual(['purchase:listing-1:1', 'purchase:listing-1:1']);
});

it('repeats an unconfirmed payment with the same key after Checkout is reopened', async () => {
  await renderCheckout();
  mockRoute(PURCHASE_ROUTE, NETWORK_FAILURE);
  await pressControl(PAY_LABEL);
  await screen.findByText("We couldn't confirm your payment");
  await pressControl('Back');
  await pressControl('Continue');
  mockRoute(PURCHASE_ROUTE, buildPurchase());

  await pressControl(PAY_LABEL);

  await screen.findByText(/^You bought/);
  expect(listIdempotencyKeys()).toEqual(['purchase:listing-1:1', 'purchase:listing-1:1']);
});

it.each(['live', 'filled'])(
  'reports an earlier payment that leaves the listing %s',
  async listingState => {
    await renderCheckout();
    await screen.findByRole('button', { name: PAY_LABEL });

    mockRoute(GRID_ROUTE, buildSpotGrid({ listingState, ownedNumbers: [1, 2, 3] }));

    expect(await screen.findByText(/payment for spots 1, 2 and 3 went through/)).toBeOnTheScreen();
  },
);

it('returns to the grid when some spots were taken', async () => {
  await renderCheckout();
  mockRoute(PURCHASE_ROUTE, createErrorResponse(409, 'spots_taken', 'Some spots were taken'));
  await pressControl(PAY_LABEL);
  await screen.findByText('Some spots were taken');

  await pressControl('Pick spots again');

  expect(getCurrentRoute().name).toBe('SpotPicker');
});

it("shows the server's reason for any other refusal", async () => {
  await renderCheckout();
  mockRoute(PURCHASE_ROUTE, createErrorResponse(403, 'self_excluded', "You're taking a break."));

  await pressControl(PAY_LABEL);

  expect(await screen.findByRole('alert')).toHaveTextContent("You're taking a break.");
});

it('holds the same spots again after they expired', async () => {
  await renderCheckout({ grid: { activeHolds: [] } });
  mockRoute(HOLD_ROUTE, ({ body }) => {
    mockRoute(GRID_ROUTE, buildSpotGrid({ activeHolds: buildHolds(body.spotNumbers) }));
    return { activeHolds: buildHolds(body.spotNumbers) };
  });

  await pressControl('Hold again');

  expect(await screen.findByRole('button', { name: PAY_LABEL })).toBeEnabled();
});

it('returns to a listing that has closed', async () => {
  await renderCheckout({ grid: { listingState: 'sold_bin' } });
  await screen.findByText("You haven't been charged.");

  await pressControl('Back to listing');

  expect(listRouteNames()).toEqual(['ListingDetail']);
});

it('lists all of 200 spots on request', async () => {
  await renderCheckout({ spotNumbers: Array.from({ length: 200 }, (_, index) => index + 1) });

  await pressControl('Show all 200');

  expect(screen.getByText('200')).toBeOnTheScreen();
});

it('disables payment while offline', async () => {
  const device = await renderCheckout();
  const payButton = await screen.findByRole('button', { name: PAY_LABEL });

  act(() => device.setIsConnected(false));

  expect(payButton).toBeDisabled();
});
