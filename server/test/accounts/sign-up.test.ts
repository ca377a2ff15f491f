import { expect, it } from 'vitest';
import { users } from '../../src/db/schema/accounts.js';
import { signUp } from '../support/accounts.js';
import { clock, db, dependencies } from '../support/test-server.js';
import { createUser, getJson } from '../support/users.js';

const ELIGIBILITY_ERROR = {
  code: 'not_eligible',
  message: 'Must be 18+ and live in Canada or the US.',
};

it('starts a new account with an empty wallet', async () => {
  const user = await createUser();

  expect(await getJson(user, '/wallet')).toMatchObject({
    balanceCents: 0,
    pendingEarningsCents: 0,
    withdrawableCents: 0,
  });
});

it.each([
  ['CA', 'CAD'],
  ['US', 'USD'],
])('gives a member in %s the currency %s', async (country, expectedCurrency) => {
  expect((await createUser({ country })).currency).toBe(expectedCurrency);
});

it('refuses a 17-year-old without creating an account', async () => {
  await signUp({ dob: '2009-06-15' }).expect(403, ELIGIBILITY_ERROR);

  expect(await db.$count(users)).toBe(0);
});

it.each(['GB', 'OTHER'])('refuses the country %s', async country => {
  await signUp({ country }).expect(403, ELIGIBILITY_ERROR);
});

it('refuses an 18th birthday that has not begun in Honolulu', async () => {
  clock.setTime('2027-06-15T03:00Z');

  await signUp({ dob: '2009-06-15' }).expect(403);
});

it('accepts an 18th birthday and returns the same date of birth', async () => {
  clock.setTime('2027-06-15T19:00Z');

  expect((await createUser({ dob: '2009-06-15' })).dob).toBe('2009-06-15');
});

it.each([
  ['2026-02-28T20:00Z', 403],
  ['2026-03-01T20:00Z', 200],
])('answers someone born on February 29, 2008 at %s with %i', async (time, expectedStatus) => {
  clock.setTime(time);

  await signUp({ dob: '2008-02-29' }).expect(expectedStatus);
});

it.each([
  ['email', 'sam@', 'Enter a valid email address.'],
  ['password', 'short', 'Use 8 to 128 characters.'],
  ['password', 'x'.repeat(129), 'Use 8 to 128 characters.'],
  ['dob', '1990-02-30', 'Enter a real date of birth.'],
])('names an invalid %s', async (fieldName, value, expectedMessage) => {
  const { body } = await signUp({ [fieldName]: value }).expect(400);

  expect(body.fieldErrors).toEqual({ [fieldName]: expectedMessage });
});

it('refuses an email that differs from an existing one only in case', async () => {
  await createUser({ email: 'sam@example.com' });

  const { body } = await signUp({ email: 'Sam@Example.com' }).expect(409);

  expect(body.code).toBe('email_taken');
});

it('generates a handle that reveals nothing of the email', async () => {
  expect((await createUser({ email: 'sam@example.com' })).handle).toMatch(/^member_\d{7}$/);
});

it('ignores a reviewer flag in the request', async () => {
  expect((await createUser({ isReviewer: true })).isReviewer).toBe(false);
});

it('stores the password as an Argon2id hash', async () => {
  await createUser();

  const [user] = await db.select().from(users);
  expect(user.passwordHash).toMatch(/^\$argon2id\$/);
});

it('names the limit when one address signs up too often', async () => {
  dependencies.config.SIGNUPS_PER_HOUR = 1;
  await createUser();

  const { body } = await signUp().expect(429);

  expect(body.message).toContain('The limit is 1 sign-up in 60 minutes.');
});
