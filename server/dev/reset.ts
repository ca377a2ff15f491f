import { rm } from 'node:fs/promises';
import { exitWithError } from './exit-with-error.js';
import { configuredDatabaseName, dropDatabase } from './postgres.js';
import { getDataDirectory } from './settings.js';

await dropDatabase(configuredDatabaseName).catch(exitWithError);
await rm(getDataDirectory(configuredDatabaseName), { recursive: true, force: true });
console.log(
  `Removed database ${configuredDatabaseName} and its photos. The next start seeds it again.`,
);
