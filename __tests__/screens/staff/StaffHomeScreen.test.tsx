import { screen } from '@testing-library/react-native';
import { buildUser } from '../../support/fixtures';
import { mockRoute } from '../../support/mockApi';
import { getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';

function renderStaffHome(counts = {}) {
  mockRoute('GET /staff/queues', {
    listingCount: 0,
    payoutCount: 0,
    disputeCount: 0,
    failingDrawCount: 0,
    ...counts,
  });
  return renderApp('StaffHome', undefined, { user: buildUser({ isReviewer: true }) });
}

it('adds up the waiting items', async () => {
  await renderStaffHome({ listingCount: 8, payoutCount: 4, disputeCount: 2, failingDrawCount: 1 });

  expect(await screen.findByText('15 items')).toBeOnTheScreen();
});

it("shows a queue's count on its row", async () => {
  await renderStaffHome({ listingCount: 8, disputeCount: 2 });

  expect(await screen.findByRole('button', { name: /Disputes/ })).toHaveTextContent(/2$/);
});

it('says when every queue is empty', async () => {
  await renderStaffHome();

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

it.each([
  ['Review queue', 'ReviewQueue'],
  ['Payouts', 'PayoutQueue'],
  ['Disputes', 'DisputeQueue'],
  ['Failing draws', 'FailingDraws'],
  ['Find a member', 'MemberLookup'],
  ['Audit log', 'AuditLog'],
])('links %s to %s', async (label, expectedRouteName) => {
  await renderStaffHome();

  await pressControl(new RegExp(label));

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});
