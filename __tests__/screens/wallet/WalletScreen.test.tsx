import { screen } from '@testing-library/react-native';
import { buildPage, buildWallet } from '../../support/fixtures';
import { mockRoute, SERVER_ERROR } from '../../support/mockApi';
import { getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';
import { buildPayout, buildTransaction } from '../../support/walletFixtures';

function renderWallet(transactions = [], wallet = buildWallet()) {
  mockRoute('GET /wallet', wallet);
  mockRoute('GET /wallet/transactions', buildPage(transactions));
  return renderApp('Wallet');
}

it('shows the balance and both kinds of earnings', async () => {
  await renderWallet([], buildWallet({ withdrawableCents: 4_350, pendingEarningsCents: 26_100 }));

  expect(await screen.findByText('$120.00')).toBeOnTheScreen();
  expect(screen.getByText('$43.50')).toBeOnTheScreen();
  expect(screen.getByText('$261.00')).toBeOnTheScreen();
});

it('says when there are no transactions', async () => {
  await renderWallet();

  expect(await screen.findByText('No transactions yet')).toBeOnTheScreen();
});

it('explains a negative balance', async () => {
  await renderWallet([], buildWallet({ balanceCents: -3_500 }));

  expect(await screen.findByText('Your balance is below zero')).toBeOnTheScreen();
});

it('gives each day one heading', async () => {
  await renderWallet([
    buildTransaction({ id: 'transaction-1' }),
    buildTransaction({ id: 'transaction-2' }),
    buildTransaction({ id: 'transaction-3', createdAt: '2027-01-09T17:00:00.000Z' }),
  ]);

  expect(await screen.findAllByText('Today')).toHaveLength(1);
  expect(screen.getAllByText('Yesterday')).toHaveLength(1);
});

it.each([
  [
    'OrderDetail',
    { type: 'earning', listingId: 'listing-1', orderId: 'order-1' },
    { orderId: 'order-1' },
  ],
  ['ListingDetail', { type: 'refund', listingId: 'listing-1' }, { listingId: 'listing-1' }],
  [
    'TopupPayment',
    { status: 'pending', topupStage: 'awaiting_approval' },
    { topupId: 'transaction-1' },
  ],
])('opens %s from a transaction', async (name, fields, params) => {
  await renderWallet([buildTransaction(fields)]);

  await pressControl(/\$50\.00/);

  expect(getCurrentRoute()).toMatchObject({ name, params });
});

it('strikes out a declined payment and gives the reason', async () => {
  await renderWallet([
    buildTransaction({ status: 'failed', topupStage: 'declined', failureMessage: 'Card expired.' }),
  ]);

  expect(await screen.findByText('Card expired')).toBeOnTheScreen();
  expect(screen.getByText('$50.00')).toHaveStyle({ textDecorationLine: 'line-through' });
});

it('names the listing of a refund', async () => {
  await renderWallet([buildTransaction({ type: 'refund', listingTitle: 'Home Jersey' })]);

  expect(await screen.findByText('Home Jersey')).toBeOnTheScreen();
});

it('updates a pending withdrawal by itself', async () => {
  await renderWallet([buildPayout()]);
  await screen.findByText('In review');

  mockRoute(
    'GET /wallet/transactions',
    buildPage([buildPayout({ status: 'done', payoutStage: 'paid' })]),
  );

  expect(await screen.findByText('Paid to PayPal')).toBeOnTheScreen();
});

it('keeps the balance when the transactions fail to load', async () => {
  mockRoute('GET /wallet', buildWallet());
  mockRoute('GET /wallet/transactions', SERVER_ERROR);

  await renderApp('Wallet');

  expect(await screen.findByText("That didn't load")).toBeOnTheScreen();
  expect(screen.getByText('$120.00')).toBeOnTheScreen();
});
