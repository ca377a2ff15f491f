import { sql } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { runTransaction } from '../../src/db/database.js';
import { rateLimits } from '../../src/db/schema/requests.js';
import { createExtraPool } from '../support/instances.js';
import { db } from '../support/test-server.js';

async function insertRowAndFail(tx) {
  await tx.insert(rateLimits).values({ key: 'uncommitted' });
  throw new Error('The operation failed');
}

function runTransactionWithFailingRollback(pool) {
  return runTransaction(pool, tx =>
    insertRowAndFail(tx).finally(() => {
      vi.spyOn(tx.$client, 'query').mockRejectedValueOnce(new Error('The rollback failed'));
    }),
  );
}

it('rolls back when the operation throws', async () => {
  await expect(runTransaction(db, insertRowAndFail)).rejects.toThrow('The operation failed');

  expect(await db.$count(rateLimits)).toBe(0);
});

it("throws the operation's error when the rollback fails too", async () => {
  await expect(runTransactionWithFailingRollback(db)).rejects.toThrow('The operation failed');
});

it('does not let the next transaction commit the writes of a failed rollback', async () => {
  const pool = createExtraPool({ max: 1 });
  await expect(runTransactionWithFailingRollback(pool)).rejects.toThrow();

  await runTransaction(pool, tx => tx.execute(sql`select 1`));

  expect(await db.$count(rateLimits)).toBe(0);
});

it('does not report success when the operation ignored a failed statement', async () => {
  const transaction = runTransaction(db, tx => tx.execute(sql`select 1 / 0`).catch(() => null));

  await expect(transaction).rejects.toThrow('The transaction was rolled back');
});
