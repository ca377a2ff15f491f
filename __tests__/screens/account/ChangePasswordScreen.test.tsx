import { screen } from '@testing-library/react-native';
import { createErrorResponse, getRequests, mockRoute } from '../../support/mockApi';
import { fillField, pressControl, renderApp } from '../../support/renderApp';

async function submitPasswords() {
  await renderApp('ChangePassword', undefined, { previousRoutes: [{ name: 'Tabs' }] });
  await fillField('Current password', 'old-password');
  await fillField('New password', 'new-password');
  await pressControl('Save password');
}

it('sends both passwords', async () => {
  mockRoute('PUT /me/password');

  await submitPasswords();
  await screen.findByText('Password changed');

  expect(getRequests('PUT /me/password')[0].body).toEqual({
    password: 'old-password',
    newPassword: 'new-password',
  });
});

it('keeps the form after a wrong current password', async () => {
  const message = 'That password is not correct.';
  mockRoute(
    'PUT /me/password',
    createErrorResponse(403, 'wrong_password', message, { password: message }),
  );

  await submitPasswords();

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('new-password');
});

it('cannot be submitted offline', async () => {
  await renderApp('ChangePassword', undefined, { device: { isConnected: false } });

  expect(await screen.findByRole('button', { name: 'Save password' })).toBeDisabled();
});
