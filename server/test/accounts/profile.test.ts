import { expect, it } from 'vitest';
import { createClient, dependencies } from '../support/test-server.js';
import { createUser, getJson } from '../support/users.js';

const updateUser = (user, changes) => user.client.patch('/me').send(changes);

it.each(['sam', 'Sam_K_1993', 'a'.repeat(20)])('changes the handle to %s', async handle => {
  const user = await createUser();

  await updateUser(user, { handle }).expect(200);

  expect((await getJson(user, '/me')).handle).toBe(handle);
});

it.each(['ab', 'a'.repeat(21), 'sam k', 'zoé', 'sam\0', null])(
  'refuses the handle %j',
  async handle => {
    const { body } = await updateUser(await createUser(), { handle }).expect(400);

    expect(body.fieldErrors).toEqual({ handle: 'Use 3 to 20 letters, digits or underscores.' });
  },
);

it("refuses a handle that differs from another member's only in case", async () => {
  await updateUser(await createUser(), { handle: 'cardvault' });

  const { body } = await updateUser(await createUser(), { handle: 'CardVault' }).expect(409);

  expect(body.fieldErrors).toEqual({ handle: 'That handle is taken.' });
});

it('lets a member change the case of their own handle', async () => {
  const user = await createUser();
  await updateUser(user, { handle: 'cardvault' });

  await updateUser(user, { handle: 'CardVault' }).expect(200);
});

it('switches email off and keeps the handle', async () => {
  const user = await createUser();

  const { body } = await updateUser(user, { isEmailEnabled: false }).expect(200);

  expect(body).toMatchObject({ isEmailEnabled: false, handle: user.handle });
});

it('ignores a reviewer flag in the changes', async () => {
  const { body } = await updateUser(await createUser(), { isReviewer: true }).expect(200);

  expect(body.isReviewer).toBe(false);
});

it('gives the configured support address without a session', async () => {
  dependencies.config.SUPPORT_EMAIL = 'help@example.com';

  await createClient().get('/support').expect(200, { email: 'help@example.com' });
});
