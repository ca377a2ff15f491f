import { config as loadEnvironmentFile } from 'dotenv';
import { databaseSettingsSchema, parseSettings } from '../config.js';
import { createDatabase, type Database } from '../db/database.js';
import { isDatabaseUnavailable, unwrapQueryError } from '../db/errors.js';
import { createLogger } from '../logger.js';

/** Runs `command` on the database at DATABASE_URL and prints its result, or its error with exit code 1. */
export async function runCommand(command: (db: Database) => Promise<string>): Promise<void> {
  loadEnvironmentFile({ quiet: true });
  try {
    const { DATABASE_URL } = parseSettings(databaseSettingsSchema, process.env);
    const db = createDatabase(DATABASE_URL, createLogger('warn'));
    console.log(await command(db).finally(() => db.$client.end()));
  } catch (error) {
    console.error(describeFailure(error));
    process.exitCode = 1;
  }
}

function describeFailure(error: unknown): string {
  const { message, code } = unwrapQueryError(error) as NodeJS.ErrnoException;
  // A host name with several addresses fails with a code and an empty message.
  return isDatabaseUnavailable(error)
    ? `The database at DATABASE_URL is unavailable: ${message || code}`
    : message;
}
