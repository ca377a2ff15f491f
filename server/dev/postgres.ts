import pg from 'pg';
import './load-environment.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/spotlot';
const MAINTENANCE_DATABASE_NAME = 'postgres';

const configuredUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

export const configuredDatabaseName =
  decodeURIComponent(new URL(configuredUrl).pathname.slice(1)) || 'spotlot';

/** Returns the URL of `databaseName` on the PostgreSQL server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(configuredUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function createDatabaseIfMissing(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  return runOnServer(async client => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
      );
    }
  });
}

export function dropDatabase(databaseName: string): Promise<void> {
  return runOnServer(async client => {
    await client.query(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
  });
}

async function runOnServer(operation: (client: pg.Client) => Promise<void>): Promise<void> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl(MAINTENANCE_DATABASE_NAME),
    connectionTimeoutMillis: 20_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} (${error.message || error.code}). ` +
        'Start PostgreSQL, or set DATABASE_URL in the environment or in server/.env.',
    );
  });
  await operation(client).finally(() => client.end());
}
