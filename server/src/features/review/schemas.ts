import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import { reasonSchema } from '../../http/validation.js';
import { listingSchema, listingSummarySchema } from '../listings/schemas.js';

const revisionSchema = z.int('Name the revision that you reviewed.');

export const approvalSchema = z
  .object({ revision: revisionSchema, featured: z.boolean().optional() })
  .meta({ id: 'ApprovalInput' });

export const rejectionSchema = z
  .object({ revision: revisionSchema, reason: reasonSchema })
  .meta({ id: 'RejectionInput' });

export const featuredInputSchema = z
  .object({ featured: z.boolean() })
  .meta({ id: 'FeaturedInput' });

const reviewQueueItemSchema = z
  .object({
    ...listingSummarySchema.shape,
    revision: z.int(),
    submittedAt: z.date().nullable(),
    sellerHandle: z.string().nullable(),
    isResubmitted: z.boolean().meta({ description: 'Whether an earlier version was rejected' }),
    canDecide: z.boolean().meta({ description: "False for the reviewer's own listing" }),
  })
  .meta({ id: 'ReviewQueueItem' });

export const reviewQueueSchema = createPageSchema(reviewQueueItemSchema).extend({
  totalCount: z.int(),
});

export const listingReviewSchema = z
  .object({
    listing: listingSchema,
    sellerHistory: z.object({
      approvedListingCount: z.int(),
      staffCancellationCount: z.int(),
      completedSaleCount: z.int(),
      unshippedOrderCount: z.int(),
      isSuspended: z.boolean(),
    }),
    canDecide: z.boolean(),
    canModerate: z.boolean().meta({ description: 'Whether the reviewer can feature or cancel it' }),
    nextListingId: z
      .string()
      .nullable()
      .meta({ description: 'The oldest other listing that the reviewer can decide' }),
  })
  .meta({ id: 'ListingReview' });

export type ReviewQueue = z.infer<typeof reviewQueueSchema>;
export type ListingReview = z.infer<typeof listingReviewSchema>;
