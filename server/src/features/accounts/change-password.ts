import { and, eq, ne } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { sessions, users } from '../../db/schema/accounts.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { UnauthenticatedError } from '../../http/errors.js';
import { confirmPassword, hashPassword } from './passwords.js';
import type { PasswordChangeInput } from './schemas.js';

export async function changePassword(
  { db }: Dependencies,
  { id: userId, tokenHash }: SessionUser,
  { password, newPassword }: PasswordChangeInput,
): Promise<void> {
  await confirmPassword(db, userId, password);
  const passwordHash = await hashPassword(newPassword);

  await runTransaction(db, async tx => {
    await tx.update(users).set({ passwordHash }).where(eq(users.id, userId));
    // The update waits for a concurrent reset, change or deletion, each of which revokes this session.
    if ((await tx.$count(sessions, eq(sessions.tokenHash, tokenHash))) === 0) {
      throw new UnauthenticatedError();
    }
    await tx
      .delete(sessions)
      .where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, tokenHash)));
  });
}
