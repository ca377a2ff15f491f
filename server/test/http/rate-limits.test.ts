import { afterEach, expect, it, vi } from 'vitest';
import { buildSignUpInput, PASSWORD } from '../support/inputs.js';
import { startExtraInstance } from '../support/instances.js';
import { createClient } from '../support/test-server.js';
import { createUser } from '../support/users.js';

afterEach(() => void vi.useRealTimers());

const signIn = (client, { email }, password = PASSWORD) =>
  client.post('/auth/login').send({ email, password });

const signUp = (client, forwardedFor = '192.0.2.1') =>
  client.post('/auth/signup').set('X-Forwarded-For', forwardedFor).send(buildSignUpInput());

function failSignIns(client, user, attemptCount: number) {
  return Promise.all(
    Array.from({ length: attemptCount }, () => signIn(client, user, 'wrong-password').expect(401)),
  );
}

it('adds up failed sign-ins across two instances', async () => {
  const user = await createUser();
  await failSignIns(createClient(), user, 5);
  await failSignIns(await startExtraInstance(), user, 5);

  await signIn(createClient(), user).expect(429);
});

it.each([
  ['2027-01-10T12:14:59Z', 429],
  ['2027-01-10T12:15:00Z', 200],
])(
  'after 10 failed sign-ins at noon, answers a sign-in at %s with %i',
  async (time, expectedStatus) => {
    const user = await createUser();
    // rate-limiter-flexible reads the system time instead of the injected clock.
    vi.setSystemTime('2027-01-10T12:00:00Z');
    await failSignIns(createClient(), user, 10);

    vi.setSystemTime(time);

    await signIn(createClient(), user).expect(expectedStatus);
  },
);

it('applies the sign-up limit across two instances and names it', async () => {
  const config = { SIGNUPS_PER_HOUR: 1 };
  await signUp(await startExtraInstance({ config })).expect(200);

  const { body } = await signUp(await startExtraInstance({ config })).expect(429);

  expect(body.message).toContain('The limit is 1 sign-up in 60 minutes.');
});

it('ignores X-Forwarded-For when no proxy is trusted', async () => {
  const client = await startExtraInstance({ config: { SIGNUPS_PER_HOUR: 1 } });
  await signUp(client, '192.0.2.1').expect(200);

  await signUp(client, '192.0.2.2').expect(429);
});

it('counts clients behind a trusted proxy separately', async () => {
  const client = await startExtraInstance({
    config: { SIGNUPS_PER_HOUR: 1, TRUSTED_PROXY_COUNT: 1 },
  });
  await signUp(client, '192.0.2.1').expect(200);

  await signUp(client, '192.0.2.2').expect(200);
});

it('ignores addresses that the client put before the entry of the trusted proxy', async () => {
  const client = await startExtraInstance({
    config: { SIGNUPS_PER_HOUR: 1, TRUSTED_PROXY_COUNT: 1 },
  });
  await signUp(client, '192.0.2.1').expect(200);

  await signUp(client, '192.0.2.2, 192.0.2.1').expect(429);
});
