import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { sequence, timestamptz } from './columns.js';
import { listings } from './listings.js';

/** A listing on a member's watchlist. */
export const watches = pgTable(
  'watches',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: sequence(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    listingId: uuid()
      .notNull()
      .references(() => listings.id),
    isAlmostFullAlertPending: boolean().notNull(),
    endingAlertDueAt: timestamptz(),
  },
  table => [
    unique('watches_listing_user_key').on(table.listingId, table.userId),
    index('watches_user_index').on(table.userId, table.sequence),
    index('watches_almost_full_alert_index')
      .on(table.listingId)
      .where(sql`${table.isAlmostFullAlertPending}`),
    index('watches_ending_alert_due_index')
      .on(table.endingAlertDueAt)
      .where(sql`${table.endingAlertDueAt} is not null`),
  ],
);
