import { screen, waitFor } from '@testing-library/react-native';
import { buildWallet } from '../../support/fixtures';
import { getRequests, mockRoute, NETWORK_FAILURE } from '../../support/mockApi';
import { fillField, getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';
import { buildPayout } from '../../support/walletFixtures';

function renderWithdraw(overrides = {}) {
  mockRoute(
    'GET /wallet',
    buildWallet({ withdrawableCents: 4_350, payoutEmail: 'sam@example.com', ...overrides }),
  );
  return renderApp('Withdraw');
}

it.each([
  ['awaiting_review', 'Withdrawal in review'],
  ['sending', 'On its way'],
])('confirms a withdrawal that is %s', async (payoutStage, expectedTitle) => {
  mockRoute('POST /wallet/payouts', buildPayout({ payoutStage }));
  await renderWithdraw();
  await fillField('Amount', '19.99');

  await pressControl('Withdraw $19.99');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(getRequests('POST /wallet/payouts')[0].body).toEqual({ amount: 1_999 });
});

it('limits the maximum to one payout', async () => {
  await renderWithdraw({ withdrawableCents: 1_500_000 });

  await pressControl(/^Maximum/, 'radio');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('10000.00');
});

describe('after a lost response', () => {
  beforeEach(async () => {
    mockRoute('POST /wallet/payouts', NETWORK_FAILURE);
    await renderWithdraw();
    await fillField('Amount', '43.50');
    mockRoute('GET /wallet', buildWallet({ withdrawableCents: 0, payoutEmail: 'sam@example.com' }));
    await pressControl('Withdraw $43.50');
    await screen.findByText('$0.00');
    mockRoute('POST /wallet/payouts', buildPayout());
  });

  it('says that the withdrawal may have gone through', () => {
    expect(screen.getByText('It may have gone through')).toBeOnTheScreen();
  });

  it('shows the true outcome on a retry with the same idempotency key', async () => {
    await pressControl('Withdraw $43.50');

    await screen.findByText('Withdrawal in review');
    const keys = getRequests('POST /wallet/payouts').map(
      ({ headers }) => headers['idempotency-key'],
    );
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });
});

it('asks for a payout method first', async () => {
  await renderWithdraw({ payoutEmail: null });

  await pressControl('Add your PayPal email');

  expect(getCurrentRoute().name).toBe('PayoutMethod');
});

it('says when pending earnings are released', async () => {
  await renderWithdraw({ withdrawableCents: 0, pendingEarningsCents: 26_100 });

  expect(
    await screen.findByText(/\$261\.00 of pending earnings is released on delivery/),
  ).toBeOnTheScreen();
});

it('explains that a negative balance pauses withdrawals', async () => {
  await renderWithdraw({ withdrawableCents: 0, balanceCents: -100 });

  expect(await screen.findByText('Withdrawals are paused')).toBeOnTheScreen();
});

it.each([
  ['Sell an item', 'CreateListing', 0],
  ['View orders', 'Activity', 26_100],
])(
  'leads from "%s" to %s when nothing is withdrawable',
  async (label, expectedRouteName, pendingEarningsCents) => {
    await renderWithdraw({ withdrawableCents: 0, pendingEarningsCents });

    await pressControl(label);

    await waitFor(() => expect(getCurrentRoute().name).toBe(expectedRouteName));
  },
);
