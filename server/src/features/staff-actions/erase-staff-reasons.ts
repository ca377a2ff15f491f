import { inArray, type SQLWrapper } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { staffActions } from '../../db/schema/staff-actions.js';

/** The audit log keeps each action's actor, type and time. `subjectIds` may be a subquery. */
export async function eraseStaffReasons(
  tx: Transaction,
  subjectIds: string[] | SQLWrapper,
): Promise<void> {
  await tx
    .update(staffActions)
    .set({ reason: null })
    .where(inArray(staffActions.subjectId, subjectIds));
}
