import { z } from 'zod';
import { payoutKindEnum } from '../../db/schema/payouts.js';
import { createCentsSchema, currencySchema, emailSchema } from '../../http/validation.js';

const MAX_PAYPAL_EMAIL_LENGTH = 127;
const PASSWORD_MESSAGE = 'Enter your password.';

export const payoutMethodInputSchema = z
  .object({
    email: emailSchema.max(
      MAX_PAYPAL_EMAIL_LENGTH,
      `PayPal accepts at most ${MAX_PAYPAL_EMAIL_LENGTH} characters.`,
    ),
    password: z.string(PASSWORD_MESSAGE).min(1, PASSWORD_MESSAGE),
  })
  .meta({ id: 'PayoutMethodInput' });

export const payoutInputSchema = z
  .object({ amount: createCentsSchema(100, 1_000_000) })
  .meta({ id: 'PayoutInput' });

export const queuedPayoutSchema = z
  .object({
    id: z.string(),
    kind: z.enum(payoutKindEnum.enumValues),
    amountCents: z.int(),
    currency: currencySchema,
    email: z.string().nullable(),
    member: z.object({ id: z.string(), handle: z.string().nullable(), createdAt: z.date() }),
    canRelease: z.boolean(),
    canReject: z.boolean(),
    /** Why `canRelease` is false. */
    blockedReason: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'QueuedPayout' });

export type PayoutMethodInput = z.infer<typeof payoutMethodInputSchema>;
export type QueuedPayout = z.infer<typeof queuedPayoutSchema>;
