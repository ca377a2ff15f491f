import { expect, it } from 'vitest';
import { sessions } from '../../src/db/schema/accounts.js';
import { failSignIns, signIn } from '../support/accounts.js';
import { PASSWORD } from '../support/inputs.js';
import { clock, db } from '../support/test-server.js';
import { createUser } from '../support/users.js';

it('signs in with an email typed with spaces and capitals', async () => {
  const user = await createUser({ email: 'sam@example.com' });

  const { body } = await signIn(' Sam@Example.com ').expect(200);

  expect(body.user.id).toBe(user.id);
});

it('gives the same answer for a wrong password and an unknown email', async () => {
  const user = await createUser();

  const { body } = await signIn(user.email, 'wrong-password').expect(401);

  await signIn('nobody@example.com').expect(401, body);
});

it('accepts a password whose accents are composed differently', async () => {
  const user = await createUser({ password: 'Montr\u00e9al-1993' });

  await signIn(user.email, 'Montre\u0301al-1993').expect(200);
});

it.each([
  [9, 200],
  [10, 429],
])(
  'answers the right password after %i failed sign-ins with %i',
  async (attemptCount, expectedStatus) => {
    const user = await createUser();
    await failSignIns(user.email, attemptCount);

    await signIn(user.email).expect(expectedStatus);
  },
);

it('stores the device details sent with a sign-in', async () => {
  const user = await createUser();

  await signIn(user.email, PASSWORD, { model: 'Pixel 9' });

  expect(await db.select({ device: sessions.device }).from(sessions)).toContainEqual({
    device: { model: 'Pixel 9' },
  });
});

it('does not store the session token', async () => {
  const user = await createUser();

  expect(JSON.stringify(await db.select().from(sessions))).not.toContain(user.token);
});

it('revokes the session on sign-out', async () => {
  const user = await createUser();

  await user.client.post('/auth/logout').expect(204);

  await user.client.get('/me').expect(401);
});

it.each([
  ['2027-02-09T11:59:59Z', 200],
  ['2027-02-09T12:00:00Z', 401],
])('answers a session from January 10 at %s with %i', async (time, expectedStatus) => {
  const user = await createUser();

  clock.setTime(time);

  await user.client.get('/me').expect(expectedStatus);
});
