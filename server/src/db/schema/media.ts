import { sql } from 'drizzle-orm';
import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { timestamptz } from './columns.js';

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: timestamptz().notNull(),
    /** The photo is deleted at this time unless a listing uses it then. */
    deletionDueAt: timestamptz(),
  },
  table => [
    index('photos_user_index').on(table.userId),
    index('photos_deletion_due_index')
      .on(table.deletionDueAt)
      .where(sql`${table.deletionDueAt} is not null`),
  ],
);
