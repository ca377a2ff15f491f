import { queryRows, type Context } from './context.js';

/** `condition` excludes the rows that wait for a real deadline instead of a lease or a retry. */
const DUE_COLUMNS = [
  { table: 'listings', column: 'ticket_due_at', condition: 'true' },
  { table: 'listings', column: 'draw_due_at', condition: 'true' },
  { table: 'listings', column: 'expiry_due_at', condition: 'ends_at <= now()' },
  { table: 'orders', column: 'deadline_due_at', condition: "deadline_due_at < now() + '1 hour'" },
  { table: 'topups', column: 'reconcile_due_at', condition: 'true' },
  { table: 'payouts', column: 'reconcile_due_at', condition: "stage <> 'paid'" },
];

/**
 * Ends the leases and retry delays, which last minutes. That includes the leases of rows in
 * progress, so both instances sometimes process one row at once.
 */
export async function expireLeases(context: Context): Promise<void> {
  for (const { table, column, condition } of DUE_COLUMNS) {
    // SKIP LOCKED, so that the test's own statement cannot cause a deadlock.
    await queryRows(
      context,
      `update ${table} set ${column} = now() where id in (
         select id from ${table} where ${column} > now() and ${condition}
         for no key update skip locked)`,
    );
  }
}

export async function hasDueWork(context: Context): Promise<boolean> {
  const statements = DUE_COLUMNS.map(
    ({ table, column }) => `select id from ${table} where ${column} <= now()`,
  );
  return (await queryRows(context, statements.join(' union all '))).length > 0;
}
