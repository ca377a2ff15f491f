import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { cents, currencyEnum, sequence, timestamptz } from './columns.js';

export const categoryEnum = pgEnum('category', [
  'sports_cards',
  'memorabilia',
  'tickets',
  'electronics',
  'experiences',
]);
export const listingStateEnum = pgEnum('listing_state', [
  'draft',
  'pending',
  'rejected',
  'live',
  'filled',
  'drawn',
  'ended_unfilled',
  'sold_bin',
  'cancelled',
]);
export const shippingRegionEnum = pgEnum('shipping_region', [
  'domestic',
  'canada_and_us',
  'digital',
]);

export const listings = pgTable(
  'listings',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: sequence(),
    sellerId: uuid()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    category: categoryEnum().notNull(),
    condition: text().notNull(),
    description: text().notNull(),
    photoUrls: text().array().notNull(),
    totalPriceCents: cents().notNull(),
    spotCount: integer().notNull(),
    spotPriceCents: cents().notNull(),
    binPriceCents: cents().notNull(),
    currency: currencyEnum().notNull(),
    durationDays: integer().notNull(),
    shippingRegion: shippingRegionEnum().notNull(),
    eventStartsAt: timestamptz(),
    state: listingStateEnum().notNull().default('draft'),
    revision: integer().notNull().default(1),
    /** The latest rejection. It stays until approval, so that the next reviewer sees it. */
    rejectReason: text(),
    cancelReason: text(),
    featured: boolean().notNull().default(false),
    soldCount: integer().notNull().default(0),
    soldRatio: doublePrecision()
      .notNull()
      .generatedAlwaysAs(sql`sold_count::double precision / spot_count`),
    winnerSpot: integer(),
    winnerUserId: uuid().references(() => users.id),
    ticketId: text(),
    createdAt: timestamptz().notNull(),
    submittedAt: timestamptz(),
    liveAt: timestamptz(),
    endsAt: timestamptz(),
    filledAt: timestamptz(),
    closedAt: timestamptz(),
    ticketDueAt: timestamptz(),
    expiryDueAt: timestamptz(),
    drawDueAt: timestamptz(),
    almostFullAlertDueAt: timestamptz(),
    /** Time of the first failed draw attempt. */
    drawFailedAt: timestamptz(),
    drawFailureMessage: text(),
  },
  table => [
    check('listings_sold_count_check', sql`${table.soldCount} between 0 and ${table.spotCount}`),
    check('listings_bin_price_check', sql`${table.binPriceCents} >= ${table.totalPriceCents}`),
    index('listings_seller_index').on(table.sellerId, table.sequence),
    index('listings_seller_state_index').on(table.sellerId, table.state, table.sequence),
    index('listings_review_queue_index')
      .on(table.submittedAt, table.sequence)
      .where(sql`${table.state} = 'pending'`),
    // Each purchase adds an entry to every index of a live listing, so one index per sort serves
    // requests with and without a category: the trailing column is filtered inside the index.
    index('listings_ending_soon_index')
      .on(table.currency, table.endsAt, table.sequence, table.category)
      .where(sql`${table.state} = 'live'`),
    index('listings_newest_index')
      .on(table.currency, table.liveAt, table.sequence, table.category)
      .where(sql`${table.state} = 'live'`),
    index('listings_fullest_index')
      .on(table.currency, table.soldRatio, table.sequence, table.category)
      .where(sql`${table.state} = 'live'`),
    index('listings_price_index')
      .on(table.currency, table.spotPriceCents, table.sequence, table.category)
      .where(sql`${table.state} = 'live'`),
    index('listings_featured_index')
      .on(table.currency, table.endsAt, table.sequence)
      .where(sql`${table.state} = 'live' and ${table.featured}`),
    index('listings_drawn_index')
      .on(table.currency, table.closedAt, table.sequence)
      .where(sql`${table.state} = 'drawn'`),
    index('listings_ticket_due_index')
      .on(table.ticketDueAt)
      .where(sql`${table.ticketDueAt} is not null`),
    index('listings_expiry_due_index')
      .on(table.expiryDueAt)
      .where(sql`${table.expiryDueAt} is not null`),
    index('listings_draw_due_index')
      .on(table.drawDueAt)
      .where(sql`${table.drawDueAt} is not null`),
    index('listings_almost_full_alert_due_index')
      .on(table.almostFullAlertDueAt)
      .where(sql`${table.almostFullAlertDueAt} is not null`),
  ],
);

export type ListingRow = typeof listings.$inferSelect;
export type ListingState = ListingRow['state'];
