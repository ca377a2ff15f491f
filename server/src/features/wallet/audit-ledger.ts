import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';

/** A pending payout has left the balance. A pending or failed top-up counts for nothing. */
const isPosted = sql`(status = 'done' or (status = 'pending' and type = 'payout'))`;

/**
 * Each comparison is one statement, so it reads one snapshot while traffic continues. It returns
 * `subject`, `expected` and `actual` in any number of rows, which are summed by subject.
 */
const COMPARISONS: Record<string, SQL> = {
  'funds held, in cents, for currency': sql`
    select currency::text as subject, amount_cents as expected, 0 as actual
      from wallet_txns join wallets using (user_id)
      where status = 'done' and type in ('topup', 'reversal', 'payout')
    union all select currency::text, 0, balance_cents + pending_earnings_cents from wallets
    union all select currency::text, 0, -amount_cents
      from wallet_txns join wallets using (user_id) where status = 'pending' and type = 'payout'
    union all select currency::text, 0, -amount_cents
      from wallet_txns join listings on listings.id = listing_id
      where type = 'spot_purchase' and state in ('live', 'filled')
    union all select currency::text, 0, platform_revenue_cents
      from orders join listings on listings.id = listing_id where status <> 'cancelled'`,

  'balanceCents of wallet': sql`
    select user_id as subject, amount_cents as expected, 0 as actual
      from wallet_txns where ${isPosted}
    union all select user_id, 0, balance_cents from wallets`,

  'unwithdrawnEarningsCents of wallet': sql`
    select user_id as subject, amount_cents as expected, 0 as actual
      from wallet_txns where ${isPosted} and type in ('earning', 'payout')
    union all select user_id, 0, unwithdrawn_earnings_cents from wallets`,

  'pendingEarningsCents of wallet': sql`
    select seller_id as subject, earnings_cents as expected, 0 as actual
      from orders where earnings_status = 'pending'
    union all select user_id, 0, pending_earnings_cents from wallets`,

  'soldCount of listing': sql`
    select listing_id as subject, 1 as expected, 0 as actual from spots where state = 'sold'
    union all select id, 0, sold_count from listings`,

  'spot payments, in cents, on listing': sql`
    select id as subject, sold_count * spot_price_cents as expected, 0 as actual from listings
    union all select listing_id, 0, -amount_cents from wallet_txns where type = 'spot_purchase'`,
};

/** Returns one line for each discrepancy, and none when every cent is accounted for. */
export async function auditLedger(db: Queryable): Promise<string[]> {
  const discrepancies: string[] = [];
  for (const [description, comparison] of Object.entries(COMPARISONS)) {
    const { rows } = await db.execute<{ subject: string; expected: string; actual: string }>(sql`
      select subject, sum(expected) as expected, sum(actual) as actual
      from (${comparison}) as comparison
      group by subject having sum(expected) <> sum(actual)`);
    for (const { subject, expected, actual } of rows) {
      discrepancies.push(`${description} ${subject}: expected ${expected}, actual ${actual}`);
    }
  }
  return discrepancies;
}
