import { screen, waitFor } from '@testing-library/react-native';
import { buildDeletionPreview } from '../../support/accountFixtures';
import { createErrorResponse, mockRoute } from '../../support/mockApi';
import { getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';

function renderPreview(overrides = {}) {
  mockRoute('GET /me/deletion-preview', buildDeletionPreview(overrides));
  return renderApp('DeleteAccount', undefined, { previousRoutes: [{ name: 'Tabs' }] });
}

async function confirmDeletion() {
  await renderPreview();
  await pressControl('Delete my account');
  await pressControl('Delete forever');
}

it.each([
  [{ liveListingCount: 2 }, 'Cancels 2 live listings'],
  [{ balanceCents: 12_000 }, 'Your $120.00 goes by PayPal to sam@example.com after a staff check.'],
  [{ balanceCents: 0 }, 'Your balance is $0.00, so there is nothing to pay out.'],
  [{ blocksSignup: true }, 'Keeps your restriction'],
])('for %j says first: %s', async (overrides, expectedText) => {
  await renderPreview(overrides);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('is disabled while the member has active spots', async () => {
  await renderPreview({ canDelete: false, activeSpotCount: 3 });
  await screen.findByText('3 active spots');

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

it('leads from an open order to Orders', async () => {
  await renderPreview({ canDelete: false, openOrderCount: 1 });

  await pressControl(/^1 open order/);

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'Activity', params: { section: 'orders' } }),
  );
});

it('returns to Sign-in after the deletion', async () => {
  mockRoute('DELETE /me');

  await confirmDeletion();

  await waitFor(() => expect(getCurrentRoute().name).toBe('SignIn'));
});

it('shows the reason for a refusal', async () => {
  const message = "You can't delete your account while you have 1 open order.";
  mockRoute('DELETE /me', createErrorResponse(409, 'deletion_blocked', message));

  await confirmDeletion();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('repeats where the balance goes in the confirmation', async () => {
  await renderPreview({ balanceCents: 12_000 });

  await pressControl('Delete my account');

  expect(
    await screen.findByText(/^Your \$120\.00 goes by PayPal.+can't be restored/),
  ).toBeOnTheScreen();
});
