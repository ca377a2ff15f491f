import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../support/fixtures';
import { createErrorResponse, getRequests, mockRoute } from '../../support/mockApi';
import { fillField, getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';

const renderSignUp = () => renderApp('SignUp', undefined, { user: null });

async function submitSignUp({ dob = '04/18/1994', country = 'Canada' } = {}) {
  await renderSignUp();
  await fillField('Email', 'maya@example.com');
  await fillField('Password', 'correct-password');
  await fillField('Date of birth', dob);
  if (country !== null) {
    await pressControl(country, 'radio');
  }
  await pressControl('Create account');
}

beforeEach(() => mockRoute('POST /auth/signup', { token: 'token-1', user: buildUser() }));

it('opens Home after signing up', async () => {
  await submitSignUp();

  await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
});

it('sends a pasted date of birth as a calendar date', async () => {
  await submitSignUp({ dob: 'April 18, 1994' });

  await waitFor(() =>
    expect(getRequests('POST /auth/signup')[0].body).toMatchObject({
      dob: '1994-04-18',
      country: 'CA',
    }),
  );
});

it('separates the digits of a typed date of birth', async () => {
  await renderSignUp();

  await userEvent.type(screen.getByLabelText('Date of birth'), '0418199');

  expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue('04 / 18 / 199');
});

it('keeps an impossible date and says what to enter', async () => {
  await submitSignUp({ dob: '02/30/1994' });

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter a real date, like 04 / 18 / 1994.',
  );
  expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue('02/30/1994');
});

it('asks for a country', async () => {
  await submitSignUp({ country: null });

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose your country.');
});

it("names the wallet's currency for the chosen country", async () => {
  await renderSignUp();

  await pressControl('Canada', 'radio');

  expect(await screen.findByText(/Your wallet will be in CAD/)).toBeOnTheScreen();
});

it('shows the eligibility message for another country', async () => {
  const message = 'Must be 18+ and live in Canada or the US.';
  mockRoute('POST /auth/signup', createErrorResponse(403, 'not_eligible', message));

  await submitSignUp({ country: 'Other' });

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

it.each([
  ['Rules', 'Who can join'],
  ['Privacy notice', 'What we store'],
])('opens the %s without a session', async (linkName, expectedHeading) => {
  await renderSignUp();

  await pressControl(linkName, 'link');

  expect(await screen.findByText(expectedHeading)).toBeOnTheScreen();
});
