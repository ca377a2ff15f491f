import { and, eq, isNull } from 'drizzle-orm';
import { users, type Address } from '../../db/schema/accounts.js';
import type { Dependencies } from '../../dependencies.js';
import { getUser } from './get-user.js';
import type { User } from './schemas.js';

/** The address that is copied onto the member's future orders. Existing orders keep theirs. */
export async function setSavedAddress(
  { db }: Dependencies,
  userId: string,
  address: Address,
): Promise<User> {
  await db
    .update(users)
    .set({ address })
    .where(and(eq(users.id, userId), isNull(users.deletedAt)));
  return getUser(db, userId);
}
