import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sequence, timestamptz } from './columns.js';
import { orders } from './orders.js';

export const disputeCategoryEnum = pgEnum('dispute_category', [
  'not_received',
  'not_as_described',
  'damaged',
  'other',
]);
/** `withdrawn`: the buyer marked the order delivered while the dispute was open. */
export const disputeOutcomeEnum = pgEnum('dispute_outcome', ['dismissed', 'refunded', 'withdrawn']);

/** A dispute is open while `resolvedAt` is null. */
export const disputes = pgTable(
  'disputes',
  {
    orderId: uuid()
      .primaryKey()
      .references(() => orders.id),
    sequence: sequence(),
    category: disputeCategoryEnum().notNull(),
    /** The buyer's text. Null after data deletion. */
    description: text(),
    outcome: disputeOutcomeEnum(),
    /** The reviewer's reason, which both parties see. */
    decisionReason: text(),
    createdAt: timestamptz().notNull(),
    resolvedAt: timestamptz(),
  },
  table => [
    check(
      'disputes_outcome_check',
      sql`(${table.outcome} is null) = (${table.resolvedAt} is null)`,
    ),
    index('disputes_open_index')
      .on(table.sequence)
      .where(sql`${table.resolvedAt} is null`),
  ],
);

export type DisputeRow = typeof disputes.$inferSelect;
export type DisputeOutcome = (typeof disputeOutcomeEnum.enumValues)[number];
