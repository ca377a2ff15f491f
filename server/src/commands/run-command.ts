import { config as loadEnvironmentFile } from 'dotenv';
import { pino } from 'pino';
import { databaseSettingsSchema, parseSettings } from '../config.js';
import { createDatabase, type Database } from '../db/database.js';

/** Runs `command` on the database at DATABASE_URL and prints its result, or its error with exit code 1. */
export async function runCommand(command: (db: Database) => Promise<string>): Promise<void> {
  loadEnvironmentFile({ quiet: true });
  try {
    const { DATABASE_URL } = parseSettings(databaseSettingsSchema, process.env);
    const db = createDatabase(DATABASE_URL, pino());
    console.log(await command(db).finally(() => db.$client.end()));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
