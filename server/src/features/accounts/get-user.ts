import { eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import { users, type UserRow } from '../../db/schema/accounts.js';
import { UnauthenticatedError } from '../../http/errors.js';
import type { PublicUser, User } from './schemas.js';

/** Select these columns and pass the result to `toPublicUser`. */
export const publicUserColumns = {
  id: users.id,
  handle: users.handle,
  ratingSum: users.ratingSum,
  ratingCount: users.ratingCount,
  createdAt: users.createdAt,
};

export function toPublicUser(user: Pick<UserRow, keyof typeof publicUserColumns>): PublicUser {
  const { id, handle, ratingSum, ratingCount, createdAt } = user;
  return {
    id,
    handle,
    ratingAvg: ratingCount === 0 ? 0 : ratingSum / ratingCount,
    ratingCount,
    createdAt,
  };
}

export async function getUserRow(db: Queryable, userId: string): Promise<UserRow> {
  return getSingleRow(await db.select().from(users).where(eq(users.id, userId)));
}

/** Returns a member's own view of their account. */
export async function getUser(db: Queryable, userId: string): Promise<User> {
  const user = await getUserRow(db, userId);
  const { handle, email, dob } = user;
  if (handle === null || email === null || dob === null) {
    // The account was deleted after this request was authenticated.
    throw new UnauthenticatedError();
  }
  return { ...user, ...toPublicUser(user), handle, email, dob };
}

/** Matches the user with the lower-case `email`, through the unique index. */
export function matchEmail(email: string): SQL {
  return sql`lower(${users.email}) = ${email}`;
}
