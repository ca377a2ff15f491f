import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sequence, timestamptz } from './columns.js';
import { wallets, walletTxns } from './wallet.js';

export const payoutKindEnum = pgEnum('payout_kind', ['withdrawal', 'closing']);
export const payoutStageEnum = pgEnum('payout_stage', [
  'awaiting_review',
  'sending',
  'unclaimed',
  'paid',
  'failed',
  'rejected',
]);

/** The provider's side of a payout. The wallet transaction with the same id holds its amount. */
export const payouts = pgTable(
  'payouts',
  {
    id: uuid()
      .primaryKey()
      .references(() => walletTxns.id),
    sequence: sequence(),
    userId: uuid()
      .notNull()
      .references(() => wallets.userId),
    kind: payoutKindEnum().notNull(),
    stage: payoutStageEnum().notNull(),
    /** Erased once a closed wallet is empty and nothing is pending. */
    email: text(),
    /** Null unless a reviewer released this payout. */
    releasedAt: timestamptz(),
    /** Set before the first request to the provider. */
    firstSentAt: timestamptz(),
    providerPayoutId: text().unique('payouts_provider_payout_key'),
    reconcileDueAt: timestamptz(),
  },
  table => [
    index('payouts_destination_index').on(table.userId, table.email),
    index('payouts_review_queue_index')
      .on(table.sequence)
      .where(sql`${table.stage} = 'awaiting_review'`),
    index('payouts_reconcile_due_index')
      .on(table.reconcileDueAt)
      .where(sql`${table.reconcileDueAt} is not null`),
  ],
);

export type PayoutRow = typeof payouts.$inferSelect;
