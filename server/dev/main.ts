import { users } from '../src/db/schema/accounts.js';
import { createDevelopmentDependencies } from './dependencies.js';
import { exitWithError } from './exit-with-error.js';
import { configuredDatabaseName, createDatabaseIfMissing } from './postgres.js';
import { seedSampleData } from './seed/seed-sample-data.js';
import { formatTestLogins } from './seed/test-logins.js';
import { developmentSettings } from './settings.js';
import { startDevelopmentServer } from './start-server.js';

const { HOST, PORT, SEED_SAMPLE_DATA } = developmentSettings;
const serverUrl = `http://${HOST}:${PORT}`;

await createDatabaseIfMissing(configuredDatabaseName).catch(exitWithError);
const dependencies = await createDevelopmentDependencies(configuredDatabaseName, serverUrl);
if (SEED_SAMPLE_DATA && (await dependencies.db.$count(users)) === 0) {
  console.log('Creating sample data...');
  await seedSampleData(dependencies);
}
await startDevelopmentServer(dependencies, HOST, PORT).catch(exitWithError);

console.log(`Spotlot API: ${serverUrl}`);
if (SEED_SAMPLE_DATA) {
  console.log(formatTestLogins());
}
