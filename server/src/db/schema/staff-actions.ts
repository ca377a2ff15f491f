import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { sequence, timestamptz } from './columns.js';

export const STAFF_ACTION_TYPES = [
  'listing_approved',
  'listing_rejected',
  'listing_featured',
  'listing_unfeatured',
  'listing_cancelled',
  'draw_retried',
  'dispute_dismissed',
  'order_cancelled',
  'payout_released',
  'payout_rejected',
  'member_viewed',
  'member_suspended',
  'member_reinstated',
] as const;

/** The audit log of what reviewers did. */
export const staffActions = pgTable(
  'staff_actions',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: sequence(),
    actorId: uuid()
      .notNull()
      .references(() => users.id),
    type: text({ enum: STAFF_ACTION_TYPES }).notNull(),
    /** The listing, order, payout or member that the action concerns. */
    subjectId: uuid().notNull(),
    reason: text(),
    createdAt: timestamptz().notNull(),
  },
  table => [
    index('staff_actions_sequence_index').on(table.sequence),
    index('staff_actions_subject_index').on(table.subjectId, table.createdAt),
  ],
);
