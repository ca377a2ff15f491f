import { buildUser } from '../../__tests__/support/fixtures';
import {
  buildAddress,
  buildDeliveredOrder,
  buildDigitalOrder,
  buildDispute,
  buildOrder,
  buildShippedOrder,
  toSellerView,
} from '../../__tests__/support/orderFixtures';
import { getControl, getField } from '../support/app';
import type { ScreenDefinition } from '../support/screenStates';

const ORDER_ROUTE = 'GET /orders/order-1';
const params = { orderId: 'order-1' };

export const screens: ScreenDefinition[] = [
  {
    name: 'shipping-address',
    route: 'ShippingAddress',
    user: buildUser({ address: buildAddress() }),
    states: {
      empty: { user: buildUser({ country: 'CA', currency: 'CAD' }) },
      'field-errors': {
        responses: {
          'PUT /me/address': {
            httpStatus: 400,
            code: 'invalid_input',
            message: 'Check the address.',
            fieldErrors: {
              region: 'Enter a province or territory, like ON or Ontario.',
              postalCode: 'Enter a postal code like K1A 0B1.',
            },
          },
        },
        async prepare(page) {
          await getControl(page, 'Canada', 'radio').click();
          await getControl(page, 'Save address').click();
        },
      },
      discard: {
        async prepare(page) {
          await getField(page, 'City').fill('Albany');
          await getControl(page, 'Back').click();
        },
      },
    },
  },
  {
    name: 'order-address',
    route: 'OrderAddress',
    params,
    responses: { [ORDER_ROUTE]: buildOrder() },
    states: { digital: { responses: { [ORDER_ROUTE]: buildDigitalOrder() } } },
  },
  {
    name: 'ship-order',
    route: 'ShipOrder',
    params,
    responses: { [ORDER_ROUTE]: toSellerView(buildOrder()) },
    states: {
      carriers: { prepare: page => getControl(page, 'Carrier: Choose').click() },
      'field-errors': { prepare: page => getControl(page, 'Mark as shipped').click() },
      digital: { responses: { [ORDER_ROUTE]: toSellerView(buildDigitalOrder()) } },
      disputed: {
        responses: { [ORDER_ROUTE]: toSellerView(buildOrder({ dispute: buildDispute() })) },
      },
      correction: { responses: { [ORDER_ROUTE]: toSellerView(buildShippedOrder()) } },
    },
  },
  {
    name: 'rate-seller',
    route: 'RateSeller',
    params,
    responses: { [ORDER_ROUTE]: buildDeliveredOrder() },
    prepare: page => getControl(page, '4 stars', 'radio').click(),
    states: { 'field-errors': { prepare: page => getControl(page, 'Submit rating').click() } },
  },
  {
    name: 'report-problem',
    route: 'ReportProblem',
    params,
    responses: { [ORDER_ROUTE]: buildShippedOrder() },
    states: { 'field-errors': { prepare: page => getControl(page, 'Send report').click() } },
  },
];
