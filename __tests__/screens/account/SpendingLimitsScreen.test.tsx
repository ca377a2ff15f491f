import { screen, waitFor } from '@testing-library/react-native';
import { buildSpendingLimits } from '../../support/accountFixtures';
import { getRequests, mockRoute, SERVER_ERROR } from '../../support/mockApi';
import { fillField, pressControl, renderApp } from '../../support/renderApp';

const LIMIT = { limitCents: 25_000, remainingCents: 10_000 };
const PENDING_LIMIT = { limitCents: 50_000, effectiveAt: '2027-01-11T12:00:00.000Z' };

function renderLimits(overrides = {}) {
  mockRoute('GET /me/spending-limits', buildSpendingLimits(overrides));
  return renderApp('SpendingLimits');
}

function expectRequestBody(route: string, expectedBody: object) {
  return waitFor(() =>
    expect(getRequests(route).map(request => request.body)).toEqual([expectedBody]),
  );
}

it("shows the last 30 days' top-ups and spending", async () => {
  await renderLimits({ topupCents: 15_000, spentCents: 9_500 });

  expect(await screen.findByText('$150.00')).toBeOnTheScreen();
  expect(screen.getByText('$95.00')).toBeOnTheScreen();
});

describe('the top-up limit', () => {
  it('shows what is left', async () => {
    await renderLimits(LIMIT);

    expect(await screen.findByText('$100.00 left of your $250.00 limit')).toBeOnTheScreen();
  });

  it('is set from a typed amount', async () => {
    await renderLimits();

    await pressControl('Set a limit');
    await fillField('30-day limit', '1 250,50');
    await pressControl('Set limit to $1,250.50');

    await expectRequestBody('PUT /me/topup-limit', { limitCents: 125_050 });
  });

  it('is not removed by an empty amount', async () => {
    await renderLimits(LIMIT);

    await pressControl('Change limit');
    await fillField('30-day limit', '');
    await pressControl('Set limit');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter an amount.');
    expect(getRequests('PUT /me/topup-limit')).toEqual([]);
  });

  it('can be removed', async () => {
    await renderLimits(LIMIT);

    await pressControl('Remove limit');

    await expectRequestBody('PUT /me/topup-limit', { limitCents: null });
  });

  it.each([
    [50_000, /^Your limit rises to \$500\.00 on Jan/],
    [null, /^Your limit ends on Jan/],
  ])('announces a pending change to %s', async (limitCents, expectedText) => {
    await renderLimits({ ...LIMIT, pendingLimit: { ...PENDING_LIMIT, limitCents } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('cancels a pending change by sending the current limit', async () => {
    await renderLimits({ ...LIMIT, pendingLimit: PENDING_LIMIT });

    await pressControl('Cancel change');

    await expectRequestBody('PUT /me/topup-limit', { limitCents: 25_000 });
  });
});

describe('a break', () => {
  async function confirmBreak() {
    await renderLimits();
    await pressControl('30 days', 'radio');
    await pressControl('Start a break');
    await pressControl('Pause for 30 days');
  }

  it('starts with the chosen duration after a confirmation', async () => {
    await confirmBreak();

    await expectRequestBody('POST /me/self-exclusion', { durationDays: 30 });
  });

  it('shows a failure to start', async () => {
    mockRoute('POST /me/self-exclusion', SERVER_ERROR);

    await confirmBreak();

    expect(await screen.findByRole('alert')).toHaveTextContent('Something went wrong on our side.');
  });
});
