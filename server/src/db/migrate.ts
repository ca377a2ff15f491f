import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Database } from './database.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
/** Two-integer advisory keys never collide with the single-integer keys of listings. */
const MIGRATION_LOCK_KEY = [0, 1];

/** Applies pending migrations in one transaction. A concurrent call waits, then finds none. */
export async function migrateDatabase(db: Database): Promise<void> {
  const connection = await db.$client.connect();
  try {
    await connection.query('select pg_advisory_lock($1, $2)', MIGRATION_LOCK_KEY);
    await migrate(drizzle(connection), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the lock.
    connection.release(true);
  }
}
