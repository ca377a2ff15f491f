import { expect, it } from 'vitest';
import { users } from '../../src/db/schema/accounts.js';
import { signIn } from '../support/accounts.js';
import { PASSWORD } from '../support/inputs.js';
import { getStatuses, raceOnLock } from '../support/races.js';
import { createClient } from '../support/test-server.js';
import { createUser } from '../support/users.js';

const NEW_PASSWORD = 'new-password';

const changePassword = (client, overrides = {}) =>
  client.put('/me/password').send({ password: PASSWORD, newPassword: NEW_PASSWORD, ...overrides });

async function createOtherClient(user) {
  return createClient((await signIn(user.email)).body.token);
}

it.each([
  [NEW_PASSWORD, 200],
  [PASSWORD, 401],
])('answers a sign-in with %s after the change with %i', async (password, expectedStatus) => {
  const user = await createUser();

  await changePassword(user.client).expect(204);

  await signIn(user.email, password).expect(expectedStatus);
});

it('keeps the session that made the change', async () => {
  const user = await createUser();

  await changePassword(user.client).expect(204);

  await user.client.get('/me').expect(200);
});

it('revokes the other sessions', async () => {
  const user = await createUser();
  const otherClient = await createOtherClient(user);

  await changePassword(user.client);

  await otherClient.get('/me').expect(401);
});

it('answers a wrong current password with 403', async () => {
  const user = await createUser();

  const { body } = await changePassword(user.client, { password: 'wrong-password' }).expect(403);

  expect(body.fieldErrors).toEqual({ password: 'That password is not correct.' });
});

it('refuses a new password of 7 characters', async () => {
  const user = await createUser();

  const { body } = await changePassword(user.client, { newPassword: '1234567' }).expect(400);

  expect(body.fieldErrors).toEqual({ newPassword: 'Use 8 to 128 characters.' });
});

it('accepts one of two concurrent changes from different sessions', async () => {
  const user = await createUser();
  const clients = [user.client, await createOtherClient(user)];

  const responses = await raceOnLock(
    tx => tx.select().from(users).for('update'),
    clients.map(client => () => changePassword(client)),
  );

  expect(getStatuses(responses)).toEqual([204, 401]);
});
