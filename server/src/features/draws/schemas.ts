import { z } from 'zod';

export const certificateSchema = z
  .object({
    listingId: z.string(),
    providerName: z.string(),
    ticketId: z.string(),
    serialNumber: z.int(),
    randomValue: z.int(),
    signature: z.string(),
    rawResult: z.string().meta({ description: 'The signed text, byte for byte' }),
    completedAt: z.date(),
    verificationUrl: z.string(),
    entriesHash: z.string(),
    entries: z.array(
      z.object({ spotNumber: z.int(), purchaseTxnId: z.string(), isOwn: z.boolean() }),
    ),
  })
  .meta({ id: 'Certificate' });

export type Certificate = z.infer<typeof certificateSchema>;
