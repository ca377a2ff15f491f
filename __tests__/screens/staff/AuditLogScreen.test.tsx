import { screen } from '@testing-library/react-native';
import { buildPage, buildUser } from '../../support/fixtures';
import { mockRoute } from '../../support/mockApi';
import { renderApp } from '../../support/renderApp';
import { buildStaffAction } from '../../support/staffFixtures';

it.each([
  ['the type', { type: 'draw_retried' }, 'Retried a draw'],
  ['the actor', { actor: { id: 'reviewer-2', handle: 'jordan' } }, 'By @jordan'],
  ['the reason', { reason: 'Counterfeit items' }, 'Counterfeit items'],
  ['the listing', { member: null, listingTitle: 'Rookie card' }, 'Rookie card'],
  ['the deleted member', { member: { id: 'user-2', handle: null } }, 'Former member'],
])('shows %s of an action', async (_fieldName, overrides, expectedText) => {
  mockRoute('GET /staff/actions', buildPage([buildStaffAction(overrides)]));

  await renderApp('AuditLog', undefined, { user: buildUser({ isReviewer: true }) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
