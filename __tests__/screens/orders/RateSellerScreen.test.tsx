import { screen } from '@testing-library/react-native';
import { createErrorResponse, mockRoute, NETWORK_FAILURE } from '../../support/mockApi';
import { buildDeliveredOrder } from '../../support/orderFixtures';
import { fillField, pressControl } from '../../support/renderApp';
import { renderOrderForm, submitOrderForm } from '../../support/renderOrderForm';

const RATING_ROUTE = 'POST /orders/order-1/rating';

beforeEach(() => renderOrderForm('RateSeller', buildDeliveredOrder()));

it('sends the stars and the comment', async () => {
  await pressControl('4 stars', 'radio');
  await fillField('Comment (optional)', 'Well packed.');

  expect(await submitOrderForm('Submit rating', RATING_ROUTE)).toEqual({
    stars: 4,
    comment: 'Well packed.',
  });
});

it('asks for stars', async () => {
  await pressControl('Submit rating');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose 1 to 5 stars.');
});

it('keeps the comment after a failed connection', async () => {
  mockRoute(RATING_ROUTE, NETWORK_FAILURE);
  await pressControl('5 stars', 'radio');
  await fillField('Comment (optional)', 'Well packed.');

  await pressControl('Submit rating');

  await screen.findByText(/couldn't reach Spotlot/);
  expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('Well packed.');
});

it('confirms a rating that an earlier attempt stored', async () => {
  mockRoute(RATING_ROUTE, createErrorResponse(409, 'already_rated', 'Already rated.'));
  await pressControl('5 stars', 'radio');

  await pressControl('Submit rating');

  expect(await screen.findByText('Thanks for your rating')).toBeOnTheScreen();
});
