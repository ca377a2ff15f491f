import { z } from 'zod';
import { createRequiredTextSchema, reasonSchema } from '../../http/validation.js';
import { disputeCategorySchema, orderSchema, orderStatusSchema } from '../orders/schemas.js';

export const disputeInputSchema = z
  .object({
    category: disputeCategorySchema,
    description: createRequiredTextSchema(1_000, 'Tell us what happened.'),
  })
  .meta({ id: 'DisputeInput' });

export const disputeDecisionSchema = z
  .object({ reason: reasonSchema, orderStatus: orderStatusSchema })
  .meta({
    id: 'DisputeDecision',
    description: 'orderStatus is the status that the reviewer saw. Any other gets 409',
  });

export const disputeReviewSchema = z
  .object({
    order: orderSchema,
    listingCondition: z.string(),
    listingDescription: z.string(),
    sellerHistory: z.object({ completedSaleCount: z.int(), unshippedOrderCount: z.int() }),
    refundCents: z.int().meta({ description: 'What cancelling the order returns in total' }),
    payerCount: z.int(),
    hasConflictOfInterest: z.boolean(),
    canDecide: z.boolean(),
  })
  .meta({ id: 'DisputeReview' });

export type DisputeInput = z.infer<typeof disputeInputSchema>;
export type DisputeDecision = z.infer<typeof disputeDecisionSchema>;
export type DisputeReview = z.infer<typeof disputeReviewSchema>;
