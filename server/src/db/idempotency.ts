import { and, eq } from 'drizzle-orm';
import { ApiError } from '../http/errors.js';
import { runTransaction, type Database, type Transaction } from './database.js';
import { bindParameter, definePreparedQuery } from './prepared-query.js';
import { getSingleRow } from './rows.js';
import { idempotencyKeys } from './schema/requests.js';

export type IdempotencyKey = Omit<typeof idempotencyKeys.$inferSelect, 'response'>;

const isSameKey = and(
  eq(idempotencyKeys.userId, bindParameter('userId')),
  eq(idempotencyKeys.key, bindParameter('key')),
);

const insertKeyQuery = definePreparedQuery('insert_idempotency_key', db =>
  db
    .insert(idempotencyKeys)
    .values({
      userId: bindParameter('userId'),
      key: bindParameter('key'),
      requestHash: bindParameter('requestHash'),
      createdAt: bindParameter('createdAt'),
    })
    .onConflictDoNothing(),
);

const selectKeyQuery = definePreparedQuery('select_idempotency_key', db =>
  db.select().from(idempotencyKeys).where(isSameKey),
);

const storeResponseQuery = definePreparedQuery('store_idempotent_response', db =>
  db
    .update(idempotencyKeys)
    .set({ response: bindParameter('response') })
    .where(isSameKey),
);

/**
 * Runs `operation` at most once for `idempotencyKey`. A repeat waits for the first transaction and
 * returns its result, which must therefore be plain JSON and hold no personal data. A failed
 * operation stores nothing, so the key can be used again.
 */
export function runIdempotentTransaction<Result>(
  db: Database,
  idempotencyKey: IdempotencyKey | undefined,
  operation: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  if (!idempotencyKey) {
    return runTransaction(db, operation);
  }
  return runTransaction(db, async tx => {
    const { rowCount } = await insertKeyQuery(tx).execute(idempotencyKey);
    if (rowCount === 0) {
      return (await getStoredResponse(tx, idempotencyKey)) as Result;
    }
    const result = await operation(tx);
    await storeResponseQuery(tx).execute({ ...idempotencyKey, response: JSON.stringify(result) });
    return result;
  });
}

async function getStoredResponse(
  tx: Transaction,
  idempotencyKey: IdempotencyKey,
): Promise<unknown> {
  const storedKey = getSingleRow(await selectKeyQuery(tx).execute(idempotencyKey));
  if (storedKey.requestHash !== idempotencyKey.requestHash) {
    throw new ApiError(
      409,
      'idempotency_key_reused',
      'This request was already sent with different details.',
    );
  }
  return storedKey.response;
}
