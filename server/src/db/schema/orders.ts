import { index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
    createdAt: timestamptz().notNull(),
  },
  table => [
    index('orders_buyer_index').on(table.buyerId, table.sequence),
    index('orders_seller_index').on(table.sellerId, table.sequence),
  ],
);

export type OrderRow = typeof orders.$inferSelect;
