import { act, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { navigationRef } from '../../src/navigation/stack';
import { buildListing, buildUser } from '../support/fixtures';
import { mockRoute } from '../support/mockApi';
import { fillField, getCurrentRoute, pressControl, renderApp } from '../support/renderApp';

const ID = '0b9f6c1e-5d0a-4a52-9a54-0c7f0f0e8a11';

const getStackNames = () => navigationRef.getRootState().routes.map(route => route.name);

async function receiveLink(url) {
  const listeners = Linking.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach(listener => listener({ url })));
}

beforeEach(() => {
  Linking.addEventListener.mockClear();
  Linking.getInitialURL.mockResolvedValue(null);
});

it.each([
  [`spotlot://listings/${ID}`, { name: 'ListingDetail', params: { listingId: ID } }],
  [
    `spotlot://listings/${ID.toUpperCase()}/?source=mail`,
    { name: 'ListingDetail', params: { listingId: ID } },
  ],
  [`spotlot://listings/${ID}/certificate`, { name: 'Certificate', params: { listingId: ID } }],
  [`spotlot://orders/${ID}`, { name: 'OrderDetail', params: { orderId: ID } }],
])('opens %s while the app is running', async (url, expectedRoute) => {
  await renderApp();

  await receiveLink(url);

  await waitFor(() => expect(getCurrentRoute()).toMatchObject(expectedRoute));
});

it('puts the tabs below a link that starts the app', async () => {
  Linking.getInitialURL.mockResolvedValue(`spotlot://orders/${ID}`);

  await renderApp();

  await waitFor(() => expect(getStackNames()).toEqual(['Tabs', 'OrderDetail']));
});

it('opens a link once the member has signed in', async () => {
  mockRoute('POST /auth/login', { token: 'token-1', user: buildUser() });
  await renderApp(undefined, undefined, { user: null });
  await receiveLink(`spotlot://listings/${ID}`);

  await fillField('Email', 'sam@example.com');
  await fillField('Password', 'correct-password');
  await pressControl('Sign in');

  await waitFor(() => expect(getStackNames()).toEqual(['Tabs', 'ListingDetail']));
});

it('does not reopen the launch link after an error on its screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  Linking.getInitialURL.mockResolvedValue(`spotlot://listings/${ID}`);
  mockRoute(`GET /listings/${ID}`, buildListing({ seller: null }));
  await renderApp();

  await pressControl('Restart Spotlot');

  expect(getStackNames()).toEqual(['Tabs']);
});

it.each(['spotlot://wallet', 'spotlot://listings/..%2Fme', 'spotlot://listings/%'])(
  'ignores %s',
  async url => {
    await renderApp();

    await receiveLink(url);

    expect(getStackNames()).toEqual(['Tabs']);
  },
);
