import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';
import { walletTxns } from './wallet.js';

export const topupMethodEnum = pgEnum('topup_method', ['card', 'paypal']);

/** The provider's side of a top-up. The wallet transaction with the same id holds its status. */
export const topups = pgTable(
  'topups',
  {
    id: uuid()
      .primaryKey()
      .references(() => walletTxns.id),
    method: topupMethodEnum().notNull(),
    providerOrderId: text().unique('topups_provider_order_key'),
    approvalUrl: text(),
    /** Set before the first capture request. From then on only the provider decides the outcome. */
    captureRequestedAt: timestamptz(),
    captureId: text().unique('topups_capture_key'),
    reconcileDueAt: timestamptz(),
  },
  table => [
    index('topups_reconcile_due_index')
      .on(table.reconcileDueAt)
      .where(sql`${table.reconcileDueAt} is not null`),
  ],
);
