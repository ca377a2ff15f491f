import { eq } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { users } from '../../db/schema/accounts.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { ApiError } from '../../http/errors.js';
import { createNotifications } from '../notifications/create-notifications.js';
import { recordStaffAction } from '../staff-actions/record-staff-action.js';
import { lockMember } from './find-member.js';
import { getMember } from './get-member.js';
import type { Member } from './schemas.js';

interface SuspensionChange {
  reviewer: SessionUser;
  memberId: string;
  reason: string;
}

export async function suspendMember(
  dependencies: Dependencies,
  { reviewer, memberId, reason }: SuspensionChange,
): Promise<Member> {
  if (memberId === reviewer.id) {
    throw new ApiError(403, 'own_account', "You can't suspend your own account.");
  }
  await runTransaction(dependencies.db, async tx => {
    const member = await lockMember(tx, memberId);
    if (member.deletedAt !== null) {
      throw new ApiError(409, 'account_deleted', 'This member has deleted their account.');
    }
    if (member.suspensionReason !== null) {
      throw new ApiError(409, 'already_suspended', 'This member is already suspended.');
    }
    const now = dependencies.clock.getCurrentTime();
    await tx.update(users).set({ suspensionReason: reason }).where(eq(users.id, memberId));

    const body = `You can't list, buy, add funds or withdraw for now. Reason: ${reason}`;
    await createNotifications(tx, [{ userId: memberId, kind: 'account_suspended', body }], now);
    await recordStaffAction(tx, {
      actorId: reviewer.id,
      type: 'member_suspended',
      subjectId: memberId,
      reason,
      createdAt: now,
    });
  });
  return getMember(dependencies, reviewer, memberId);
}

export async function reinstateMember(
  dependencies: Dependencies,
  { reviewer, memberId, reason }: SuspensionChange,
): Promise<Member> {
  await runTransaction(dependencies.db, async tx => {
    const member = await lockMember(tx, memberId);
    if (member.suspensionReason === null) {
      throw new ApiError(409, 'not_suspended', "This member isn't suspended.");
    }
    const now = dependencies.clock.getCurrentTime();
    await tx.update(users).set({ suspensionReason: null }).where(eq(users.id, memberId));

    if (member.deletedAt === null) {
      const body = `Your suspension has been lifted. Reason: ${reason}`;
      await createNotifications(tx, [{ userId: memberId, kind: 'account_reinstated', body }], now);
    }
    await recordStaffAction(tx, {
      actorId: reviewer.id,
      type: 'member_reinstated',
      subjectId: memberId,
      reason,
      createdAt: now,
    });
  });
  return getMember(dependencies, reviewer, memberId);
}
