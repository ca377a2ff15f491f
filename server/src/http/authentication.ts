import { and, eq, gt } from 'drizzle-orm';
import { bindParameter, definePreparedQuery } from '../db/prepared-query.js';
import { sessions, users, type UserRow } from '../db/schema/accounts.js';
import type { Dependencies } from '../dependencies.js';
import { computeSha256Hex } from '../utils/hash.js';
import { ApiError, UnauthenticatedError } from './errors.js';

export type Access = 'public' | 'member' | 'reviewer';

/** The signed-in member, with the columns that decide what they may do. */
export type SessionUser = Pick<
  UserRow,
  'id' | 'country' | 'currency' | 'isReviewer' | 'selfExcludedUntil' | 'suspensionReason'
> & { tokenHash: string };

const sessionUserQuery = definePreparedQuery('select_session_user', db =>
  db
    .select({
      id: users.id,
      country: users.country,
      currency: users.currency,
      isReviewer: users.isReviewer,
      selfExcludedUntil: users.selfExcludedUntil,
      suspensionReason: users.suspensionReason,
      tokenHash: sessions.tokenHash,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, bindParameter('tokenHash')),
        gt(sessions.expiresAt, bindParameter('now')),
      ),
    ),
);

/** A suspended reviewer keeps the flag but has none of its rights. */
export function isActiveReviewer(user: SessionUser): boolean {
  return user.isReviewer && user.suspensionReason === null;
}

export async function authenticateToken(
  { db, clock }: Dependencies,
  token: string,
): Promise<SessionUser> {
  const [user] = await sessionUserQuery(db).execute({
    tokenHash: computeSha256Hex(token),
    now: clock.getCurrentTime(),
  });
  if (!user) {
    throw new UnauthenticatedError();
  }
  return user;
}

export async function authorizeRequest(
  dependencies: Dependencies,
  access: Access,
  authorizationHeader = '',
): Promise<SessionUser | undefined> {
  if (access === 'public') {
    return undefined;
  }
  const token = /^Bearer (.+)$/i.exec(authorizationHeader)?.[1] ?? '';
  const user = await authenticateToken(dependencies, token);
  if (access === 'reviewer' && !isActiveReviewer(user)) {
    throw new ApiError(403, 'reviewer_required', 'Only reviewers can do this.');
  }
  return user;
}
