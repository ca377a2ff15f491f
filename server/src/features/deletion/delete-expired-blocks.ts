import { inArray, not } from 'drizzle-orm';
import { signupBlocks } from '../../db/schema/accounts.js';
import type { Dependencies } from '../../dependencies.js';
import { matchActiveBlocks } from '../accounts/signup-blocks.js';

const BATCH_SIZE = 1_000;

/** Erases the email hashes of deleted accounts whose restrictions have all ended. */
export async function deleteExpiredSignupBlocks({ db, clock }: Dependencies): Promise<number> {
  const expiredUserIds = db
    .select({ userId: signupBlocks.userId })
    .from(signupBlocks)
    .where(not(matchActiveBlocks(db, clock.getCurrentTime())))
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  const { rowCount } = await db
    .delete(signupBlocks)
    .where(inArray(signupBlocks.userId, expiredUserIds));
  return rowCount ?? 0;
}
