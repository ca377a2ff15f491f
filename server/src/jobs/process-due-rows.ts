import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn } from 'drizzle-orm/pg-core';
import pLimit from 'p-limit';
import type { Dependencies } from '../dependencies.js';
import { addMilliseconds } from '../utils/time.js';

const BATCH_SIZE = 20;
const ROW_CONCURRENCY = 4;

interface DueWork {
  /** A nullable timestamp column of a table whose primary key is `id`. */
  dueAtColumn: PgColumn;
  retryDelayMs: number;
  /** Must clear or move `dueAtColumn` on success, and tolerate a second call for the same row. */
  processRow: (id: string) => Promise<unknown>;
}

/**
 * Leases a batch of due rows by moving `dueAtColumn` forward by `retryDelayMs`, then processes
 * each. A row that fails, or whose instance crashes, is therefore due again after that delay.
 */
export async function processDueRows(
  { db, clock, logger }: Dependencies,
  { dueAtColumn, retryDelayMs, processRow }: DueWork,
): Promise<number> {
  const now = clock.getCurrentTime();
  const { table, name: columnName } = dueAtColumn;
  const { rows } = await db.execute<{ id: string }>(sql`
    with due_rows as materialized (
      select id from ${table} where ${dueAtColumn} <= ${now}
      order by ${dueAtColumn} limit ${BATCH_SIZE}
      for no key update skip locked
    )
    update ${table}
    set ${sql.identifier(toSnakeCase(columnName))} = ${addMilliseconds(now, retryDelayMs)}
    where id in (select id from due_rows)
    returning id`);

  await pLimit(ROW_CONCURRENCY).map(rows, async ({ id }) => {
    try {
      await processRow(id);
    } catch (error) {
      logger.error({ err: error, id, columnName, retryDelayMs }, 'Due row failed');
    }
  });
  return rows.length;
}
