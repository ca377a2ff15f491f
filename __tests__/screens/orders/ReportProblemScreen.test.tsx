import { screen } from '@testing-library/react-native';
import { createErrorResponse, mockRoute } from '../../support/mockApi';
import { buildShippedOrder } from '../../support/orderFixtures';
import { fillField, pressControl } from '../../support/renderApp';
import { renderOrderForm, submitOrderForm } from '../../support/renderOrderForm';

const DISPUTE_ROUTE = 'POST /orders/order-1/dispute';

beforeEach(() => renderOrderForm('ReportProblem', buildShippedOrder()));

it('sends the category and the description', async () => {
  await pressControl('It arrived damaged', 'radio');
  await fillField('What happened?', 'The case is cracked.');

  expect(await submitOrderForm('Send report', DISPUTE_ROUTE)).toEqual({
    category: 'damaged',
    description: 'The case is cracked.',
  });
});

it('asks for both answers', async () => {
  await pressControl('Send report');

  expect(await screen.findByText('Choose what went wrong.')).toBeOnTheScreen();
  expect(screen.getByText('Tell us what happened.')).toBeOnTheScreen();
});

it('confirms a report that an earlier attempt stored', async () => {
  mockRoute(DISPUTE_ROUTE, createErrorResponse(409, 'already_disputed', 'Already reported.'));
  await pressControl('It arrived damaged', 'radio');
  await fillField('What happened?', 'The case is cracked.');

  await pressControl('Send report');

  expect(await screen.findByText(/^Report sent/)).toBeOnTheScreen();
});
