import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { buildUser } from '../../support/fixtures';
import { openDetailsStep, openPricingStep, restartOnListingForm } from '../../support/listingForm';
import { createErrorResponse, getRequests, mockRoute } from '../../support/mockApi';
import { fillField, pressControl, renderApp } from '../../support/renderApp';
import { buildEstimate } from '../../support/sellingFixtures';

const LOW_PRICE_MESSAGE = 'The Buy It Now price must be at least $500.00.';

async function enterLowBuyItNowPrice() {
  const refusal = createErrorResponse(400, 'invalid_input', LOW_PRICE_MESSAGE, {
    binPriceCents: LOW_PRICE_MESSAGE,
  });
  await openPricingStep();
  mockRoute('GET /listings/estimate', ({ query }) =>
    query.binPriceCents ? refusal : buildEstimate({ buyItNow: null }),
  );
  await fillField('Total price', '500');
  await fillField('Buy It Now price', '5');
  await screen.findByText(LOW_PRICE_MESSAGE);
}

it('tells a suspended member before they fill in the form', async () => {
  const user = buildUser({ suspensionReason: 'Counterfeit items.' });

  await renderApp('CreateListing', undefined, { user });

  expect(await screen.findByText('Your account is suspended')).toBeOnTheScreen();
});

it('shows what is missing beside each detail field', async () => {
  await openDetailsStep();

  await pressControl('Continue');

  const alerts = await screen.findAllByRole('alert');
  expect(alerts.map(alert => alert.props.children)).toEqual([
    'Enter a title.',
    'Choose a category.',
    'Enter the condition.',
  ]);
});

it("removes a field's error once it is edited", async () => {
  await openDetailsStep();
  await pressControl('Continue');
  await screen.findByText('Enter a title.');

  await fillField('Title', 'Signed puck');

  expect(screen.queryByText('Enter a title.')).toBeNull();
});

it("fills the condition from the category's presets", async () => {
  await openDetailsStep();

  await pressControl('Electronics', 'radio');
  await pressControl('Open box', 'radio');

  expect(screen.getByLabelText('Condition')).toHaveDisplayValue('Open box');
});

it("takes a ticket's event date from the platform picker", async () => {
  await openDetailsStep();
  await pressControl('Tickets', 'radio');
  await pressControl('Add event date');

  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date('2027-03-02T00:30:00Z'));

  expect(await screen.findByText('Mar 1, 2027, 7:30 PM')).toBeOnTheScreen();
});

it('opens the previous step on Android Back', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openPricingStep();
  await screen.findByText('Set your price');
  const [, handleBackPress] = addEventListener.mock.lastCall;

  act(() => handleBackPress());

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Signed puck');
});

it('restores the form and its step after a restart', async () => {
  const device = await openDetailsStep();
  await fillField('Title', 'Signed puck');

  await restartOnListingForm(device, 'Signed puck');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Signed puck');
});

it('empties a restored form on Start over', async () => {
  await restartOnListingForm(await openPricingStep(), 'Signed puck');

  await pressControl('Start over');
  await pressControl('Discard and start over');

  expect(await screen.findByText('Add up to 8 photos')).toBeOnTheScreen();
});

it('requests the estimate for a typed amount in cents', async () => {
  await openPricingStep();

  await fillField('Total price', '1 250,50');

  await waitFor(() =>
    expect(getRequests('GET /listings/estimate')[0].query).toEqual({
      totalPriceCents: '125050',
      spotCount: '10',
    }),
  );
});

it('shows both earnings estimates', async () => {
  await openPricingStep();

  await fillField('Total price', '500');
  await fillField('Buy It Now price', '560');

  expect(await screen.findByText('$435.00')).toBeOnTheScreen();
  expect(await screen.findByText('$487.20')).toBeOnTheScreen();
});

it('repeats the estimate below the price, where the keyboard does not cover it', async () => {
  await openPricingStep();

  await fillField('Total price', '500');

  expect(await screen.findByText('You earn $435.00')).toBeOnTheScreen();
});

it('explains a rounding surplus', async () => {
  await openPricingStep();
  mockRoute('GET /listings/estimate', buildEstimate({ roundingSurplusCents: 20 }));

  await fillField('Total price', '100');

  expect(await screen.findByText(/buyers pay \$0\.20 more/)).toBeOnTheScreen();
});

it('keeps the main estimate while the Buy It Now price is too low', async () => {
  await enterLowBuyItNowPrice();

  expect(await screen.findByText('$435.00')).toBeOnTheScreen();
});

it('stays on Pricing while the server refuses the prices', async () => {
  await enterLowBuyItNowPrice();

  await pressControl('Review listing');

  expect(
    await screen.findByRole('button', { name: 'Review listing', busy: false }),
  ).toBeOnTheScreen();
});

it('keeps an amount with three decimals and explains it', async () => {
  await openPricingStep();
  await fillField('Total price', '12.505');

  await pressControl('Review listing');

  expect(await screen.findByText(/at most two decimals/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Total price')).toHaveDisplayValue('12.505');
});
