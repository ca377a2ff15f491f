import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND_MS } from '../utils/time.js';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };
/** A pool or an open transaction. */
export type Queryable = NodePgDatabase;

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

const transactionsByConnection = new WeakMap<pg.PoolClient, Transaction>();

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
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
  try {
    await connection.query('begin');
    const result = await operation(tx);
    await connection.query('commit');
    return result;
  } catch (error) {
    await connection.query('rollback');
    throw error;
  } finally {
    connection.release();
  }
}
