import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { createTextSchema } from '../../http/validation.js';
import { categorySchema, listingSummarySchema } from '../listings/schemas.js';

const MAX_SEARCH_LENGTH = 100;

const listingSortSchema = z
  .enum(['ending_soon', 'newest', 'fullest', 'price'], 'Choose a sort order.')
  .meta({ id: 'ListingSort' });

export const browseQuerySchema = z.object({
  ...pageQuerySchema.shape,
  category: categorySchema.optional(),
  q: createTextSchema(MAX_SEARCH_LENGTH).optional(),
  sort: listingSortSchema.default('ending_soon'),
});

const matchCountSchema = z
  .object({
    value: z.int(),
    isCapped: z.boolean().meta({ description: 'Whether more than `value` listings match' }),
  })
  .meta({ id: 'MatchCount' });

export const browsePageSchema = z
  .object({
    ...createPageSchema(listingSummarySchema).shape,
    matchCount: z.union([matchCountSchema, z.null()]).meta({ description: 'Null after page 1' }),
    isApproximate: z
      .boolean()
      .meta({ description: 'Whether `q` matched nothing and `items` match similar spellings' }),
  })
  .meta({ id: 'BrowsePage' });

export const homeFeedSchema = z
  .object({
    featured: z.array(listingSummarySchema),
    endingSoon: z.array(listingSummarySchema),
    justListed: z.array(listingSummarySchema),
    almostFull: z.array(listingSummarySchema),
  })
  .meta({ id: 'HomeFeed' });

export const recentResultSchema = z
  .object({
    ...listingSummarySchema.shape,
    winnerSpot: z.int(),
    winnerHandle: z.string().nullable().meta({ description: 'Null after data deletion' }),
    providerName: z.string(),
    completedAt: z.date(),
  })
  .meta({ id: 'RecentResult' });

export type ListingSort = z.infer<typeof listingSortSchema>;
export type BrowseQuery = z.infer<typeof browseQuerySchema>;
export type MatchCount = z.infer<typeof matchCountSchema>;
export type BrowsePage = z.infer<typeof browsePageSchema>;
export type HomeFeed = z.infer<typeof homeFeedSchema>;
export type RecentResult = z.infer<typeof recentResultSchema>;
