import { z } from 'zod';
import { STAFF_ACTION_TYPES } from '../../db/schema/staff-actions.js';
import { countrySchema, createRequiredTextSchema } from '../../http/validation.js';
import { publicUserSchema } from '../accounts/schemas.js';
import { listingSummarySchema } from '../listings/schemas.js';
import { walletSchema } from '../wallet/schemas.js';

export const memberReferenceSchema = publicUserSchema
  .pick({ id: true, handle: true })
  .meta({ id: 'MemberReference' });

export const queueCountsSchema = z
  .object({
    listingCount: z.int(),
    payoutCount: z.int(),
    disputeCount: z.int(),
    failingDrawCount: z.int(),
  })
  .meta({ id: 'QueueCounts' });

export const failingDrawSchema = z
  .object({
    ...listingSummarySchema.shape,
    firstFailedAt: z.date(),
    failureMessage: z.string().nullable().meta({ description: 'From the latest attempt' }),
    nextAttemptAt: z.date(),
    cancellableAt: z.date(),
    canCancel: z.boolean(),
  })
  .meta({ id: 'FailingDraw' });

export const memberLookupSchema = z.object({
  handleOrEmail: createRequiredTextSchema(254, 'Enter a handle or email.'),
});

export const memberSchema = z
  .object({
    ...publicUserSchema.shape,
    country: countrySchema,
    isReviewer: z.boolean(),
    suspensionReason: z.string().nullable(),
    selfExcludedUntil: z.date().nullable().meta({ description: 'Null once it has passed' }),
    wallet: walletSchema.pick({
      balanceCents: true,
      pendingEarningsCents: true,
      withdrawableCents: true,
      currency: true,
    }),
    liveListingCount: z.int(),
    completedSaleCount: z.int(),
    unshippedOrderCount: z.int(),
    canSuspend: z.boolean(),
    canReinstate: z.boolean(),
  })
  .meta({ id: 'Member', description: "A reviewer's view: no email, birth date or address" });

export const staffActionSchema = z
  .object({
    id: z.string(),
    type: z.enum(STAFF_ACTION_TYPES).meta({ id: 'StaffActionType' }),
    actor: memberReferenceSchema,
    subjectId: z.string(),
    listingTitle: z.string().nullable().meta({ description: 'Set for a listing or an order' }),
    member: z
      .union([memberReferenceSchema, z.null()])
      .meta({ description: 'Set for a member or a payout' }),
    reason: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'StaffAction' });

export type QueueCounts = z.infer<typeof queueCountsSchema>;
export type FailingDraw = z.infer<typeof failingDrawSchema>;
export type MemberReference = z.infer<typeof memberReferenceSchema>;
export type Member = z.infer<typeof memberSchema>;
export type StaffAction = z.infer<typeof staffActionSchema>;
