import { screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../support/fixtures';
import { createErrorResponse, mockRoute } from '../../support/mockApi';
import { fillField, getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';

const NOT_FOUND_MESSAGE = 'No member has that handle or email.';

async function lookUpMember(handleOrEmail: string) {
  mockRoute('POST /staff/members/lookup', ({ body }) =>
    body.handleOrEmail === 'vault@example.com'
      ? { id: 'seller-1', handle: 'cardvault' }
      : createErrorResponse(404, 'not_found', NOT_FOUND_MESSAGE, {
          handleOrEmail: NOT_FOUND_MESSAGE,
        }),
  );
  await renderApp('MemberLookup', undefined, { user: buildUser({ isReviewer: true }) });
  await fillField('Handle or email', handleOrEmail);
  await pressControl('Find member');
}

it('opens the member that the server finds', async () => {
  await lookUpMember('vault@example.com');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'MemberDetail',
      params: { userId: 'seller-1' },
    }),
  );
});

it('keeps the typed text when no member matches', async () => {
  await lookUpMember('nobody');

  await screen.findByText(NOT_FOUND_MESSAGE);
  expect(screen.getByLabelText('Handle or email')).toHaveDisplayValue('nobody');
});

it('asks for a value when the field is empty', async () => {
  await lookUpMember('');

  expect(await screen.findByText('Enter a handle or email.')).toBeOnTheScreen();
});
