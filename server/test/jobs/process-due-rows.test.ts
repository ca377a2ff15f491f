import { expect, it, vi } from 'vitest';
import { runTransaction } from '../../src/db/database.js';
import { notifications } from '../../src/db/schema/notifications.js';
import { processDueRows } from '../../src/jobs/process-due-rows.js';
import { addMilliseconds } from '../../src/utils/time.js';
import { createRange } from '../support/listings.js';
import { clock, db, dependencies } from '../support/test-server.js';
import { createUser } from '../support/users.js';

/** Inserts one row for each offset from the current time, and returns their ids. */
async function insertDueRows(offsetsMs: number[]) {
  const user = await createUser();
  const now = clock.getCurrentTime();
  const rows = offsetsMs.map(offsetMs => ({
    userId: user.id,
    kind: 'draw_won',
    body: 'Text',
    emailDueAt: addMilliseconds(now, offsetMs),
    createdAt: now,
  }));
  return (await db.insert(notifications).values(rows).returning()).map(row => row.id);
}

function processBatch(processRow = vi.fn()) {
  return processDueRows(dependencies, {
    dueAtColumn: notifications.emailDueAt,
    retryDelayMs: 60_000,
    processRow,
  });
}

it('processes a row that is due now, but not one that is due 1 ms later', async () => {
  const [dueId] = await insertDueRows([0, 1]);
  const processRow = vi.fn();

  await processBatch(processRow);

  expect(processRow).toHaveBeenCalledExactlyOnceWith(dueId);
});

it('takes the 20 rows that have been due longest', async () => {
  const [, ...oldestIds] = await insertDueRows(createRange(-20, 0).reverse());
  const processRow = vi.fn();

  await processBatch(processRow);

  expect(processRow.mock.calls.flat().sort()).toEqual(oldestIds.sort());
});

it('processes the other rows when one fails', async () => {
  await insertDueRows(createRange(-9, 0));
  const processRow = vi.fn().mockRejectedValueOnce(new Error('The row failed'));

  await processBatch(processRow);

  expect(processRow).toHaveBeenCalledTimes(10);
});

it.each([
  [59_999, 0],
  [60_000, 1],
])('%i ms after a failure, retries %i rows', async (elapsedMs, expectedRowCount) => {
  await insertDueRows([0]);
  await processBatch(vi.fn().mockRejectedValue(new Error('The row failed')));

  clock.advanceMilliseconds(elapsedMs);

  expect(await processBatch()).toBe(expectedRowCount);
});

it('does not give a row in progress to a second worker', async () => {
  await insertDueRows([0]);
  const runSecondWorker = vi.fn(() => processBatch());

  await processBatch(runSecondWorker);

  expect(runSecondWorker).toHaveResolvedWith(0);
});

it('skips a row that a transaction has locked', async () => {
  await insertDueRows([0]);

  const rowCount = await runTransaction(db, async tx => {
    await tx.select().from(notifications).for('update');
    return processBatch();
  });

  expect(rowCount).toBe(0);
});
