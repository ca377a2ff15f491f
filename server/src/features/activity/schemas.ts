import { z } from 'zod';
import { entryStatusEnum } from '../../db/schema/spots.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { listingSummarySchema } from '../listings/schemas.js';

const entryStatusSchema = z
  .enum(entryStatusEnum.enumValues, 'Choose active, won or ended.')
  .meta({ id: 'EntryStatus' });

export const entriesQuerySchema = pageQuerySchema.extend({
  status: entryStatusSchema.default('active'),
});

export const entrySchema = z
  .object({
    id: z.string().meta({ description: "The listing's id: a member has one entry per listing" }),
    listing: listingSummarySchema,
    status: entryStatusSchema,
    spotNumbers: z.array(z.int()),
    paidCents: z.int(),
    refundedCents: z.int(),
  })
  .meta({ id: 'Entry' });

export const activitySummarySchema = z
  .object({
    unreadNotificationCount: z.int().meta({ description: 'Counts up to 100' }),
    latestNotificationId: z.string().nullable(),
    actionableOrderCount: z.int().meta({ description: 'Orders to ship or to give an address for' }),
    rejectedListingCount: z.int().meta({ description: 'Counts up to 100' }),
    unseenResultListingIds: z
      .array(z.string())
      .meta({ description: 'Up to 100: wins first, then newest first' }),
  })
  .meta({ id: 'ActivitySummary' });

export type EntriesQuery = z.infer<typeof entriesQuerySchema>;
export type Entry = z.infer<typeof entrySchema>;
export type ActivitySummary = z.infer<typeof activitySummarySchema>;
