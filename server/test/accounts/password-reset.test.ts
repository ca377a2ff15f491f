import { describe, expect, it, vi } from 'vitest';
import { passwordResets, users } from '../../src/db/schema/accounts.js';
import { requestPasswordReset as requestResetFromAddress } from '../../src/features/accounts/reset-password.js';
import {
  failSignIns,
  receiveResetCode,
  requestPasswordReset,
  signIn,
} from '../support/accounts.js';
import { PASSWORD } from '../support/inputs.js';
import { getStatuses, raceOnLock } from '../support/races.js';
import { clock, createClient, db, dependencies, mailer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

const NEW_PASSWORD = 'new-password';

const verifyCode = ({ email }, code) =>
  createClient().post('/auth/password-reset/verify').send({ email, code });

const confirmReset = ({ email }, code, password = NEW_PASSWORD) =>
  createClient().post('/auth/password-reset/confirm').send({ email, code, password });

const getWrongCode = code => (code === '000000' ? '000001' : '000000');

describe('requesting a code', () => {
  it('mails it even when notification emails are off', async () => {
    const user = await createUser({ email: 'sam@example.com' });
    await user.client.patch('/me').send({ isEmailEnabled: false });

    await receiveResetCode({ email: ' Sam@Example.com ' });

    expect(mailer.sentMessages).toMatchObject([
      { to: 'sam@example.com', subject: 'Reset your Spotlot password' },
    ]);
  });

  it('answers 204 and sends nothing for an email without an account', async () => {
    await requestPasswordReset('nobody@example.com').expect(204);

    await receiveResetCode(await createUser({ email: 'sam@example.com' }));
    expect(mailer.sentMessages.map(message => message.to)).toEqual(['sam@example.com']);
  });

  it.each([
    ['fails', () => Promise.reject(new Error('SMTP connection refused'))],
    ['never answers', () => new Promise(() => {})],
  ])('answers 204 when the mail server %s', async (_description, sendMail) => {
    const user = await createUser();
    mailer.sendMail = vi.fn(sendMail);

    await requestPasswordReset(user.email).expect(204);

    await vi.waitFor(() => expect(mailer.sendMail).toHaveBeenCalledOnce());
  });

  it('names the limit when one IP address asks too often', async () => {
    dependencies.config.PASSWORD_RESETS_PER_HOUR = 1;
    await requestPasswordReset('first@example.com').expect(204);

    const { body } = await requestPasswordReset('second@example.com').expect(429);

    expect(body.message).toContain('The limit is 1 reset request in 60 minutes.');
  });

  it('limits one email across IP addresses', async () => {
    dependencies.config.PASSWORD_RESETS_PER_HOUR = 1;
    await requestResetFromAddress(dependencies, 'sam@example.com', '192.0.2.1');

    await requestPasswordReset('sam@example.com').expect(429);
  });

  it('stores a hash instead of the code', async () => {
    await receiveResetCode(await createUser());

    const [reset] = await db.select().from(passwordResets);
    expect(reset.codeHash).toMatch(/^[0-9a-f]{64}$/);
  });
});

describe('using a code', () => {
  it.each([
    [NEW_PASSWORD, 200],
    [PASSWORD, 401],
  ])('answers a later sign-in with %s with %i', async (password, expectedStatus) => {
    const user = await createUser();

    await confirmReset(user, await receiveResetCode(user)).expect(204);

    await signIn(user.email, password).expect(expectedStatus);
  });

  it('revokes every session', async () => {
    const user = await createUser();

    await confirmReset(user, await receiveResetCode(user));

    await user.client.get('/me').expect(401);
  });

  it('ends a lockout after 10 failed sign-ins', async () => {
    const user = await createUser();
    await failSignIns(user.email, 10);

    await confirmReset(user, await receiveResetCode(user));

    await signIn(user.email, NEW_PASSWORD).expect(200);
  });

  it('accepts a code typed with spaces', async () => {
    const user = await createUser();
    const code = await receiveResetCode(user);

    await confirmReset(user, ` ${code.slice(0, 3)} ${code.slice(3)} `).expect(204);
  });

  it('refuses a used code', async () => {
    const user = await createUser();
    const code = await receiveResetCode(user);
    await confirmReset(user, code).expect(204);

    await confirmReset(user, code).expect(400);
  });

  it('keeps the code after a refused password', async () => {
    const user = await createUser();
    const code = await receiveResetCode(user);
    await confirmReset(user, code, 'short').expect(400);

    await confirmReset(user, code).expect(204);
  });

  it("refuses another member's code", async () => {
    const code = await receiveResetCode(await createUser());

    await confirmReset(await createUser(), code).expect(400);
  });

  it('gives the same answer for a wrong code and an unknown email', async () => {
    const user = await createUser();
    const wrongCode = getWrongCode(await receiveResetCode(user));

    const { body } = await confirmReset(user, wrongCode).expect(400);

    await confirmReset({ email: 'nobody@example.com' }, wrongCode).expect(400, body);
  });

  it.each([
    ['2027-01-10T12:14:59.999Z', 204],
    ['2027-01-10T12:15:00.000Z', 400],
  ])('answers a code from 12:00 at %s with %i', async (time, expectedStatus) => {
    const user = await createUser();
    const code = await receiveResetCode(user);

    clock.setTime(time);

    await confirmReset(user, code).expect(expectedStatus);
  });

  it.each([
    [4, 204],
    [5, 400],
  ])('answers the right code after %i wrong ones with %i', async (wrongCount, expectedStatus) => {
    const user = await createUser();
    const code = await receiveResetCode(user);
    for (let attemptIndex = 0; attemptIndex < wrongCount; attemptIndex += 1) {
      await verifyCode(user, getWrongCode(code)).expect(400);
    }

    await verifyCode(user, code).expect(expectedStatus);
    await confirmReset(user, code).expect(expectedStatus);
  });

  it('accepts a new code after the previous one expired', async () => {
    const user = await createUser();
    await receiveResetCode(user);
    clock.advanceMinutes(15);

    await confirmReset(user, await receiveResetCode(user)).expect(204);
  });
});

describe('under concurrency', () => {
  it('compares only 5 of 8 wrong codes', async () => {
    const user = await createUser();
    const wrongCode = getWrongCode(await receiveResetCode(user));

    await raceOnLock(
      tx => tx.select().from(passwordResets).for('update'),
      Array.from({ length: 8 }, () => () => confirmReset(user, wrongCode)),
    );

    expect(await db.select().from(passwordResets)).toMatchObject([{ failedAttemptCount: 5 }]);
  });

  it('accepts one of two uses of a code', async () => {
    const user = await createUser();
    const code = await receiveResetCode(user);

    const responses = await raceOnLock(
      tx => tx.select().from(users).for('update'),
      [() => confirmReset(user, code), () => confirmReset(user, code)],
    );

    expect(getStatuses(responses)).toEqual([204, 400]);
  });
});
