import { screen, waitFor } from '@testing-library/react-native';
import { buildListing, buildWallet } from '../../support/fixtures';
import {
  createErrorResponse,
  getRequests,
  mockRoute,
  NETWORK_FAILURE,
} from '../../support/mockApi';
import { getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';

const BIN_ROUTE = 'POST /listings/listing-1/bin';

/** The price is 560.00, and the viewer has paid 10.00 for two spots. */
async function openConfirmation(balanceCents: number) {
  mockRoute('GET /listings/listing-1', buildListing({ ownedSpotCount: 2, paidCents: 1_000 }));
  mockRoute('GET /wallet', buildWallet({ balanceCents }));
  await renderApp('ListingDetail', { listingId: 'listing-1' });
  await pressControl('Buy It Now $560.00');
  await screen.findByText('Wallet balance');
}

it("counts the buyer's own refund toward the price", async () => {
  await openConfirmation(55_300);

  expect(screen.getByText('+$10.00')).toBeOnTheScreen();
  expect(screen.getByText('$553.00')).toBeOnTheScreen();
  expect(screen.getByText('$3.00')).toBeOnTheScreen();
});

it('opens the order after payment', async () => {
  await openConfirmation(55_000);
  mockRoute(BIN_ROUTE, { id: 'order-1' });

  await pressControl('Pay $560.00');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'OrderDetail',
      params: { orderId: 'order-1' },
    }),
  );
});

it('opens Add funds with the shortfall', async () => {
  await openConfirmation(12_000);

  await pressControl('Add funds');

  expect(getCurrentRoute()).toMatchObject({ name: 'AddFunds', params: { shortfallCents: 43_000 } });
});

it("shows the server's refusal", async () => {
  await openConfirmation(60_000);
  mockRoute(
    BIN_ROUTE,
    createErrorResponse(409, 'invalid_listing_state', 'This listing has ended.'),
  );

  await pressControl('Pay $560.00');

  expect(await screen.findByRole('alert')).toHaveTextContent('This listing has ended.');
});

it('retries a lost response with the same key although the balance has dropped', async () => {
  await openConfirmation(60_000);
  mockRoute('GET /wallet', buildWallet({ balanceCents: 5_000 }));
  mockRoute(BIN_ROUTE, NETWORK_FAILURE);
  await pressControl('Pay $560.00');
  await screen.findByText("We couldn't confirm your payment");
  mockRoute(BIN_ROUTE, { id: 'order-1' });

  await pressControl('Retry');

  await waitFor(() => expect(getCurrentRoute().name).toBe('OrderDetail'));
  const keys = getRequests(BIN_ROUTE).map(request => request.headers['idempotency-key']);
  expect(keys).toEqual(['bin:listing-1', 'bin:listing-1']);
});

it('offers no "Cancel" for a payment that may have gone through', async () => {
  await openConfirmation(60_000);
  mockRoute(BIN_ROUTE, NETWORK_FAILURE);

  await pressControl('Pay $560.00');

  expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});
