import { act, screen } from '@testing-library/react-native';
import { buildListing, buildPage, buildUser } from '../../support/fixtures';
import { createErrorResponse, getRequests, mockRoute } from '../../support/mockApi';
import { fillField, pressControl, renderApp } from '../../support/renderApp';
import { buildFailingDraw } from '../../support/staffFixtures';

async function renderFailingDraw(overrides = {}) {
  mockRoute('GET /staff/draws', buildPage([buildFailingDraw(overrides)]));
  const device = await renderApp('FailingDraws', undefined, {
    user: buildUser({ isReviewer: true }),
  });
  await screen.findByText('Rookie card');
  return device;
}

it('shows the last error', async () => {
  await renderFailingDraw({ failureMessage: 'The daily quota is used up' });

  expect(screen.getByText('The daily quota is used up')).toBeOnTheScreen();
});

it('removes a draw whose retry succeeds', async () => {
  mockRoute('POST /staff/draws/listing-1/retry', () =>
    mockRoute('GET /staff/draws', buildPage([])),
  );
  await renderFailingDraw();

  await pressControl('Retry now');

  expect(await screen.findByText('No failing draws')).toBeOnTheScreen();
});

it('shows why a retry was refused', async () => {
  const message = 'This listing has no failed draw to retry.';
  mockRoute(
    'POST /staff/draws/listing-1/retry',
    createErrorResponse(409, 'draw_not_failing', message),
  );
  await renderFailingDraw();

  await pressControl('Retry now');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('disables the retry while offline', async () => {
  const device = await renderFailingDraw();

  act(() => device.setIsConnected(false));

  expect(screen.getByRole('button', { name: 'Retry now' })).toBeDisabled();
});

it('offers no cancellation until the server allows it', async () => {
  await renderFailingDraw({ canCancel: false });

  expect(screen.queryByRole('button', { name: 'Cancel and refund' })).toBeNull();
});

it("leaves the cancellation of the reviewer's own listing to another reviewer", async () => {
  await renderFailingDraw({ sellerId: 'user-1' });

  expect(screen.getByText('By another reviewer')).toBeOnTheScreen();
});

it('leaves a due cancellation to another reviewer when the server refuses it', async () => {
  await renderFailingDraw({ canCancel: false, cancellableAt: '2027-01-01T00:00:00.000Z' });

  expect(screen.getByText('By another reviewer')).toBeOnTheScreen();
});

it('names the listing and the refund total before cancelling', async () => {
  await renderFailingDraw({ canCancel: true });

  await pressControl('Cancel and refund');

  expect(await screen.findByText(/"Rookie card", and \$500\.00 USD goes back/)).toBeOnTheScreen();
});

it('cancels the listing with the typed reason', async () => {
  mockRoute('POST /listings/listing-1/cancel', buildListing({ state: 'cancelled' }));
  await renderFailingDraw({ canCancel: true });

  await pressControl('Cancel and refund');
  await fillField('Reason', 'Provider outage');
  await pressControl('Refund every buyer');

  await screen.findByText('Listing cancelled. Every buyer was refunded.');
  expect(getRequests('POST /listings/listing-1/cancel')).toMatchObject([
    { body: { reason: 'Provider outage' } },
  ]);
});
