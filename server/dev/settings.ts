import path from 'node:path';
import { z } from 'zod';
import { appSettingsSchema, parseSettings, type Config } from '../src/config.js';
import './load-environment.js';

const SCRIPT_RATE_PER_HOUR = '1000000';

export const developmentSettings = parseSettings(
  z.object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).default(3000),
    SEED_SAMPLE_DATA: z.stringbool().default(true),
    LOG_LEVEL: z.string().default('warn'),
  }),
  process.env,
);

/** Holds the photos and the signing key that belong to one development database. */
export function getDataDirectory(databaseName: string): string {
  return path.join(import.meta.dirname, '../data', databaseName);
}

/** Fills in the settings that production requires and `settings` omits. */
export function createDevelopmentConfig(settings: NodeJS.ProcessEnv): Config {
  return parseSettings(appSettingsSchema, {
    SUPPORT_EMAIL: 'support@spotlot.example',
    EMAIL_HASH_KEY: 'development-key-for-email-hashes',
    SIGNUPS_PER_HOUR: SCRIPT_RATE_PER_HOUR,
    PASSWORD_RESETS_PER_HOUR: SCRIPT_RATE_PER_HOUR,
    UPLOADS_PER_HOUR: SCRIPT_RATE_PER_HOUR,
    ...settings,
  });
}
