import { queryRows, type Context } from './context.js';

/** The rows that show that each kind of traffic took effect. */
const ROW_SOURCES = {
  'credited top-up': "topups where stage = 'credited'",
  'declined top-up': "topups where stage = 'declined'",
  'reversed top-up': 'topups where reversed_cents > 0',
  'drawn listing': "listings where state = 'drawn'",
  'Buy It Now with sold spots': "listings where state = 'sold_bin' and sold_count > 0",
  'expiry with sold spots': "listings where state = 'ended_unfilled' and sold_count > 0",
  'cancellation with sold spots': "listings where state = 'cancelled' and sold_count > 0",
  'delivered order': "orders where status = 'delivered'",
  'order refunded after a dispute': "orders where cancel_reason = 'dispute'",
  'order cancelled at its deadline': "orders where cancel_reason <> 'dispute'",
  'paid payout': "payouts where stage = 'paid'",
  'returned payout': "payouts where stage = 'failed'",
  'deleted buyer with funds': "payouts where kind = 'closing'",
  'deleted seller with sold spots':
    'listings join users on users.id = seller_id where closed_at = deleted_at and sold_count > 0',
};

export const OUTCOME_KINDS = Object.keys(ROW_SOURCES);

export async function countOutcomes(context: Context): Promise<Record<string, number>> {
  const columns = Object.entries(ROW_SOURCES).map(
    ([kind, rowSource]) => `(select count(*)::integer from ${rowSource}) as "${kind}"`,
  );
  const [counts] = await queryRows(context, `select ${columns.join(', ')}`);
  return counts;
}
