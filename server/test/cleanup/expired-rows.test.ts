import { describe, expect, it } from 'vitest';
import { passwordResets, sessions } from '../../src/db/schema/accounts.js';
import { idempotencyKeys, rateLimits } from '../../src/db/schema/requests.js';
import { holdPeriods } from '../../src/db/schema/spots.js';
import { deleteExpiredRows } from '../../src/features/cleanup/delete-expired-rows.js';
import { receiveResetCode } from '../support/accounts.js';
import { createLiveListing, createRange, holdSpots } from '../support/listings.js';
import { clock, db, dependencies } from '../support/test-server.js';
import { createUser } from '../support/users.js';

async function createIdempotencyKey() {
  const { client } = await createUser();
  await client
    .post('/wallet/topups')
    .set('Idempotency-Key', 'key')
    .send({ amount: 1_000, method: 'card' })
    .expect(200);
}

async function createHoldPeriod() {
  await holdSpots(await createUser(), await createLiveListing(), [1]).expect(200);
}

async function createResetCode() {
  await receiveResetCode(await createUser());
}

async function createRateLimit() {
  await db.insert(rateLimits).values({ key: 'key', expire: Date.parse('2027-01-10T12:15:00Z') });
}

describe.each([
  ['a session', '2027-02-09T12:00:00Z', sessions, createUser],
  ['an idempotency key', '2027-02-09T12:00:00Z', idempotencyKeys, createIdempotencyKey],
  ['a hold period', '2027-01-10T13:05:00Z', holdPeriods, createHoldPeriod],
  ['a reset code', '2027-01-10T12:15:00Z', passwordResets, createResetCode],
  ['a 15-minute rate limit', '2027-01-10T12:15:00Z', rateLimits, createRateLimit],
])('%s from noon on January 10', (_description, deletionTime, table, createRow) => {
  it(`is deleted at ${deletionTime}`, async () => {
    await createRow();

    clock.setTime(deletionTime);
    await deleteExpiredRows(dependencies);

    expect(await db.$count(table)).toBe(0);
  });

  it('is kept until then', async () => {
    await createRow();

    clock.setTime(deletionTime);
    clock.advanceMilliseconds(-1);
    await deleteExpiredRows(dependencies);

    expect(await db.$count(table)).toBe(1);
  });
});

it('deletes at most 1,000 rows of a table in one batch', async () => {
  await db
    .insert(rateLimits)
    .values(createRange(1, 1_001).map(index => ({ key: `key-${index}`, expire: 0 })));

  await deleteExpiredRows(dependencies);

  expect(await db.$count(rateLimits)).toBe(1);
});
