import { screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../support/fixtures';
import { createErrorResponse, getRequests, mockRoute } from '../../support/mockApi';
import { buildAddress } from '../../support/orderFixtures';
import { fillField, getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';

const user = buildUser({ address: buildAddress() });

function renderAddressForm(device = {}) {
  mockRoute('PUT /me/address', user);
  const previousRoutes = [{ name: 'Tabs', params: { screen: 'Profile' } }];
  return renderApp('ShippingAddress', undefined, { user, previousRoutes, device });
}

it('saves the edited address and goes back', async () => {
  await renderAddressForm();

  await fillField('City', 'Albany');
  await pressControl('Save address');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Profile'));
  expect(getRequests('PUT /me/address')[0].body).toEqual(buildAddress({ city: 'Albany' }));
});

it('asks for a province and a postal code in Canada', async () => {
  await renderAddressForm();

  await pressControl('Canada', 'radio');

  expect(screen.getByLabelText('Province')).toBeOnTheScreen();
  expect(screen.getByLabelText('Postal code')).not.toHaveProp('keyboardType', 'number-pad');
});

it('shows a field error and keeps what was typed', async () => {
  await renderAddressForm();
  mockRoute(
    'PUT /me/address',
    createErrorResponse(400, 'invalid_input', 'Invalid.', {
      postalCode: 'Enter a ZIP code like 10001.',
    }),
  );

  await fillField('ZIP code', '101');
  await pressControl('Save address');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a ZIP code like 10001.');
  expect(screen.getByLabelText('ZIP code')).toHaveDisplayValue('101');
});

it.each([
  ['Keep editing', 'ShippingAddress'],
  ['Discard', 'Profile'],
])('asks before leaving unsaved changes, and "%s" shows %s', async (label, expectedRouteName) => {
  await renderAddressForm();
  await fillField('City', 'Albany');

  await pressControl('Back');
  await pressControl(label);

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

it('disables saving while offline', async () => {
  await renderAddressForm({ isConnected: false });

  expect(await screen.findByRole('button', { name: 'Save address' })).toBeDisabled();
});
