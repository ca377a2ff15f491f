import { createPublicKey } from 'node:crypto';
import { z } from 'zod';
import { baseUrlSchema, positiveIntegerSchema } from '../../config.js';
import { MINUTE_MS } from '../../utils/time.js';

/** licenseData is part of the signed text, which must fit in the verification URL. */
const MAX_LICENSE_DATA_LENGTH = 100;

const publicKeySchema = z.string().transform((pem, context) => {
  try {
    // Many hosts allow only one line per variable, so escaped line breaks are accepted too.
    return createPublicKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('expected a public key or certificate in PEM format');
    return z.NEVER;
  }
});

const licenseDataSchema = z
  .string()
  .max(MAX_LICENSE_DATA_LENGTH)
  .transform((text, context) => {
    try {
      return z.record(z.string(), z.unknown()).parse(JSON.parse(text));
    } catch {
      context.addIssue('expected a JSON object');
      return z.NEVER;
    }
  });

export const randomOrgSettingsSchema = z.object({
  RANDOM_ORG_BASE_URL: baseUrlSchema,
  RANDOM_ORG_API_KEY: z.string(),
  RANDOM_ORG_PUBLIC_KEY: publicKeySchema,
  RANDOM_ORG_LICENSE_DATA: licenseDataSchema.optional(),
  RANDOM_ORG_TIMEOUT_MS: positiveIntegerSchema.default(2 * MINUTE_MS),
});

export type RandomOrgSettings = z.output<typeof randomOrgSettingsSchema>;
