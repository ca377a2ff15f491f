import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildUser, buildWallet } from '../../support/fixtures';
import { getRequests, mockRoute, NETWORK_FAILURE, SERVER_ERROR } from '../../support/mockApi';
import { getCurrentRoute, pressControl, renderTab } from '../../support/renderApp';

const renderProfile = (userOverrides = {}, device = {}) =>
  renderTab('Profile', undefined, { user: buildUser(userOverrides), device });

const getEmailSwitch = () => screen.getByLabelText('Email updates');

/** The native switch's state is `value` on iOS and `on` on Android. */
const getSwitchValue = ({ props }) => props.value ?? props.on;

async function signOut() {
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
}

it('shows the wallet balance', async () => {
  mockRoute('GET /wallet', buildWallet({ balanceCents: 4_250 }));

  await renderProfile();

  expect(await screen.findByText('Balance $42.50')).toBeOnTheScreen();
});

it.each([
  [/^Wallet/, 'Wallet'],
  [/^Watchlist/, 'Watchlist'],
  [/^Ratings received/, 'SellerProfile'],
  [/^Shipping address/, 'ShippingAddress'],
  [/^Payout method/, 'PayoutMethod'],
  [/^Staff tools/, 'StaffHome'],
  [/^Help/, 'Help'],
])('leads a reviewer from the row %s to %s', async (rowName, expectedRouteName) => {
  await renderProfile({ isReviewer: true });

  await pressControl(rowName);

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

it('hides the staff tools from other members', async () => {
  await renderProfile();
  await screen.findByText('@sam_k');

  expect(screen.queryByText('Staff tools')).toBeNull();
});

it('tells a suspended member the reason', async () => {
  await renderProfile({ suspensionReason: 'Counterfeit items' });

  expect(await screen.findByRole('alert')).toHaveTextContent(/Reason: Counterfeit items/);
});

it.each([
  ['2027-01-10T18:00:00.000Z', 1],
  ['2027-01-10T16:00:00.000Z', 0],
])(
  'for a break that ends at %s shows %i notices at 17:00',
  async (selfExcludedUntil, expectedCount) => {
    mockRoute('GET /wallet', buildWallet());

    await renderProfile({ selfExcludedUntil });
    await screen.findByText('Balance $120.00');

    expect(screen.queryAllByText("You're taking a break")).toHaveLength(expectedCount);
  },
);

it('saves the email preference', async () => {
  mockRoute('PATCH /me', buildUser({ isEmailEnabled: false }));
  await renderProfile();

  fireEvent(getEmailSwitch(), 'valueChange', false);

  await waitFor(() => expect(getRequests('PATCH /me')[0].body).toEqual({ isEmailEnabled: false }));
});

it('moves the email switch back when the change fails', async () => {
  mockRoute('PATCH /me', SERVER_ERROR);
  await renderProfile();

  fireEvent(getEmailSwitch(), 'valueChange', false);
  await screen.findByText('Something went wrong on our side.');

  expect(getSwitchValue(getEmailSwitch())).toBe(true);
});

it('revokes the session on sign-out', async () => {
  await renderProfile();

  await signOut();

  await waitFor(() =>
    expect(getRequests('POST /auth/logout')[0].headers.authorization).toBe('Bearer token-1'),
  );
});

it('signs out without a connection', async () => {
  mockRoute('POST /auth/logout', NETWORK_FAILURE);
  const { storedItems } = await renderProfile({}, { isConnected: false });

  await signOut();

  await waitFor(() => expect(getCurrentRoute().name).toBe('SignIn'));
  await waitFor(() => expect(storedItems.get('persist:session')).not.toContain('token-1'));
});
