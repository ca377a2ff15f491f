import { and, eq, gt } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { staffActions } from '../../db/schema/staff-actions.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { addMilliseconds, HOUR_MS } from '../../utils/time.js';
import { recordStaffAction } from '../staff-actions/record-staff-action.js';
import { lockMember } from './find-member.js';

/** Logs at most one view an hour per reviewer and member, because the screen refetches often. */
export function recordMemberView(
  { db, clock }: Dependencies,
  reviewer: SessionUser,
  memberId: string,
): Promise<void> {
  return runTransaction(db, async tx => {
    await lockMember(tx, memberId);
    const now = clock.getCurrentTime();
    const recentViewCount = await tx.$count(
      staffActions,
      and(
        eq(staffActions.subjectId, memberId),
        gt(staffActions.createdAt, addMilliseconds(now, -HOUR_MS)),
        eq(staffActions.actorId, reviewer.id),
        eq(staffActions.type, 'member_viewed'),
      ),
    );
    if (recentViewCount === 0) {
      await recordStaffAction(tx, {
        actorId: reviewer.id,
        type: 'member_viewed',
        subjectId: memberId,
        createdAt: now,
      });
    }
  });
}
