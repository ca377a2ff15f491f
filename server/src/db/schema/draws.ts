import { bigint, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';
import { listings } from './listings.js';

export const draws = pgTable('draws', {
  listingId: uuid()
    .primaryKey()
    .references(() => listings.id),
  providerName: text().notNull(),
  ticketId: text().notNull().unique('draws_ticket_key'),
  entriesHash: text().notNull(),
  serialNumber: bigint({ mode: 'number' }).notNull(),
  randomValue: integer().notNull(),
  /** `text`, because `jsonb` would reorder the signed keys. */
  rawResult: text().notNull(),
  signature: text().notNull(),
  completedAt: timestamptz().notNull(),
});

export type DrawRow = typeof draws.$inferSelect;
