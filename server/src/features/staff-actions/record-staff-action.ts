import type { Transaction } from '../../db/database.js';
import { staffActions } from '../../db/schema/staff-actions.js';

/** Takes the action's own transaction, so that no action commits without its log entry. */
export async function recordStaffAction(
  tx: Transaction,
  action: typeof staffActions.$inferInsert,
): Promise<void> {
  await tx.insert(staffActions).values(action);
}
