import { z } from 'zod';
import { disputeCategoryEnum, disputeOutcomeEnum } from '../../db/schema/disputes.js';
import {
  carrierEnum,
  earningsStatusEnum,
  orderCancelReasonEnum,
  orderSourceEnum,
  orderStatusEnum,
} from '../../db/schema/orders.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { countrySchema, createTextSchema, emailSchema } from '../../http/validation.js';
import { addressFieldsSchema, addressSchema } from '../accounts/address-schema.js';
import { publicUserSchema } from '../accounts/schemas.js';
import { feeBreakdownSchema, listingSummarySchema } from '../listings/schemas.js';

const STARS_MESSAGE = 'Choose 1 to 5 stars.';

const carrierSchema = z.enum(carrierEnum.enumValues, 'Choose a carrier.').meta({ id: 'Carrier' });

export const orderStatusSchema = z
  .enum(orderStatusEnum.enumValues, 'The order status is not valid.')
  .meta({ id: 'OrderStatus' });

export const disputeCategorySchema = z
  .enum(disputeCategoryEnum.enumValues, 'Choose what went wrong.')
  .meta({ id: 'DisputeCategory' });

const disputeSchema = z
  .object({
    category: disputeCategorySchema,
    description: z.string().nullable(),
    outcome: z
      .enum(disputeOutcomeEnum.enumValues)
      .nullable()
      .meta({ description: 'Null while the dispute is open' }),
    decisionReason: z.string().nullable(),
    createdAt: z.date(),
    resolvedAt: z.date().nullable(),
  })
  .meta({ id: 'Dispute' });

const orderRatingSchema = z
  .object({ stars: z.int(), comment: z.string().nullable(), createdAt: z.date() })
  .meta({ id: 'OrderRating' });

const orderEarningsSchema = z
  .object({
    ...feeBreakdownSchema.shape,
    status: z.enum(earningsStatusEnum.enumValues),
    releasesAt: z.date().nullable().meta({ description: 'Delivery releases them earlier' }),
    releasedAt: z.date().nullable(),
  })
  .meta({ id: 'OrderEarnings' });

const orderActionsSchema = z.object({
  canEditAddress: z.boolean(),
  canShip: z.boolean(),
  canEditTracking: z.boolean(),
  canDeliver: z.boolean(),
  canRate: z.boolean(),
  canDispute: z.boolean(),
});

const deadlineSchema = z
  .date()
  .nullable()
  .meta({ description: 'Null when it does not apply, and while a dispute is open' });

export const orderSchema = z
  .object({
    id: z.string(),
    listingId: z.string(),
    buyerId: z.string(),
    sellerId: z.string(),
    role: z.enum(['buyer', 'seller', 'reviewer']).meta({ description: "The viewer's role" }),
    source: z.enum(orderSourceEnum.enumValues),
    status: orderStatusSchema,
    priceCents: z.int(),
    listing: listingSummarySchema,
    buyer: publicUserSchema,
    seller: publicUserSchema,
    isDigital: z.boolean(),
    shippingCountries: z.array(countrySchema),
    needsAddress: z
      .boolean()
      .meta({ description: 'It cannot ship until the buyer gives an address or delivery email' }),
    address: z.union([addressSchema, z.null()]),
    deliveryEmail: z.string().nullable(),
    carrier: z.union([carrierSchema, z.null()]),
    trackingNo: z.string().nullable(),
    trackingUrl: z.string().nullable(),
    createdAt: z.date(),
    shippedAt: z.date().nullable(),
    deliveredAt: z.date().nullable(),
    cancelledAt: z.date().nullable(),
    cancelReason: z.enum(orderCancelReasonEnum.enumValues).nullable(),
    shipBy: deadlineSchema,
    isOverdue: z.boolean().meta({ description: 'Whether shipBy has passed' }),
    cancelsAt: deadlineSchema,
    autoDeliversAt: deadlineSchema,
    disputeBy: z
      .date()
      .nullable()
      .meta({ description: 'When canDispute ends. Null before shipping' }),
    earnings: z.union([orderEarningsSchema, z.null()]).meta({ description: 'Only for the seller' }),
    dispute: z.union([disputeSchema, z.null()]),
    rating: z.union([orderRatingSchema, z.null()]),
    ...orderActionsSchema.shape,
  })
  .meta({ id: 'Order' });

export const ordersQuerySchema = pageQuerySchema.extend({
  role: z.enum(['buyer', 'seller'], 'The role must be buyer or seller.').default('buyer'),
});

export const orderCountsSchema = z
  .object({
    needsAddressCount: z
      .int()
      .meta({ description: "Purchases that wait for the member's address" }),
    readyToShipCount: z.int().meta({ description: 'Sales that the member can ship' }),
  })
  .meta({ id: 'OrderCounts' });

export const orderAddressInputSchema = addressFieldsSchema
  .extend({ deliveryEmail: emailSchema })
  .partial()
  .meta({
    id: 'OrderAddressInput',
    description: 'deliveryEmail for a digital order, otherwise the fields of AddressInput',
  });

export const shipmentInputSchema = z
  .object({
    carrier: carrierSchema,
    trackingNo: createTextSchema(100, 'Enter the tracking number.').meta({
      description: 'The transfer reference when carrier is digital',
    }),
  })
  .meta({ id: 'ShipmentInput' });

export const ratingInputSchema = z
  .object({
    stars: z.int(STARS_MESSAGE).min(1, STARS_MESSAGE).max(5, STARS_MESSAGE),
    comment: createTextSchema(500).nullish(),
  })
  .meta({ id: 'RatingInput' });

export type Order = z.infer<typeof orderSchema>;
export type OrderRole = Order['role'];
export type OrderParty = Exclude<OrderRole, 'reviewer'>;
export type OrderActions = z.infer<typeof orderActionsSchema>;
export type OrderCounts = z.infer<typeof orderCountsSchema>;
export type OrderAddressInput = z.infer<typeof orderAddressInputSchema>;
export type ShipmentInput = z.infer<typeof shipmentInputSchema>;
export type RatingInput = z.infer<typeof ratingInputSchema>;
