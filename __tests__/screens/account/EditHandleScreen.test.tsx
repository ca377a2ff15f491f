import { screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../support/fixtures';
import { createErrorResponse, mockRoute } from '../../support/mockApi';
import { fillField, getCurrentRoute, pressControl, renderTab } from '../../support/renderApp';

async function typeHandle(handle: string) {
  await renderTab('Profile');
  await pressControl('Edit handle');
  await fillField('Handle', handle);
}

async function submitHandle(handle: string) {
  await typeHandle(handle);
  await pressControl('Save handle');
}

it.each(['cardvault', ' @cardvault '])(
  'shows @cardvault on Profile after saving %j',
  async text => {
    mockRoute('PATCH /me', ({ body }) => buildUser(body));

    await submitHandle(text);
    await waitFor(() => expect(getCurrentRoute().name).toBe('Profile'));

    expect(await screen.findByText('@cardvault')).toBeOnTheScreen();
  },
);

it('keeps a taken handle beside its message', async () => {
  const message = 'That handle is taken.';
  mockRoute('PATCH /me', createErrorResponse(409, 'handle_taken', message, { handle: message }));

  await submitHandle('cardvault');

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('cardvault');
});

it('asks before discarding a typed handle', async () => {
  await typeHandle('cardvault');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
