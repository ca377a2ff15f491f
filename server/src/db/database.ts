import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND_MS } from '../utils/time.js';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };
/** A pool or an open transaction. */
export type Queryable = NodePgDatabase;

export const DEFAULT_POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** Limits for a running server. Commands omit them, since a migration or audit can take longer. */
export const SERVER_TIMEOUTS: pg.PoolConfig = {
  // Ends the transaction of an instance that froze or lost its network, which releases its locks.
  idle_in_transaction_session_timeout: 10 * SECOND_MS,
  // Longer than the above, so a request that waits on such a lock still succeeds.
  lock_timeout: 12 * SECOND_MS,
  statement_timeout: 20 * SECOND_MS,
  // Enforced by the driver, for when PostgreSQL itself stops answering.
  query_timeout: 25 * SECOND_MS,
};

const transactionsByConnection = new WeakMap<pg.PoolClient, Transaction>();

export function createDatabase(
  databaseUrl: string,
  logger: Logger,
  poolOptions: pg.PoolConfig = {},
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: DEFAULT_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...poolOptions,
  });
  // Without these listeners a lost connection, idle or in use, would end the process.
  pool.on('error', error => logger.debug({ reason: error.message }, 'Idle connection removed'));
  pool.on('connect', connection => {
    connection.on('error', error =>
      logger.warn({ reason: error.message }, 'Database connection lost'),
    );
  });
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/**
 * Runs `operation` in one READ COMMITTED transaction. Unlike Drizzle's `transaction`, it passes
 * the same `Transaction` object for a connection every time, so prepared queries are built once.
 */
export async function runTransaction<Result>(
  db: Database,
  operation: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const connection = await db.$client.connect();
  const tx = transactionsByConnection.get(connection) ?? drizzle(connection, DRIZZLE_OPTIONS);
  transactionsByConnection.set(connection, tx);
  let isConnectionBroken = false;
  try {
    await connection.query('begin');
    const result = await operation(tx);
    await commitTransaction(connection);
    return result;
  } catch (error) {
    await connection.query('rollback').catch(() => {
      // The transaction may still be open, and the connection's next user would commit it.
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    connection.release(isConnectionBroken);
  }
}

async function commitTransaction(connection: pg.PoolClient): Promise<void> {
  // After a failed statement, PostgreSQL answers COMMIT with ROLLBACK instead of an error.
  const { command } = await connection.query('commit');
  if (command !== 'COMMIT') {
    throw new Error('The transaction was rolled back, because one of its statements failed');
  }
}
