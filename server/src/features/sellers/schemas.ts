import { z } from 'zod';
import { publicUserSchema } from '../accounts/schemas.js';

export const sellerRatingSchema = z
  .object({
    id: z.string(),
    stars: z.int(),
    comment: z.string().nullable(),
    buyerHandle: z.string().nullable().meta({ description: 'Null after data deletion' }),
    createdAt: z.date(),
  })
  .meta({ id: 'SellerRating' });

export const sellerProfileSchema = z
  .object({
    ...publicUserSchema.shape,
    ratingDistribution: z
      .array(z.object({ stars: z.int(), count: z.int() }))
      .meta({ description: 'From 5 stars to 1' }),
    latestRating: z.union([sellerRatingSchema, z.null()]),
    completedSaleCount: z.int(),
    unshippedOrderCount: z.int().meta({ description: 'Orders cancelled for not shipping in time' }),
  })
  .meta({ id: 'SellerProfile' });

export type SellerRating = z.infer<typeof sellerRatingSchema>;
export type SellerProfile = z.infer<typeof sellerProfileSchema>;
