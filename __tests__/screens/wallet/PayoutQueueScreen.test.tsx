import { screen } from '@testing-library/react-native';
import { buildPage, buildUser } from '../../support/fixtures';
import { createErrorResponse, getRequests, mockRoute } from '../../support/mockApi';
import { fillField, pressControl, renderApp } from '../../support/renderApp';
import { buildQueuedPayout } from '../../support/walletFixtures';

const RELEASE_ROUTE = 'POST /staff/payouts/payout-1/release';
const REJECT_ROUTE = 'POST /staff/payouts/payout-1/reject';

function renderQueue(overrides = {}) {
  mockRoute('GET /staff/payouts', buildPage([buildQueuedPayout(overrides)]));
  return renderApp('PayoutQueue', undefined, { user: buildUser({ isReviewer: true }) });
}

it('removes a released payout from the queue', async () => {
  mockRoute(RELEASE_ROUTE);
  await renderQueue();
  await pressControl('Release');
  mockRoute('GET /staff/payouts', buildPage([]));

  await pressControl('Release payout');

  expect(await screen.findByText('No payouts to review')).toBeOnTheScreen();
  expect(getRequests(RELEASE_ROUTE)).toHaveLength(1);
});

it('sends the reason for a rejection', async () => {
  mockRoute(REJECT_ROUTE);
  await renderQueue();
  await pressControl('Reject');
  await fillField('Reason', 'Contact support.');

  await pressControl('Reject payout');

  expect(await screen.findByText('Payout rejected')).toBeOnTheScreen();
  expect(getRequests(REJECT_ROUTE)[0].body).toEqual({ reason: 'Contact support.' });
});

it('says when another reviewer decided first', async () => {
  mockRoute(RELEASE_ROUTE, createErrorResponse(409, 'payout_already_decided', 'Already decided.'));
  await renderQueue();
  await pressControl('Release');

  await pressControl('Release payout');

  expect(await screen.findByText('Already decided.')).toBeOnTheScreen();
});

it('disables a blocked release and gives the reason', async () => {
  await renderQueue({ canRelease: false, blockedReason: 'This member is suspended.' });

  expect(await screen.findByText('This member is suspended.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Release' })).toBeDisabled();
});

it('says that a closing payout belongs to a deleted account', async () => {
  await renderQueue({ kind: 'closing' });

  await pressControl('Release');

  expect(await screen.findByText(/balance of a deleted account/)).toBeOnTheScreen();
});
