import { z } from 'zod';
import { categoryEnum, listingStateEnum, shippingRegionEnum } from '../../db/schema/listings.js';
import { currencySchema } from '../../http/validation.js';
import { publicUserSchema } from '../accounts/schemas.js';

export const categorySchema = z
  .enum(categoryEnum.enumValues, 'Choose a category.')
  .meta({ id: 'Category' });

export const listingStateSchema = z.enum(listingStateEnum.enumValues).meta({ id: 'ListingState' });

export const shippingRegionSchema = z
  .enum(shippingRegionEnum.enumValues, 'Choose a shipping region.')
  .meta({ id: 'ShippingRegion' });

export const feeBreakdownSchema = z
  .object({
    priceCents: z.int(),
    platformFeeCents: z.int(),
    processingFeeCents: z.int(),
    earningsCents: z.int(),
  })
  .meta({ id: 'FeeBreakdown' });

export const estimateSchema = z
  .object({
    ...feeBreakdownSchema.shape,
    spotPriceCents: z.int(),
    roundingSurplusCents: z.int(),
    buyItNow: z.union([feeBreakdownSchema, z.null()]),
  })
  .meta({ id: 'Estimate' });

export const listingSummarySchema = z
  .object({
    id: z.string(),
    sellerId: z.string(),
    title: z.string(),
    category: categorySchema,
    state: listingStateSchema,
    photoUrls: z.array(z.string()),
    thumbnailUrl: z.string().nullable().meta({ description: 'The first photo in list size' }),
    currency: currencySchema,
    totalPriceCents: z.int(),
    spotPriceCents: z.int(),
    binPriceCents: z.int(),
    spotCount: z.int(),
    soldCount: z.int(),
    featured: z.boolean(),
    winnerSpot: z.int().nullable(),
    liveAt: z.date().nullable(),
    endsAt: z.date().nullable(),
    closedAt: z.date().nullable(),
  })
  .meta({ id: 'ListingSummary' });

export const sellerActionsSchema = z.object({
  canEdit: z.boolean(),
  canWithdraw: z.boolean(),
  canCancel: z.boolean(),
});

export const listingSchema = z
  .object({
    ...listingSummarySchema.shape,
    ...sellerActionsSchema.shape,
    condition: z.string(),
    description: z.string(),
    durationDays: z.int(),
    shippingRegion: shippingRegionSchema,
    eventStartsAt: z.date().nullable(),
    revision: z.int(),
    rejectReason: z.string().nullable(),
    cancelReason: z.string().nullable(),
    ticketId: z.string().nullable(),
    createdAt: z.date(),
    submittedAt: z.date().nullable(),
    seller: publicUserSchema,
    winnerUserId: z.string().nullable(),
    winnerHandle: z.string().nullable(),
    isSeller: z.boolean(),
    isWinner: z.boolean(),
    canBuy: z.boolean(),
    ownedSpotCount: z.int(),
    paidCents: z.int().meta({ description: 'What the viewer paid for spots' }),
    isRefunded: z.boolean().meta({ description: 'Whether paidCents has been refunded' }),
    orderId: z.string().nullable().meta({ description: "Set for the order's buyer and seller" }),
  })
  .meta({ id: 'Listing' });

export const ownListingSchema = z
  .object({
    ...listingSummarySchema.shape,
    ...sellerActionsSchema.shape,
    ...listingSchema.pick({
      rejectReason: true,
      cancelReason: true,
      createdAt: true,
      submittedAt: true,
      orderId: true,
    }).shape,
  })
  .meta({ id: 'OwnListing' });

export const listingTotalsSchema = z
  .object({
    totals: z
      .array(z.object({ state: listingStateSchema, listingCount: z.int() }))
      .meta({ description: 'One item for each state in which the member has a listing' }),
  })
  .meta({ id: 'ListingTotals' });

export type OwnListing = z.infer<typeof ownListingSchema>;
export type ListingTotals = z.infer<typeof listingTotalsSchema>;
export type Estimate = z.infer<typeof estimateSchema>;
export type ListingSummary = z.infer<typeof listingSummarySchema>;
export type SellerActions = z.infer<typeof sellerActionsSchema>;
export type Listing = z.infer<typeof listingSchema>;
