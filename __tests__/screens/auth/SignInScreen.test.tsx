import { screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../support/fixtures';
import {
  createErrorResponse,
  getRequests,
  mockRoute,
  NETWORK_FAILURE,
} from '../../support/mockApi';
import { fillField, getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';

async function submitSignIn() {
  await renderApp('SignIn', undefined, { user: null });
  await fillField('Email', 'sam@example.com');
  await fillField('Password', 'correct-password');
  await pressControl('Sign in');
}

it('opens Home after signing in', async () => {
  mockRoute('POST /auth/login', { token: 'token-1', user: buildUser() });

  await submitSignIn();

  await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
});

it('sends the device details', async () => {
  await submitSignIn();

  await waitFor(() =>
    expect(getRequests('POST /auth/login')[0].body.device).toEqual({ model: 'Test phone' }),
  );
});

it('keeps the form after a wrong password', async () => {
  mockRoute(
    'POST /auth/login',
    createErrorResponse(401, 'invalid_credentials', 'The email or password is not correct.'),
  );

  await submitSignIn();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'The email or password is not correct.',
  );
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
});

it('explains a failed connection', async () => {
  mockRoute('POST /auth/login', NETWORK_FAILURE);

  await submitSignIn();

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn't reach Spotlot/);
});

it.each([
  ['Create an account', 'SignUp'],
  ['Help', 'Help'],
])('leads from "%s" to %s', async (label, expectedRouteName) => {
  await renderApp('SignIn', undefined, { user: null });

  await pressControl(label);

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

it('keeps the keyboard open on the way to the password', async () => {
  await renderApp('SignIn', undefined, { user: null });

  expect(await screen.findByLabelText('Email')).toHaveProp('submitBehavior', 'submit');
});
