import { migrateDatabase } from '../db/migrate.js';
import { runCommand } from './run-command.js';

await runCommand(async db => {
  await migrateDatabase(db);
  return 'The database schema is up to date.';
});
