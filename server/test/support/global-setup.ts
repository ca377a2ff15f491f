import { pino } from 'pino';
import { exitWithError } from '../../dev/exit-with-error.js';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/postgres.js';
import { createDatabase } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { generateDatabaseName } from './database-name.js';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const templateName = generateDatabaseName();
  await createDatabaseIfMissing(templateName).catch(exitWithError);
  const db = createDatabase(getDatabaseUrl(templateName), pino({ level: 'silent' }));
  await migrateDatabase(db).finally(() => db.$client.end());
  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
