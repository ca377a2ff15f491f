import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildWallet } from '../../support/fixtures';
import { mockRoute } from '../../support/mockApi';
import { getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';
import { buildTopup } from '../../support/walletFixtures';

const TOPUP_ROUTE = 'GET /wallet/topups/topup-1';
const CANCEL_ROUTE = 'POST /wallet/topups/topup-1/cancel';
const creditedTopup = buildTopup({ status: 'done', stage: 'credited' });
const declinedTopup = buildTopup({
  status: 'failed',
  stage: 'declined',
  failureMessage: 'Your card has expired.',
});
const previousRoutes = [{ name: 'Wallet' }];

function renderPayment(topup) {
  mockRoute(TOPUP_ROUTE, topup);
  return renderApp('TopupPayment', { topupId: 'topup-1' }, { previousRoutes });
}

async function renderApprovalPage() {
  const device = await renderPayment(buildTopup());
  await screen.findByTestId('in-app-browser');
  return device;
}

it('shows the new balance once the server reports the credit', async () => {
  mockRoute('GET /wallet', buildWallet({ balanceCents: 12_000 }));
  await renderApprovalPage();

  mockRoute(TOPUP_ROUTE, creditedTopup);
  mockRoute('GET /wallet', buildWallet({ balanceCents: 17_000 }));

  expect(await screen.findByText('$170.00')).toBeOnTheScreen();
});

it('returns to the screen that opened Add funds', async () => {
  mockRoute('POST /wallet/topups', buildTopup());
  mockRoute(TOPUP_ROUTE, creditedTopup);
  await renderApp('AddFunds', { shortfallCents: 5_000 }, { previousRoutes });
  await pressControl('Add $50.00');

  await pressControl('Back to your purchase');

  expect(getCurrentRoute().name).toBe('Wallet');
});

it("shows the provider's reason for a decline", async () => {
  await renderPayment(declinedTopup);

  expect(await screen.findByText('Your card has expired.')).toBeOnTheScreen();
});

it('keeps the amount for another try', async () => {
  await renderPayment(declinedTopup);

  await pressControl('Try again');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('50.00');
});

it('offers no second payment while the first is being confirmed', async () => {
  await renderPayment(buildTopup({ stage: 'capturing' }));

  expect(await screen.findByText('Confirming payment')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

it('opens the payment page in the system browser', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderApprovalPage();

  await pressControl('Open in browser');

  expect(openUrl).toHaveBeenCalledWith('http://payments.spotlot.test/topup-1');
});

it('leaves once the member confirms the cancellation', async () => {
  mockRoute(CANCEL_ROUTE, buildTopup({ status: 'failed', stage: 'cancelled' }));
  await renderApprovalPage();
  await pressControl('Close');

  await pressControl('Cancel payment');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Wallet'));
});

it('shows the credit when the cancellation came too late', async () => {
  mockRoute(CANCEL_ROUTE, () => {
    mockRoute(TOPUP_ROUTE, creditedTopup);
    return creditedTopup;
  });
  await renderApprovalPage();
  await pressControl('Close');

  await pressControl('Cancel payment');

  expect(await screen.findByText('Funds added')).toBeOnTheScreen();
});

it('lets the member leave while offline', async () => {
  const device = await renderApprovalPage();
  act(() => device.setIsConnected(false));

  await pressControl('Close');

  expect(getCurrentRoute().name).toBe('Wallet');
});
