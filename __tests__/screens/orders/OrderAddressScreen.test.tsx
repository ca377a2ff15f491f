import { fireEvent, screen } from '@testing-library/react-native';
import { getRequests, mockRoute } from '../../support/mockApi';
import { buildAddress, buildDigitalOrder, buildOrder } from '../../support/orderFixtures';
import { fillField } from '../../support/renderApp';
import { renderOrderForm, submitOrderForm } from '../../support/renderOrderForm';

const ADDRESS_ROUTE = 'PUT /orders/order-1/address';

beforeEach(() => mockRoute('PUT /me/address'));

it("saves the order's address", async () => {
  await renderOrderForm('OrderAddress', buildOrder());

  await fillField('Street address', '1 Main Street');

  expect(await submitOrderForm('Save address', ADDRESS_ROUTE)).toEqual(
    buildAddress({ line1: '1 Main Street' }),
  );
});

it('also saves the address for a member who has none', async () => {
  await renderOrderForm('OrderAddress', buildOrder());

  await submitOrderForm('Save address', ADDRESS_ROUTE);

  expect(getRequests('PUT /me/address')[0].body).toEqual(buildAddress());
});

it('keeps the address off the profile when the member switches that off', async () => {
  await renderOrderForm('OrderAddress', buildOrder());

  fireEvent(await screen.findByLabelText('Use for future orders'), 'valueChange', false);
  await submitOrderForm('Save address', ADDRESS_ROUTE);

  expect(getRequests('PUT /me/address')).toEqual([]);
});

it('offers no choice of country for a domestic order', async () => {
  await renderOrderForm('OrderAddress', buildOrder({ shippingCountries: ['US'] }));

  expect(await screen.findByText('United States')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

it("suggests the account's email for a digital order", async () => {
  await renderOrderForm('OrderAddress', buildDigitalOrder({ deliveryEmail: null }));

  expect(await submitOrderForm('Save email', ADDRESS_ROUTE)).toEqual({
    deliveryEmail: 'sam@example.com',
  });
});
