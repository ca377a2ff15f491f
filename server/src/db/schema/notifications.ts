import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { sequence, timestamptz } from './columns.js';

export const NOTIFICATION_KINDS = [
  'spots_purchased',
  'listing_filled',
  'draw_won',
  'draw_lost',
  'refund_issued',
  'listing_approved',
  'listing_rejected',
  'listing_sold',
  'listing_ended',
  'listing_cancelled',
  'watchlist_almost_full',
  'watchlist_ending_soon',
  'order_placed',
  'order_shipped',
  'order_delivered',
  'order_cancelled',
  'address_reminder',
  'address_provided',
  'shipping_reminder',
  'dispute_opened',
  'dispute_resolved',
  'rating_received',
  'earnings_released',
  'payout_paid',
  'payout_failed',
  'topup_reversed',
  'account_suspended',
  'account_reinstated',
] as const;

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: sequence(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    listingId: uuid(),
    orderId: uuid(),
    body: text().notNull(),
    read: boolean().notNull().default(false),
    emailDueAt: timestamptz(),
    createdAt: timestamptz().notNull(),
  },
  table => [
    index('notifications_user_index').on(table.userId, table.sequence),
    index('notifications_unread_index')
      .on(table.userId)
      .where(sql`not ${table.read}`),
    index('notifications_email_due_index')
      .on(table.emailDueAt)
      .where(sql`${table.emailDueAt} is not null`),
  ],
);

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];
