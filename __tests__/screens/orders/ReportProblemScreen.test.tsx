import { screen } from '@testing-library/react-native';
import { buildShippedOrder } from '../../support/orderFixtures';
import { fillField, pressControl } from '../../support/renderApp';
import { renderOrderForm, submitOrderForm } from '../../support/renderOrderForm';

beforeEach(() => renderOrderForm('ReportProblem', buildShippedOrder()));

it('sends the category and the description', async () => {
  await pressControl('It arrived damaged', 'radio');
  await fillField('What happened?', 'The case is cracked.');

  expect(await submitOrderForm('Send report', 'POST /orders/order-1/dispute')).toEqual({
    category: 'damaged',
    description: 'The case is cracked.',
  });
});

it('asks for both answers', async () => {
  await pressControl('Send report');

  expect(await screen.findByText('Choose what went wrong.')).toBeOnTheScreen();
  expect(screen.getByText('Tell us what happened.')).toBeOnTheScreen();
});
