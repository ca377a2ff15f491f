import { screen, waitFor } from '@testing-library/react-native';
import { buildSpendingLimits } from '../../support/accountFixtures';
import { buildUser, buildWallet } from '../../support/fixtures';
import {
  createErrorResponse,
  getRequests,
  mockRoute,
  NETWORK_FAILURE,
} from '../../support/mockApi';
import { fillField, getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';
import { buildTopup } from '../../support/walletFixtures';

beforeEach(() => {
  mockRoute('POST /wallet/topups', buildTopup());
  mockRoute('GET /wallet/topups/topup-1', buildTopup());
});

it.each([
  ['19.99', 'Add $19.99'],
  ['12,50', 'Add $12.50'],
  ['$12.5', 'Add $12.50'],
  ['1 250,50', 'Add $1,250.50'],
  ['1,250', 'Add $1,250.00'],
])('repeats the typed amount %s as "%s"', async (text, expectedLabel) => {
  await renderApp('AddFunds');

  await fillField('Amount', text);

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

it('explains an amount with three decimals and sends nothing', async () => {
  await renderApp('AddFunds');
  await fillField('Amount', '12.505');

  await pressControl('Add funds');

  expect(await screen.findByText(/at most two decimals/)).toBeOnTheScreen();
  expect(getRequests('POST /wallet/topups')).toEqual([]);
});

it.each([
  [450, '10.00'],
  [1_234, '12.34'],
  [250_000, '2000.00'],
])('prefills a shortfall of %i cents as %s', async (shortfallCents, expectedText) => {
  await renderApp('AddFunds', { shortfallCents });

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue(expectedText);
});

it('starts a top-up with the chosen preset and method', async () => {
  await renderApp('AddFunds');
  await pressControl('$25', 'radio');
  await pressControl('PayPal', 'radio');

  await pressControl('Add $25.00');

  expect(await screen.findByTestId('in-app-browser')).toHaveProp(
    'url',
    'http://payments.spotlot.test/topup-1',
  );
  expect(getRequests('POST /wallet/topups')[0].body).toEqual({ amount: 2_500, method: 'paypal' });
});

it('shows a refusal beside the amount and keeps the text', async () => {
  mockRoute(
    'POST /wallet/topups',
    createErrorResponse(403, 'topup_limit_exceeded', 'Refused.', {
      amount: 'You have $20.00 left.',
    }),
  );
  await renderApp('AddFunds');
  await fillField('Amount', '30');

  await pressControl('Add $30.00');

  expect(await screen.findByText('You have $20.00 left.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('30');
});

it('reuses the idempotency key after a lost response', async () => {
  mockRoute('POST /wallet/topups', NETWORK_FAILURE);
  await renderApp('AddFunds', { shortfallCents: 1_000 });
  await pressControl('Add $10.00');
  await screen.findByText(/couldn't reach Spotlot/);

  await pressControl('Add $10.00');

  await waitFor(() => expect(getRequests('POST /wallet/topups')).toHaveLength(2));
  const [firstKey, secondKey] = getRequests('POST /wallet/topups').map(
    ({ headers }) => headers['idempotency-key'],
  );
  expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey]);
});

it('says what is left of the top-up limit', async () => {
  mockRoute(
    'GET /me/spending-limits',
    buildSpendingLimits({ limitCents: 25_000, remainingCents: 2_000 }),
  );

  await renderApp('AddFunds');

  expect(await screen.findByText(/\$20\.00 left of your 30-day limit/)).toBeOnTheScreen();
});

it.each([
  ["You're taking a break", { selfExcludedUntil: '2099-01-01T00:00:00.000Z' }],
  ['Your account is suspended', { suspensionReason: 'Counterfeit items' }],
])('disables the top-up and says "%s"', async (expectedTitle, restriction) => {
  await renderApp('AddFunds', undefined, { user: buildUser(restriction) });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add funds' })).toBeDisabled();
});

it('opens no payment when the member went back during the request', async () => {
  let sendResponse;
  const response = new Promise(resolve => {
    sendResponse = resolve;
  });
  mockRoute('POST /wallet/topups', () => response);
  await renderApp('AddFunds', { shortfallCents: 1_000 }, { previousRoutes: [{ name: 'Wallet' }] });
  await pressControl('Add $10.00');
  mockRoute('GET /wallet', buildWallet({ balanceCents: 2_000 }));
  await pressControl('Back');
  await screen.findByText('$20.00');
  mockRoute('GET /wallet', buildWallet({ balanceCents: 12_000 }));

  sendResponse(buildTopup());

  // The response makes the wallet reload, so its balance marks the end of the request.
  await screen.findByText('$120.00');
  expect(getCurrentRoute().name).toBe('Wallet');
});

it('disables the top-up while offline and says why', async () => {
  mockRoute('GET /wallet', NETWORK_FAILURE);
  mockRoute('GET /me', NETWORK_FAILURE);

  await renderApp('AddFunds', undefined, { device: { isConnected: false } });

  expect(await screen.findByText('Reconnect to add funds.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add funds' })).toBeDisabled();
});
