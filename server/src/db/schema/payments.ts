import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { cents, timestamptz } from './columns.js';
import { walletTxns } from './wallet.js';

export const topupMethodEnum = pgEnum('topup_method', ['card', 'paypal']);
export const topupStageEnum = pgEnum('topup_stage', [
  'awaiting_approval',
  // Set before the capture request. From then on only the provider decides the outcome.
  'capturing',
  'credited',
  'declined',
  'cancelled',
  'expired',
]);

/** The provider's side of a top-up. The wallet transaction with the same id holds its amount. */
export const topups = pgTable(
  'topups',
  {
    id: uuid()
      .primaryKey()
      .references(() => walletTxns.id),
    method: topupMethodEnum().notNull(),
    stage: topupStageEnum().notNull().default('awaiting_approval'),
    providerOrderId: text().unique('topups_provider_order_key'),
    approvalUrl: text(),
    captureId: text().unique('topups_capture_key'),
    reversedCents: cents().notNull().default(0),
    reconcileDueAt: timestamptz(),
  },
  table => [
    index('topups_reconcile_due_index')
      .on(table.reconcileDueAt)
      .where(sql`${table.reconcileDueAt} is not null`),
  ],
);

export type TopupRow = typeof topups.$inferSelect;
export type TopupStage = TopupRow['stage'];
