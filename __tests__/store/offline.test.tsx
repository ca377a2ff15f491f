import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { navigationRef } from '../../src/navigation/stack';
import { buildPage, buildUser, buildWallet } from '../support/fixtures';
import { createErrorResponse, getRequests, mockRoute, NETWORK_FAILURE } from '../support/mockApi';
import { fillField, getCurrentRoute, pressControl, renderApp } from '../support/renderApp';

const UNAUTHENTICATED = createErrorResponse(401, 'unauthenticated', 'Please sign in again.');
const SECOND_USER = buildUser({
  id: 'user-2',
  handle: 'second_member',
  email: 'second@example.com',
});

const getStoredText = device => [...device.storedItems.values()].join('\n');

async function openWallet() {
  mockRoute('GET /wallet', buildWallet({ balanceCents: 12_345 }));
  mockRoute('GET /wallet/transactions', buildPage([]));
  const device = await renderApp('Wallet');
  await screen.findByText('$123.45');
  await waitFor(() => expect(getStoredText(device)).toContain('listTransactions'));
  return device;
}

function failWalletReads() {
  ['GET /me', 'GET /wallet', 'GET /wallet/transactions'].forEach(route =>
    mockRoute(route, NETWORK_FAILURE),
  );
}

async function restartOffline({ storedItems }) {
  await screen.unmountAsync();
  failWalletReads();
  await renderApp('Wallet', undefined, { device: { storedItems, isConnected: false } });
}

function returnToForeground() {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  act(() => listeners.forEach(listener => listener('active')));
}

/** Signs out with a wallet request in flight, signs in as a second member, then delivers `lateResponse`. */
async function switchMembersDuringRequest(lateResponse) {
  const device = await openWallet();
  let deliverResponse;
  mockRoute('GET /wallet', () => new Promise(resolve => (deliverResponse = resolve)));
  returnToForeground();
  await waitFor(() => expect(deliverResponse).toBeDefined());
  mockRoute('GET /wallet', buildWallet({ balanceCents: 500 }));
  mockRoute('POST /auth/login', { token: 'token-2', user: SECOND_USER });

  act(() => navigationRef.navigate('Tabs', { screen: 'Profile' }));
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
  await fillField('Email', SECOND_USER.email);
  await fillField('Password', 'correct-password');
  await pressControl('Sign in');
  await screen.findByText('$5.00');

  deliverResponse(lateResponse);
  // Without a newer wallet response, only the late one could change the balance.
  mockRoute('GET /wallet', NETWORK_FAILURE);
  act(() => navigationRef.navigate('Wallet'));
  await waitFor(() => expect(getStoredText(device)).toContain('listTransactions'));
  return device;
}

beforeEach(() => AppState.addEventListener.mockClear());

it('shows saved data under the Offline banner after a cold start without a connection', async () => {
  await restartOffline(await openWallet());

  expect(await screen.findByText('$123.45')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it('shows the Offline banner when a read gets no response', async () => {
  await openWallet();
  failWalletReads();

  returnToForeground();

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

it('removes the Offline banner when Retry reaches the server', async () => {
  failWalletReads();
  await renderApp('Wallet');
  await screen.findByText('No connection');
  ['GET /me', 'GET /wallet/transactions'].forEach(route =>
    mockRoute(route, createErrorResponse(404, 'not_found', 'Not found')),
  );
  mockRoute('GET /wallet', buildWallet());

  await pressControl('Retry connection');

  await waitFor(() => expect(screen.queryByText('Offline')).toBeNull());
});

it('refreshes on reconnecting', async () => {
  const device = await openWallet();
  act(() => device.setIsConnected(false));
  mockRoute('GET /wallet', buildWallet({ balanceCents: 700 }));

  act(() => device.setIsConnected(true));

  expect(await screen.findByText('$7.00')).toBeOnTheScreen();
});

it('refreshes on returning to the foreground', async () => {
  await openWallet();
  mockRoute('GET /wallet', buildWallet({ balanceCents: 700 }));

  returnToForeground();

  expect(await screen.findByText('$7.00')).toBeOnTheScreen();
});

it('sends the session token as a Bearer header', async () => {
  await openWallet();

  expect(getRequests('GET /wallet')[0].headers.authorization).toBe('Bearer token-1');
});

it('returns to Sign-in with empty storage after a 401', async () => {
  const device = await openWallet();
  mockRoute('GET /wallet', UNAUTHENTICATED);

  returnToForeground();

  await waitFor(() => expect(getCurrentRoute().name).toBe('SignIn'));
  await waitFor(() => expect(getStoredText(device)).not.toMatch(/token-1|sam@example|12345/));
});

it("never shows or stores the previous member's late response", async () => {
  const device = await switchMembersDuringRequest(buildWallet({ balanceCents: 12_345 }));

  await restartOffline(device);

  expect(await screen.findByText('$5.00')).toBeOnTheScreen();
  expect(getStoredText(device)).not.toMatch(/token-1|sam@example|12345/);
});

it("keeps the next member signed in when the previous member's request ends in 401", async () => {
  const device = await switchMembersDuringRequest(UNAUTHENTICATED);

  expect(getStoredText(device)).toContain('token-2');
});

it('stores every slice under version 1', async () => {
  const { storedItems } = await openWallet();

  const versions = [...storedItems.values()].map(
    text => JSON.parse(JSON.parse(text)._persist).version,
  );
  expect(new Set(versions)).toEqual(new Set([1]));
});
