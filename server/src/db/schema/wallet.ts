import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { cents, currencyEnum, sequence, timestamptz } from './columns.js';

export const walletTxnTypeEnum = pgEnum('wallet_txn_type', [
  'topup',
  'spot_purchase',
  'refund',
  'bin_purchase',
  'earning',
  'payout',
  'reversal',
]);
export const walletTxnStatusEnum = pgEnum('wallet_txn_status', ['pending', 'done', 'failed']);

export const wallets = pgTable(
  'wallets',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    currency: currencyEnum().notNull(),
    balanceCents: cents().notNull().default(0),
    pendingEarningsCents: cents().notNull().default(0),
    /** Released earnings minus payouts that have not failed. */
    unwithdrawnEarningsCents: cents().notNull().default(0),
    payoutEmail: text(),
    closedAt: timestamptz(),
    /** When a closed wallet is next checked for money to pay out or destinations to erase. */
    closingDueAt: timestamptz(),
  },
  table => [
    check('wallets_pending_earnings_check', sql`${table.pendingEarningsCents} >= 0`),
    index('wallets_closing_due_index')
      .on(table.closingDueAt)
      .where(sql`${table.closingDueAt} is not null`),
  ],
);

export const walletTxns = pgTable(
  'wallet_txns',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: sequence(),
    userId: uuid()
      .notNull()
      .references(() => wallets.userId),
    type: walletTxnTypeEnum().notNull(),
    status: walletTxnStatusEnum().notNull(),
    amountCents: cents().notNull(),
    /**
     * The balance after this row last changed it, and null for a top-up that has not been credited.
     * A row that settles later keeps its `sequence`, so consecutive values need not add up.
     */
    balanceAfterCents: cents(),
    /**
     * The listing of a purchase, the payment of a refund, the order of an earning, and the
     * provider-side record of a top-up, payout or reversal.
     */
    refId: text().notNull(),
    listingId: uuid(),
    failureMessage: text(),
    createdAt: timestamptz().notNull(),
  },
  table => [
    check(
      'wallet_txns_no_overdraft_check',
      sql`${table.amountCents} > 0 or ${table.type} = 'reversal' or ${table.status} = 'failed' or ${table.balanceAfterCents} >= 0`,
    ),
    // One refund per payment, one credit per top-up, one earning per order, one Buy It Now per listing.
    uniqueIndex('wallet_txns_reference_key')
      .on(table.type, table.refId)
      .where(sql`${table.type} <> 'spot_purchase'`),
    index('wallet_txns_user_index').on(table.userId, table.sequence),
    index('wallet_txns_user_time_index').on(table.userId, table.createdAt),
    index('wallet_txns_pending_index')
      .on(table.userId)
      .where(sql`${table.status} = 'pending'`),
    index('wallet_txns_listing_index')
      .on(table.listingId)
      .where(sql`${table.listingId} is not null`),
  ],
);

export type WalletRow = typeof wallets.$inferSelect;
export type WalletTxnRow = typeof walletTxns.$inferSelect;
export type WalletTxnType = WalletTxnRow['type'];
