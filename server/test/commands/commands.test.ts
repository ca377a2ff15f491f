import { spawnSync } from 'node:child_process';
import { beforeEach, describe, expect, it } from 'vitest';
import { getDatabaseUrl } from '../../dev/postgres.js';
import { wallets } from '../../src/db/schema/wallet.js';
import { connectPayPal, createUnconfirmedTopup } from '../support/payments.js';
import { clock, databaseUrl, db } from '../support/test-server.js';
import { createUser, getBalanceCents, getJson } from '../support/users.js';

function runScript(scriptName: string, scriptArguments = [], DATABASE_URL = databaseUrl) {
  return spawnSync('npm', ['run', '--silent', scriptName, '--', ...scriptArguments], {
    env: { ...process.env, DATABASE_URL },
    encoding: 'utf8',
  });
}

it('grants the reviewer flag by email, ignoring case', async () => {
  const user = await createUser({ email: 'sam@example.com' });

  runScript('grant-reviewer', ['Sam@Example.com']);

  expect((await getJson(user, '/me')).isReviewer).toBe(true);
});

it.each([
  [['nobody@example.com'], 'No account has the email nobody@example.com'],
  [[], 'Usage: npm run grant-reviewer -- EMAIL'],
])('fails grant-reviewer %j with "%s"', (scriptArguments, message) => {
  expect(runScript('grant-reviewer', scriptArguments)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(message),
  });
});

it('reports a balanced ledger', async () => {
  await createUser({ balanceCents: 1_000 });

  expect(runScript('audit-ledger')).toMatchObject({ status: 0, stdout: 'The ledger balances.\n' });
});

it('fails the audit and names the wallet that differs by one cent', async () => {
  const user = await createUser({ balanceCents: 1_000 });
  await db.update(wallets).set({ balanceCents: 1_001 });

  expect(runScript('audit-ledger')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`wallet ${user.id}: expected 1000, actual 1001`),
  });
});

it('names DATABASE_URL when it is empty', () => {
  expect(runScript('audit-ledger', [], '').stderr).toContain('DATABASE_URL: missing');
});

it('names DATABASE_URL when the connection fails', () => {
  const { stderr } = runScript('audit-ledger', [], getDatabaseUrl('spotlot_test_missing'));

  expect(stderr).toContain('The database at DATABASE_URL is unavailable');
});

describe('settle-transaction', () => {
  let user;
  let topup;

  beforeEach(async () => {
    // The command reads the system clock.
    clock.setTime('2020-01-01T00:00:00Z');
    user = await createUser();
    topup = await createUnconfirmedTopup(await connectPayPal(), user);
  });

  it('lists the unconfirmed transactions when it has no arguments', () => {
    expect(runScript('settle-transaction').stdout).toContain(
      `${topup.id}  topup  $50.00 USD  since 2020-01-01T00:00:00.000Z`,
    );
  });

  it('settles the named transaction', async () => {
    runScript('settle-transaction', [topup.id, 'done']);

    expect(await getBalanceCents(user)).toBe(5_000);
  });

  it('prints its usage for an unknown outcome', () => {
    expect(runScript('settle-transaction', [topup.id, 'paid'])).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Usage: npm run settle-transaction'),
    });
  });
});
