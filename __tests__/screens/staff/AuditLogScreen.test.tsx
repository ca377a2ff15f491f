import { screen } from '@testing-library/react-native';
import { buildPage, buildUser } from '../../support/fixtures';
import { mockRoute } from '../../support/mockApi';
import { getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';
import { buildStaffAction } from '../../support/staffFixtures';

function renderStaffAction(overrides) {
  mockRoute('GET /staff/actions', buildPage([buildStaffAction(overrides)]));
  return renderApp('AuditLog', undefined, { user: buildUser({ isReviewer: true }) });
}

it.each([
  ['the type', { type: 'draw_retried' }, 'Retried a draw'],
  ['the actor', { actor: { id: 'reviewer-2', handle: 'jordan' } }, /^By @jordan/],
  ['the reason', { reason: 'Counterfeit items' }, 'Counterfeit items'],
  ['the listing', { member: null, listingTitle: 'Rookie card' }, 'Rookie card'],
  ['the deleted member', { member: { id: 'user-2', handle: null } }, 'Former member'],
])('shows %s of an action', async (_fieldName, overrides, expectedText) => {
  await renderStaffAction(overrides);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['listing_approved', 'ReviewDetail', { listingId: 'subject-1' }],
  ['dispute_dismissed', 'OrderDetail', { orderId: 'subject-1' }],
  ['payout_released', 'MemberDetail', { userId: 'seller-1' }],
])('opens the subject of %s in %s', async (type, name, params) => {
  await renderStaffAction({ type, subjectId: 'subject-1' });

  await pressControl(/By @riley/);

  expect(getCurrentRoute()).toMatchObject({ name, params });
});

it('disables the row of a deleted listing', async () => {
  await renderStaffAction({ type: 'listing_rejected', member: null, listingTitle: null });

  expect(await screen.findByRole('button', { name: /Deleted listing/ })).toBeDisabled();
});
