import { sql } from 'drizzle-orm';
import { check, index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users, type Address } from './accounts.js';
import { cents, sequence, timestamptz } from './columns.js';
import { listings } from './listings.js';

export const orderSourceEnum = pgEnum('order_source', ['draw', 'bin']);
export const orderStatusEnum = pgEnum('order_status', [
  'awaiting_shipment',
  'shipped',
  'delivered',
  'cancelled',
]);
export const earningsStatusEnum = pgEnum('earnings_status', ['pending', 'released', 'voided']);
export const carrierEnum = pgEnum('carrier', [
  'usps',
  'ups',
  'fedex',
  'dhl',
  'canada_post',
  'purolator',
  'other',
  'digital',
]);
export const orderCancelReasonEnum = pgEnum('order_cancel_reason', [
  'not_shipped',
  'no_address',
  'dispute',
]);

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: sequence(),
    listingId: uuid()
      .notNull()
      .unique('orders_listing_key')
      .references(() => listings.id),
    buyerId: uuid()
      .notNull()
      .references(() => users.id),
    sellerId: uuid()
      .notNull()
      .references(() => users.id),
    source: orderSourceEnum().notNull(),
    status: orderStatusEnum().notNull().default('awaiting_shipment'),
    /** The total price for a draw, the Buy It Now price otherwise. */
    priceCents: cents().notNull(),
    earningsCents: cents().notNull(),
    earningsStatus: earningsStatusEnum().notNull().default('pending'),
    /** Fees plus the rounding surplus of the spot price. Void once the order is cancelled. */
    platformRevenueCents: cents().notNull(),
    address: jsonb().$type<Address>(),
    deliveryEmail: text(),
    carrier: carrierEnum(),
    /** The transfer reference when `carrier` is `digital`. */
    trackingNo: text(),
    cancelReason: orderCancelReasonEnum(),
    createdAt: timestamptz().notNull(),
    /** When the first address or delivery email was given. Later edits do not move it. */
    addressProvidedAt: timestamptz(),
    remindedAt: timestamptz(),
    shippedAt: timestamptz(),
    earningsReleasedAt: timestamptz(),
    /** Time of delivery or cancellation. */
    closedAt: timestamptz(),
    /** The order's earliest deadline or reminder. Null while a dispute is open. */
    deadlineDueAt: timestamptz(),
  },
  table => [
    check(
      'orders_voided_earnings_check',
      sql`(${table.status} = 'cancelled') = (${table.earningsStatus} = 'voided')`,
    ),
    index('orders_buyer_index').on(table.buyerId, table.closedAt, table.sequence, table.id),
    index('orders_seller_index').on(table.sellerId, table.closedAt, table.sequence, table.id),
    index('orders_seller_history_index').on(table.sellerId, table.status, table.cancelReason),
    index('orders_deadline_due_index')
      .on(table.deadlineDueAt)
      .where(sql`${table.deadlineDueAt} is not null`),
  ],
);

export type OrderRow = typeof orders.$inferSelect;
export type OrderStatus = OrderRow['status'];
export type Carrier = (typeof carrierEnum.enumValues)[number];
export type OrderCancelReason = (typeof orderCancelReasonEnum.enumValues)[number];
