import { expect, it } from 'vitest';
import { runTransaction } from '../../src/db/database.js';
import { signupBlocks } from '../../src/db/schema/accounts.js';
import { deleteExpiredSignupBlocks } from '../../src/features/deletion/delete-expired-blocks.js';
import { postLedgerEntries } from '../../src/features/wallet/ledger.js';
import { deleteAccount, signUp, startSelfExclusion } from '../support/accounts.js';
import { reinstateMember, suspendMember } from '../support/staff.js';
import { clock, db, dependencies } from '../support/test-server.js';
import { createReviewer, createUser } from '../support/users.js';

/** The self-exclusion ends at 12:00 on January 11. */
async function deleteSelfExcludedUser(email: string) {
  const user = await createUser({ email });
  await startSelfExclusion(user, 1);
  await deleteAccount(user).expect(204);
}

it('lets an unrestricted member sign up again', async () => {
  const user = await createUser();

  await deleteAccount(user).expect(204);

  await signUp({ email: user.email }).expect(200);
});

it('keeps no email hash of an unrestricted member', async () => {
  await deleteAccount(await createUser()).expect(204);

  expect(await db.$count(signupBlocks)).toBe(0);
});

it.each([
  ['2027-01-11T11:59:59.999Z', 403],
  ['2027-01-11T12:00:00.000Z', 200],
])("answers a self-excluded member's new sign-up at %s with %i", async (time, expectedStatus) => {
  await deleteSelfExcludedUser('sam@example.com');

  clock.setTime(time);

  await signUp({ email: ' Sam@Example.com ' }).expect(expectedStatus);
});

it('does not name the restriction', async () => {
  await deleteSelfExcludedUser('sam@example.com');

  const { body } = await signUp({ email: 'sam@example.com' });

  expect(body.message).toBe(
    "This email can't be used for a new account right now. Write to support@spotlot.example for help.",
  );
});

it('does not block another email', async () => {
  await deleteSelfExcludedUser('sam@example.com');

  await signUp({ email: 'maya@example.com' }).expect(200);
});

it('blocks a suspended member', async () => {
  const user = await createUser();
  await suspendMember(await createReviewer(), user);
  await deleteAccount(user).expect(204);

  await signUp({ email: user.email }).expect(403);
});

it('ends the block of a suspended member when a reviewer reinstates them', async () => {
  const [user, reviewer] = [await createUser(), await createReviewer()];
  await suspendMember(reviewer, user);
  await deleteAccount(user).expect(204);

  await reinstateMember(reviewer, user).expect(200);

  await signUp({ email: user.email }).expect(200);
});

it('blocks a member with a negative balance', async () => {
  const user = await createUser();
  const reversal = { userId: user.id, type: 'reversal', amountCents: -1, refId: 'reversal-1' };
  await runTransaction(db, tx =>
    postLedgerEntries(tx, [{ ...reversal, createdAt: clock.getCurrentTime() }]),
  );

  await deleteAccount(user).expect(204);

  await signUp({ email: user.email }).expect(403);
});

it('stores the HMAC-SHA256 of the email under EMAIL_HASH_KEY', async () => {
  dependencies.config.EMAIL_HASH_KEY = 'k'.repeat(32);

  await deleteSelfExcludedUser('sam@example.com');

  expect(await db.select().from(signupBlocks)).toMatchObject([
    { emailHash: '4990bb3bf743bbd98f0ca4ab63f02fe795b074b2e7bce8c2ad61763d2d1ad711' },
  ]);
});

it.each([
  ['2027-01-11T11:59:59.999Z', 1],
  ['2027-01-11T12:00:00.000Z', 0],
])('at %s keeps %i email hashes', async (time, expectedCount) => {
  await deleteSelfExcludedUser('sam@example.com');

  clock.setTime(time);
  await deleteExpiredSignupBlocks(dependencies);

  expect(await db.$count(signupBlocks)).toBe(expectedCount);
});
