import { lte, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database.js';
import { passwordResets, sessions } from '../../db/schema/accounts.js';
import { idempotencyKeys, rateLimits } from '../../db/schema/requests.js';
import { holdPeriods } from '../../db/schema/spots.js';
import type { Dependencies } from '../../dependencies.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../utils/time.js';

const BATCH_SIZE = 1_000;
/** As long as a session, so a key outlives every retry of its request. */
const IDEMPOTENCY_KEY_RETENTION_MS = 30 * DAY_MS;
/** Must exceed the hold cooldown, which runs from the end of the period. */
const HOLD_PERIOD_RETENTION_MS = HOUR_MS;

export async function deleteExpiredRows({ db, clock }: Dependencies): Promise<number> {
  const now = clock.getCurrentTime();
  const cutoffs: [column: PgColumn, cutoff: Date | number][] = [
    [sessions.expiresAt, now],
    [passwordResets.expiresAt, now],
    [rateLimits.expire, now.getTime()],
    [idempotencyKeys.createdAt, addMilliseconds(now, -IDEMPOTENCY_KEY_RETENTION_MS)],
    [holdPeriods.endsAt, addMilliseconds(now, -HOLD_PERIOD_RETENTION_MS)],
  ];
  let deletedRowCount = 0;
  for (const [column, cutoff] of cutoffs) {
    deletedRowCount += await deleteBatch(db, column, cutoff);
  }
  return deletedRowCount;
}

/** Rows are addressed by `ctid`, because the tables have different primary keys. */
async function deleteBatch(db: Database, column: PgColumn, cutoff: Date | number): Promise<number> {
  const { rowCount } = await db.execute(sql`
    delete from ${column.table} where ctid = any(array(
      select ctid from ${column.table} where ${lte(column, cutoff)}
      limit ${BATCH_SIZE} for update skip locked))`);
  return rowCount ?? 0;
}
