import { z } from 'zod';
import { appSettingsSchema, databaseSettingsSchema } from './config.js';
import { DEFAULT_POOL_SIZE } from './db/database.js';
import { paypalSettingsSchema } from './providers/paypal/settings.js';
import { randomOrgSettingsSchema } from './providers/random-org/settings.js';
import { smtpSettingsSchema } from './providers/smtp-mailer.js';

/** Everything that the production entry point reads from the environment. */
export const productionSettingsSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(DEFAULT_POOL_SIZE),
  ...databaseSettingsSchema.shape,
  ...appSettingsSchema.shape,
  ...paypalSettingsSchema.shape,
  ...randomOrgSettingsSchema.shape,
  ...smtpSettingsSchema.shape,
});

export type ProductionSettings = z.output<typeof productionSettingsSchema>;
