import { screen } from '@testing-library/react-native';
import { createErrorResponse, mockRoute } from '../../support/mockApi';
import {
  buildDigitalOrder,
  buildDispute,
  buildOrder,
  buildShippedOrder,
  toSellerView,
} from '../../support/orderFixtures';
import { fillField, pressControl } from '../../support/renderApp';
import { renderOrderForm, submitOrderForm } from '../../support/renderOrderForm';

const SHIP_ROUTE = 'POST /orders/order-1/ship';

const renderShipOrder = order => renderOrderForm('ShipOrder', toSellerView(order));

it('sends the carrier and tracking number', async () => {
  await renderShipOrder(buildOrder());

  await fillField('Tracking number', '1234 5678 9012');
  await pressControl('Carrier: Choose');
  await pressControl('FedEx', 'radio');

  expect(await submitOrderForm('Mark as shipped', SHIP_ROUTE)).toEqual({
    carrier: 'fedex',
    trackingNo: '1234 5678 9012',
  });
});

it('asks for both fields', async () => {
  await renderShipOrder(buildOrder());

  await pressControl('Mark as shipped');

  expect(await screen.findByText('Choose a carrier.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the tracking number.')).toBeOnTheScreen();
});

it('sends a transfer reference for a digital order', async () => {
  await renderShipOrder(buildDigitalOrder());

  await fillField('Transfer reference', 'TM-4471');

  expect(await submitOrderForm('Mark as sent', SHIP_ROUTE)).toEqual({
    carrier: 'digital',
    trackingNo: 'TM-4471',
  });
});

it('keeps the carrier when only the tracking number is corrected', async () => {
  await renderShipOrder(buildShippedOrder());

  await fillField('Tracking number', '1Z000');

  expect(await submitOrderForm('Save correction', SHIP_ROUTE)).toEqual({
    carrier: 'ups',
    trackingNo: '1Z000',
  });
});

it('warns the seller about an open report', async () => {
  await renderShipOrder(buildOrder({ dispute: buildDispute() }));

  expect(await screen.findByText('The buyer reported a problem')).toBeOnTheScreen();
});

it('promises no earnings while a report is open', async () => {
  await renderShipOrder(buildOrder({ dispute: buildDispute() }));

  await screen.findByLabelText('Tracking number');

  expect(screen.queryByText('You earn $435.00')).toBeNull();
});

it("shows the server's refusal", async () => {
  mockRoute(
    SHIP_ROUTE,
    createErrorResponse(409, 'invalid_order_status', 'This order was cancelled.'),
  );
  await renderShipOrder(buildShippedOrder());

  await pressControl('Save correction');

  expect(await screen.findByRole('alert')).toHaveTextContent('This order was cancelled.');
});
