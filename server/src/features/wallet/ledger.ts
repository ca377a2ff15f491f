import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { wallets, type WalletTxnRow, type WalletTxnType } from '../../db/schema/wallet.js';
import { ApiError } from '../../http/errors.js';

export interface LedgerEntry {
  /** The id of the pending row that this entry settles. Without it, a row is appended. */
  id?: string;
  userId: string;
  type: WalletTxnType;
  /** Negative for a debit. */
  amountCents: number;
  /** `done` by default. `failed` undoes a debit that was posted earlier. */
  status?: WalletTxnRow['status'];
  refId: string;
  listingId?: string | null;
  failureMessage?: string | null;
  createdAt: Date;
}

interface PostedEntry {
  id: string;
  balanceAfterCents: number;
}

// Plain SQL, because Drizzle cannot insert from a select into a table with an identity column.
const POST_ENTRIES_SQL = `
  with new_entries as (
    select *, case status when 'failed' then -"amountCents" else "amountCents" end as change_cents
    from json_to_recordset($1) as entry(
      "index" integer, id uuid, "userId" uuid, type wallet_txn_type, "amountCents" bigint,
      status wallet_txn_status, "refId" text, "listingId" uuid, "failureMessage" text,
      "createdAt" timestamptz)
  ), totals as (
    select "userId", sum(change_cents) as change_cents,
      coalesce(sum(change_cents) filter (where type in ('earning', 'payout')), 0) as earnings_cents,
      bool_or(change_cents < 0 and type <> 'reversal') as requires_funds,
      bool_or(type in ('spot_purchase', 'bin_purchase')) as requires_open_wallet
    from new_entries group by "userId"
  ), changed_wallets as (
    update wallets
    set balance_cents = balance_cents + change_cents,
      unwithdrawn_earnings_cents = unwithdrawn_earnings_cents + earnings_cents,
      -- Money that reaches a closed wallet makes its closing payout due.
      closing_due_at = closed_at
    from totals
    where user_id = any($2) and user_id = "userId"
      and (not requires_funds or balance_cents + change_cents >= 0)
      and (not requires_open_wallet or closed_at is null)
    returning "userId", balance_cents - change_cents as balance_before_cents
  )
  insert into wallet_txns (id, user_id, type, status, amount_cents, ref_id, listing_id,
    failure_message, created_at, balance_after_cents)
  select id, "userId", type, status, "amountCents", "refId", "listingId", "failureMessage", "createdAt",
    balance_before_cents + sum(change_cents) over (partition by "userId" order by "index")
  from new_entries join changed_wallets using ("userId")
  order by "index"
  on conflict (id) do update
  set status = excluded.status, failure_message = excluded.failure_message,
    balance_after_cents = excluded.balance_after_cents
  returning id, balance_after_cents`;

/**
 * The only function that changes balances: one statement updates the wallets and writes the ledger
 * rows. A debit that a wallet cannot cover is left out of the result. With entries for several
 * members, call `lockWallets` first.
 */
export async function postLedgerEntries(
  tx: Transaction,
  entries: LedgerEntry[],
): Promise<PostedEntry[]> {
  const records = entries.map((entry, index) => ({
    id: randomUUID(),
    status: 'done',
    ...entry,
    index,
  }));
  const { rows } = await tx.$client.query<{ id: string; balance_after_cents: string }>({
    name: 'post_ledger_entries',
    text: POST_ENTRIES_SQL,
    values: [JSON.stringify(records), entries.map(entry => entry.userId)],
  });
  return rows.map(row => ({ id: row.id, balanceAfterCents: Number(row.balance_after_cents) }));
}

/** Takes the positive `debit.amountCents` from the wallet, or throws 402. */
export async function debitWallet(tx: Transaction, debit: LedgerEntry): Promise<PostedEntry> {
  const [payment] = await postLedgerEntries(tx, [{ ...debit, amountCents: -debit.amountCents }]);
  if (!payment) {
    throw new ApiError(402, 'insufficient_funds', 'Your wallet balance is too low.');
  }
  return payment;
}

export async function changePendingEarnings(
  tx: Transaction,
  userId: string,
  changeCents: number,
): Promise<void> {
  await tx
    .update(wallets)
    .set({ pendingEarningsCents: sql`${wallets.pendingEarningsCents} + ${changeCents}` })
    .where(eq(wallets.userId, userId));
}
