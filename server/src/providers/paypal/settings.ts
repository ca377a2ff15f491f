import { z } from 'zod';
import { baseUrlSchema, positiveIntegerSchema } from '../../config.js';
import { SECOND_MS } from '../../utils/time.js';

export const paypalSettingsSchema = z.object({
  PAYPAL_BASE_URL: baseUrlSchema,
  PAYPAL_CLIENT_ID: z.string().min(1),
  PAYPAL_CLIENT_SECRET: z.string().min(1),
  PAYPAL_WEBHOOK_ID: z.string().min(1),
  PAYPAL_TIMEOUT_MS: positiveIntegerSchema.default(10 * SECOND_MS),
});

export type PayPalSettings = z.output<typeof paypalSettingsSchema>;
