import { screen } from '@testing-library/react-native';
import { buildWallet } from '../../support/fixtures';
import { createErrorResponse, getRequests, mockRoute } from '../../support/mockApi';
import { fillField, pressControl, renderApp } from '../../support/renderApp';

const SAVE_ROUTE = 'PUT /wallet/payout-method';

async function submitPayoutMethod() {
  await renderApp('PayoutMethod', undefined, { previousRoutes: [{ name: 'Withdraw' }] });
  await fillField('PayPal email', 'payee@example.com');
  await fillField('Spotlot password', 'typed-password');
  await pressControl('Save payout method');
}

it('shows the current destination', async () => {
  mockRoute('GET /wallet', buildWallet({ payoutEmail: 'old@example.com' }));

  await renderApp('PayoutMethod');

  expect(await screen.findByText('Your withdrawals now go to old@example.com.')).toBeOnTheScreen();
});

it('saves the email with the password', async () => {
  mockRoute(SAVE_ROUTE, buildWallet());

  await submitPayoutMethod();

  expect(await screen.findByText('Payout method saved')).toBeOnTheScreen();
  expect(getRequests(SAVE_ROUTE)[0].body).toEqual({
    email: 'payee@example.com',
    password: 'typed-password',
  });
});

it('keeps the email after a wrong password', async () => {
  mockRoute(
    SAVE_ROUTE,
    createErrorResponse(403, 'wrong_password', 'Refused.', { password: 'Not correct.' }),
  );

  await submitPayoutMethod();

  expect(await screen.findByText('Not correct.')).toBeOnTheScreen();
  expect(screen.getByLabelText('PayPal email')).toHaveDisplayValue('payee@example.com');
});
