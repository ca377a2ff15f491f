import { z } from 'zod';
import { topupMethodEnum, topupStageEnum } from '../../db/schema/payments.js';
import { payoutStageEnum } from '../../db/schema/payouts.js';
import { walletTxnStatusEnum, walletTxnTypeEnum } from '../../db/schema/wallet.js';
import { currencySchema } from '../../http/validation.js';

export const topupMethodSchema = z
  .enum(topupMethodEnum.enumValues, 'Choose card or PayPal.')
  .meta({ id: 'TopupMethod' });

export const topupStageSchema = z.enum(topupStageEnum.enumValues).meta({ id: 'TopupStage' });

const payoutStageSchema = z.enum(payoutStageEnum.enumValues).meta({ id: 'PayoutStage' });

export const walletSchema = z
  .object({
    balanceCents: z.int(),
    pendingEarningsCents: z.int(),
    withdrawableCents: z.int(),
    currency: currencySchema,
    payoutEmail: z.string().nullable(),
  })
  .meta({ id: 'Wallet' });

export const walletTransactionSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    type: z.enum(walletTxnTypeEnum.enumValues),
    status: z.enum(walletTxnStatusEnum.enumValues),
    amountCents: z.int(),
    balanceAfterCents: z.int().nullable(),
    refId: z.string(),
    listingId: z.string().nullable(),
    listingTitle: z.string().nullable(),
    orderId: z.string().nullable(),
    spotCount: z.int().nullable(),
    topupMethod: z.union([topupMethodSchema, z.null()]),
    topupStage: z.union([topupStageSchema, z.null()]),
    payoutStage: z.union([payoutStageSchema, z.null()]),
    failureMessage: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'WalletTransaction' });

export type Wallet = z.infer<typeof walletSchema>;
export type WalletTransaction = z.infer<typeof walletTransactionSchema>;
