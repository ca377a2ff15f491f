import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../support/fixtures';
import {
  createErrorResponse,
  getRequests,
  mockRoute,
  NETWORK_FAILURE,
} from '../../support/mockApi';
import { fillField, getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';

const EMAIL = 'sam@example.com';

const renderSignedOut = (name, params) =>
  renderApp(name, params, { user: null, previousRoutes: [{ name: 'SignIn' }] });

describe('Forgot password', () => {
  it('starts with the email typed on Sign-in', async () => {
    await renderApp('SignIn', undefined, { user: null });
    await fillField('Email', EMAIL);

    await pressControl('Forgot password?');

    expect(await screen.findByLabelText('Account email')).toHaveDisplayValue(EMAIL);
  });

  it('asks for the code without saying that the account exists', async () => {
    mockRoute('POST /auth/password-reset');
    await renderSignedOut('ForgotPassword', { email: EMAIL });

    await pressControl('Send code');

    expect(
      await screen.findByText('If sam@example.com has an account, a code is on its way.'),
    ).toBeOnTheScreen();
  });
});

describe('Code entry', () => {
  beforeEach(() => renderSignedOut('ResetCode', { email: EMAIL }));

  it('continues by itself with a code pasted with a space', async () => {
    mockRoute('POST /auth/password-reset/verify');

    await fillField('6-digit code', '481 902');

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({ name: 'NewPassword', params: { code: '481902' } }),
    );
  });

  it('shows the refusal of a wrong code', async () => {
    const message = 'That code is not correct or has expired.';
    mockRoute(
      'POST /auth/password-reset/verify',
      createErrorResponse(400, 'invalid_reset_code', message, { code: message }),
    );

    await fillField('6-digit code', '000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });

  it('starts a new code when a digit follows a refused one', async () => {
    await fillField('6-digit code', '000000');
    await screen.findByRole('alert');

    await userEvent.type(screen.getByLabelText('6-digit code'), '4');

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('4');
  });

  it('spends no attempt on an incomplete code', async () => {
    await fillField('6-digit code', '481');

    await pressControl('Continue');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter the 6-digit code.');
    expect(getRequests('POST /auth/password-reset/verify')).toEqual([]);
  });

  it('clears the field after requesting a new code', async () => {
    mockRoute('POST /auth/password-reset');
    await fillField('6-digit code', '481');

    await pressControl('Send a new code');

    await waitFor(() => expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(''));
  });

  it('shows why a new code was refused', async () => {
    mockRoute(
      'POST /auth/password-reset',
      createErrorResponse(429, 'rate_limited', 'Try again in 42 minutes.'),
    );

    await pressControl('Send a new code');

    expect(await screen.findByRole('alert')).toHaveTextContent('Try again in 42 minutes.');
  });
});

describe('New password', () => {
  it.each([
    ['succeeds', 'Home', { token: 'token-1', user: buildUser() }],
    ['fails', 'SignIn', NETWORK_FAILURE],
  ])(
    'after a reset and a sign-in that %s opens %s',
    async (_outcome, expectedRouteName, signInResponse) => {
      mockRoute('POST /auth/password-reset/confirm');
      mockRoute('POST /auth/login', signInResponse);
      await renderSignedOut('NewPassword', { email: EMAIL, code: '481902' });

      await fillField('New password', 'new-password');
      await pressControl('Save and sign in');

      await waitFor(() => expect(getCurrentRoute().name).toBe(expectedRouteName));
    },
  );
});
