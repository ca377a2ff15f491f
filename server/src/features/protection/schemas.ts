import { z } from 'zod';
import { createCentsSchema } from '../../http/validation.js';

const MIN_LIMIT_CENTS = 1_000;
const MAX_LIMIT_CENTS = 10_000_000;

export const topupLimitInputSchema = z
  .object({
    limitCents: createCentsSchema(MIN_LIMIT_CENTS, MAX_LIMIT_CENTS)
      .nullable()
      .meta({ description: 'Null removes the limit' }),
  })
  .meta({ id: 'TopupLimitInput' });

export const selfExclusionInputSchema = z
  .object({
    durationDays: z.union(
      [z.literal(1), z.literal(7), z.literal(30), z.literal(180)],
      'Choose 1, 7, 30 or 180 days.',
    ),
  })
  .meta({ id: 'SelfExclusionInput' });

const pendingLimitSchema = z
  .object({
    limitCents: z.int().nullable().meta({ description: 'Null when the limit will be removed' }),
    effectiveAt: z.date(),
  })
  .meta({ id: 'PendingLimit' });

export const spendingLimitsSchema = z
  .object({
    limitCents: z.int().nullable().meta({ description: 'The 30-day top-up limit in force' }),
    pendingLimit: z.union([pendingLimitSchema, z.null()]),
    remainingCents: z.int().nullable().meta({ description: 'Null without a limit' }),
    topupCents: z.int().meta({ description: 'Pending and credited top-ups of the last 30 days' }),
    spentCents: z.int().meta({ description: 'Purchases of the last 30 days' }),
    refundedCents: z.int().meta({ description: 'Refunds of the last 30 days' }),
    selfExcludedUntil: z.date().nullable().meta({ description: 'Null once it has passed' }),
  })
  .meta({ id: 'SpendingLimits' });

export type SpendingLimits = z.infer<typeof spendingLimitsSchema>;
