import { and, eq, isNull } from 'drizzle-orm';
import pg from 'pg';
import type { Database } from '../../db/database.js';
import { users } from '../../db/schema/accounts.js';
import { ApiError } from '../../http/errors.js';
import { getUser } from './get-user.js';
import type { User, UserChanges } from './schemas.js';

export async function updateUser(
  db: Database,
  userId: string,
  changes: UserChanges,
): Promise<User> {
  if (Object.keys(changes).length > 0) {
    await db
      .update(users)
      .set(changes)
      .where(and(eq(users.id, userId), isNull(users.deletedAt)))
      .catch((error: Error) => {
        throw isHandleConflict(error) ? createHandleTakenError() : error;
      });
  }
  return getUser(db, userId);
}

function isHandleConflict({ cause }: Error): boolean {
  return cause instanceof pg.DatabaseError && cause.constraint === 'users_handle_key';
}

function createHandleTakenError(): ApiError {
  const message = 'That handle is taken.';
  return new ApiError(409, 'handle_taken', message, { handle: message });
}
