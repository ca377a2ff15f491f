import { and, eq, isNull } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { users } from '../../db/schema/accounts.js';
import { NotFoundError } from '../../http/errors.js';
import { publicUserColumns, toPublicUser } from '../accounts/get-user.js';
import type { PublicUser } from '../accounts/schemas.js';

/** Every member has a public profile until they delete their data. */
export async function findSeller(db: Queryable, sellerId: string): Promise<PublicUser> {
  const [seller] = await db
    .select(publicUserColumns)
    .from(users)
    .where(and(eq(users.id, sellerId), isNull(users.deletedAt)));
  if (!seller) {
    throw new NotFoundError('seller');
  }
  return toPublicUser(seller);
}
