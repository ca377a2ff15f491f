import { screen, waitFor } from '@testing-library/react-native';
import { buildPage, buildUser } from '../../support/fixtures';
import { createErrorResponse, getRequests, mockRoute } from '../../support/mockApi';
import { buildDisputeReview } from '../../support/orderFixtures';
import { fillField, getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';

function renderQueue(orders) {
  mockRoute('GET /staff/disputes', buildPage(orders));
  return renderApp('DisputeQueue', undefined, { user: buildUser({ isReviewer: true }) });
}

async function openDispute(review = buildDisputeReview()) {
  mockRoute('GET /staff/disputes/order-1', review);
  await renderQueue([review.order]);
  await pressControl(/Rookie card/);
}

it('shows how long each dispute has waited', async () => {
  const { order } = buildDisputeReview();
  await renderQueue([
    { ...order, dispute: { ...order.dispute, createdAt: '2027-01-09T13:30:00.000Z' } },
  ]);

  expect(await screen.findByText('Waiting 1d 3h')).toBeOnTheScreen();
});

it('says when the queue is empty', async () => {
  await renderQueue([]);

  expect(await screen.findByText('No open disputes')).toBeOnTheScreen();
});

it.each([
  ['dismiss', 'Dismiss', 'Dismiss dispute'],
  ['refund', 'Cancel and refund', 'Refund $500.00'],
])(
  'sends %s with the reason and the status that the reviewer saw',
  async (action, label, confirmLabel) => {
    const route = `POST /staff/disputes/order-1/${action}`;
    mockRoute(route);
    await openDispute();

    await pressControl(label);
    await fillField('Reason', 'Checked the photos.');
    await pressControl(confirmLabel);

    await waitFor(() => expect(getCurrentRoute().name).toBe('DisputeQueue'));
    expect(getRequests(route)[0].body).toEqual({
      reason: 'Checked the photos.',
      orderStatus: 'shipped',
    });
  },
);

it('explains that another reviewer decided first', async () => {
  mockRoute(
    'POST /staff/disputes/order-1/dismiss',
    createErrorResponse(409, 'dispute_closed', 'This dispute is already closed.'),
  );
  await openDispute();

  await pressControl('Dismiss');
  await pressControl('Dismiss dispute');

  expect(await screen.findByRole('alert')).toHaveTextContent('This dispute is already closed.');
});

it('offers no decision to a reviewer with a conflict of interest', async () => {
  await openDispute(buildDisputeReview({ hasConflictOfInterest: true, canDecide: false }));

  await screen.findByText(/another reviewer has to decide/);

  expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
});
