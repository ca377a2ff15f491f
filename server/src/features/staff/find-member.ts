import { eq, or, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/database.js';
import { users, type UserRow } from '../../db/schema/accounts.js';
import { ApiError, NotFoundError } from '../../http/errors.js';
import { matchEmail } from '../accounts/get-user.js';
import type { MemberReference } from './schemas.js';

export async function findMember(db: Queryable, memberId: string): Promise<UserRow> {
  const [member] = await db.select().from(users).where(eq(users.id, memberId));
  if (!member) {
    throw new NotFoundError('member');
  }
  return member;
}

export async function lockMember(tx: Transaction, memberId: string): Promise<UserRow> {
  await tx.select({ id: users.id }).from(users).where(eq(users.id, memberId)).for('no key update');
  return findMember(tx, memberId);
}

/** Matches whole values only, so that a reviewer cannot discover an email letter by letter. */
export async function lookUpMember(db: Queryable, handleOrEmail: string): Promise<MemberReference> {
  const identifier = handleOrEmail.replace(/^@/, '').toLowerCase();
  const [member] = await db
    .select({ id: users.id, handle: users.handle })
    .from(users)
    .where(or(eq(sql`lower(${users.handle})`, identifier), matchEmail(identifier)));
  if (!member) {
    const message = 'No member has that handle or email.';
    throw new ApiError(404, 'not_found', message, { handleOrEmail: message });
  }
  return member;
}
