import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { mockRoute, SERVER_ERROR } from '../../support/mockApi';
import { pressControl, renderApp } from '../../support/renderApp';

const mockSupportAddress = () => mockRoute('GET /support', { email: 'help@example.com' });

it.each([
  [/^How selection works/, '4. Check the certificate'],
  [/^Refunds/, 'Where refunds go'],
  [/^Fees and payouts/, 'Getting paid'],
])('opens the article %s offline and signed out', async (rowName, expectedHeading) => {
  await renderApp('Help', undefined, { user: null, device: { isConnected: false } });

  await pressControl(rowName);

  expect(await screen.findByText(expectedHeading)).toBeOnTheScreen();
});

it("opens the mail app with the server's support address", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(undefined);
  mockSupportAddress();
  await renderApp('Help');

  await pressControl('Email support');

  expect(openURL).toHaveBeenCalledWith('mailto:help@example.com');
});

it('repeats the address when the phone has no mail app', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler for mailto'));
  mockSupportAddress();
  await renderApp('Help');

  await pressControl('Email support');

  expect(
    await screen.findByText('No mail app opened. Write to help@example.com.'),
  ).toBeOnTheScreen();
});

it('loads the support address on a retry', async () => {
  mockRoute('GET /support', SERVER_ERROR);
  await renderApp('Help');
  await screen.findByText("Our email address didn't load.");

  mockSupportAddress();
  await pressControl('Try again');

  expect(await screen.findByText('help@example.com')).toBeOnTheScreen();
});
