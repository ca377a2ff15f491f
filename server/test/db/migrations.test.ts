import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { expect, it, onTestFinished } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/postgres.js';
import drizzleConfig from '../../drizzle.config.js';
import journal from '../../migrations/meta/_journal.json' with { type: 'json' };
import { createDatabase } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { createLogger } from '../../src/logger.js';
import { generateDatabaseName } from '../support/database-name.js';

async function createEmptyDatabase() {
  const databaseName = generateDatabaseName();
  await createDatabaseIfMissing(databaseName);
  const db = createDatabase(getDatabaseUrl(databaseName), createLogger('silent'));
  onTestFinished(async () => {
    await db.$client.end();
    await dropDatabase(databaseName);
  });
  return db;
}

it('applies each migration once when several runs start together', async () => {
  const db = await createEmptyDatabase();

  await Promise.all([migrateDatabase(db), migrateDatabase(db), migrateDatabase(db)]);

  const { rowCount } = await db.$client.query('select from drizzle.__drizzle_migrations');
  expect(rowCount).toBe(journal.entries.length);
});

it('matches the Drizzle schema; `npm run generate:migration` adds what is missing', async () => {
  const schemaModules = import.meta.glob('../../src/db/schema/*.ts', { eager: true });
  const snapshots = import.meta.glob('../../migrations/meta/*_snapshot.json', {
    eager: true,
    import: 'default',
  });
  const latestSnapshot = snapshots[Object.keys(snapshots).sort().at(-1)];
  const schema = Object.assign({}, ...Object.values(schemaModules));

  const currentSnapshot = generateDrizzleJson(
    schema,
    latestSnapshot.id,
    undefined,
    drizzleConfig.casing,
  );

  expect(await generateMigration(latestSnapshot, currentSnapshot)).toEqual([]);
});
