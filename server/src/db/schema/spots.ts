import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { timestamptz } from './columns.js';
import { listings } from './listings.js';
import { walletTxns } from './wallet.js';

export const spotStateEnum = pgEnum('spot_state', ['free', 'held', 'sold']);
export const entryStatusEnum = pgEnum('entry_status', ['active', 'won', 'ended']);

/** A `held` spot whose `heldUntil` has passed counts as free. */
export const spots = pgTable(
  'spots',
  {
    listingId: uuid()
      .notNull()
      .references(() => listings.id),
    number: integer().notNull(),
    state: spotStateEnum().notNull().default('free'),
    userId: uuid().references(() => users.id),
    heldUntil: timestamptz(),
    purchaseTxnId: uuid().references(() => walletTxns.id),
  },
  table => [
    primaryKey({ columns: [table.listingId, table.number] }),
    index('spots_holder_index')
      .on(table.listingId, table.userId)
      .where(sql`${table.heldUntil} is not null`),
    check('spots_held_check', sql`(${table.state} = 'held') = (${table.heldUntil} is not null)`),
    check(
      'spots_paid_check',
      sql`(${table.state} = 'sold') = (${table.purchaseTxnId} is not null)`,
    ),
  ],
);

/** One row for each member who bought spots on a listing: a row of My Razzes. */
export const entries = pgTable(
  'entries',
  {
    listingId: uuid()
      .notNull()
      .references(() => listings.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    spotCount: integer().notNull(),
    status: entryStatusEnum().notNull().default('active'),
    isRefunded: boolean().notNull().default(false),
    hasUnseenResult: boolean().notNull().default(false),
    updatedAt: timestamptz().notNull(),
  },
  table => [
    primaryKey({ columns: [table.listingId, table.userId] }),
    index('entries_user_index').on(table.userId, table.status, table.updatedAt, table.listingId),
    index('entries_unseen_result_index')
      .on(table.userId)
      .where(sql`${table.hasUnseenResult}`),
  ],
);

/** Time that a member has held spots on a listing since their last purchase there. */
export const holdPeriods = pgTable(
  'hold_periods',
  {
    listingId: uuid().notNull(),
    userId: uuid().notNull(),
    /** Total holding time as it will be at `endsAt`. */
    durationMs: integer().notNull(),
    endsAt: timestamptz().notNull(),
  },
  table => [primaryKey({ columns: [table.listingId, table.userId] })],
);
