import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { sequence, timestamptz } from './columns.js';
import { orders } from './orders.js';

export const ratings = pgTable(
  'ratings',
  {
    orderId: uuid()
      .primaryKey()
      .references(() => orders.id),
    sequence: sequence(),
    sellerId: uuid()
      .notNull()
      .references(() => users.id),
    buyerId: uuid()
      .notNull()
      .references(() => users.id),
    stars: integer().notNull(),
    comment: text(),
    createdAt: timestamptz().notNull(),
  },
  table => [
    check('ratings_stars_check', sql`${table.stars} between 1 and 5`),
    index('ratings_seller_index').on(table.sellerId, table.sequence),
    index('ratings_seller_stars_index').on(table.sellerId, table.stars),
    index('ratings_buyer_index').on(table.buyerId),
  ],
);

export type RatingRow = typeof ratings.$inferSelect;
