import { and, eq, exists, gt, isNotNull, lt, or, type SQL } from 'drizzle-orm';
import type { Config } from '../../config.js';
import type { Queryable } from '../../db/database.js';
import { signupBlocks, users } from '../../db/schema/accounts.js';
import { wallets } from '../../db/schema/wallet.js';
import { ApiError } from '../../http/errors.js';
import { computeKeyedHash } from './keyed-hash.js';

/** Matches the blocks whose deleted account is still self-excluded, suspended or overdrawn. */
export function matchActiveBlocks(db: Queryable, now: Date): SQL {
  const isRestricted = or(
    gt(users.selfExcludedUntil, now),
    isNotNull(users.suspensionReason),
    lt(wallets.balanceCents, 0),
  );
  return exists(
    db
      .select({ id: users.id })
      .from(users)
      .innerJoin(wallets, eq(wallets.userId, users.id))
      .where(and(eq(users.id, signupBlocks.userId), isRestricted)),
  );
}

export async function assertSignupNotBlocked(
  db: Queryable,
  config: Config,
  { email, now }: { email: string; now: Date },
): Promise<void> {
  const blockCount = await db.$count(
    signupBlocks,
    and(eq(signupBlocks.emailHash, computeKeyedHash(config, email)), matchActiveBlocks(db, now)),
  );
  if (blockCount > 0) {
    // Anyone can submit an email, so the message does not name the restriction.
    const message = `This email can't be used for a new account right now. Write to ${config.SUPPORT_EMAIL} for help.`;
    throw new ApiError(403, 'signup_blocked', message, { email: message });
  }
}
