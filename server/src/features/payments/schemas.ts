import { z } from 'zod';
import { walletTxnStatusEnum } from '../../db/schema/wallet.js';
import { createCentsSchema } from '../../http/validation.js';
import { topupMethodSchema, topupStageSchema } from '../wallet/schemas.js';

export const topupInputSchema = z
  .object({ amount: createCentsSchema(1_000, 200_000), method: topupMethodSchema })
  .meta({ id: 'TopupInput' });

export const topupSchema = z
  .object({
    id: z.string(),
    status: z.enum(walletTxnStatusEnum.enumValues),
    stage: topupStageSchema,
    amountCents: z.int(),
    method: topupMethodSchema,
    approvalUrl: z.string().nullable(),
    failureMessage: z.string().nullable(),
  })
  .meta({ id: 'Topup' });

export type TopupInput = z.infer<typeof topupInputSchema>;
export type Topup = z.infer<typeof topupSchema>;
