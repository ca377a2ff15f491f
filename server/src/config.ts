import { z } from 'zod';

export const positiveIntegerSchema = z.coerce.number().int().positive();

export const baseUrlSchema = z
  .url({ protocol: /^https?$/ })
  .transform(url => url.replace(/\/+$/, ''));

export const databaseSettingsSchema = z.object({ DATABASE_URL: z.string().min(1) });

/** The settings that `createApp` and the jobs read. */
export const appSettingsSchema = z.object({
  PUBLIC_URL: baseUrlSchema,
  MEDIA_DIRECTORY: z.string().min(1),
  SUPPORT_EMAIL: z.email(),
  EMAIL_HASH_KEY: z.string().min(32),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SIGNUPS_PER_HOUR: positiveIntegerSchema.default(10),
  PASSWORD_RESETS_PER_HOUR: positiveIntegerSchema.default(5),
  UPLOADS_PER_HOUR: positiveIntegerSchema.default(300),
});

export type Config = z.output<typeof appSettingsSchema>;

/**
 * Throws one error that names every missing or invalid setting, without their values. An empty
 * value counts as missing.
 */
export function parseSettings<Schema extends z.ZodObject>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(entries), {
    error: issue => (issue.input === undefined ? 'missing' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(issue => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Missing or invalid settings:\n${lines.join('\n')}`);
  }
  return result.data;
}
