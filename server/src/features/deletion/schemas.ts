import { z } from 'zod';

export const deletionPreviewSchema = z
  .object({
    canDelete: z.boolean(),
    activeSpotCount: z
      .int()
      .meta({ description: 'Spots that can still be refunded. Blocks deletion' }),
    openOrderCount: z.int().meta({ description: 'As buyer or seller. Blocks deletion' }),
    filledListingCount: z
      .int()
      .meta({ description: 'Own listings that await their draw. Blocks deletion' }),
    liveListingCount: z.int().meta({ description: 'Own listings that would be cancelled' }),
    balanceCents: z.int(),
    payoutEmail: z.string().meta({ description: 'The destination of a closing payout' }),
    blocksSignup: z.boolean().meta({ description: 'A restriction would outlast the account' }),
  })
  .meta({ id: 'DeletionPreview' });

export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;
