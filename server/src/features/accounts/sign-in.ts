import { and, eq } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { users } from '../../db/schema/accounts.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { consumeRateLimit, resetRateLimit } from '../../http/rate-limit.js';
import { matchEmail } from './get-user.js';
import { createSignInRateLimit, verifyPassword } from './passwords.js';
import type { Session, SignInInput } from './schemas.js';
import { createSession } from './sessions.js';

class InvalidCredentialsError extends ApiError {
  constructor() {
    super(401, 'invalid_credentials', 'The email or password is not correct.');
  }
}

export async function signIn(
  { db, clock }: Dependencies,
  { email, password, device }: SignInInput,
  ipAddress = '',
): Promise<Session> {
  // Counted before the check and reset on success, so concurrent guesses cannot exceed the limit.
  const rateLimit = createSignInRateLimit(email, ipAddress);
  await consumeRateLimit(db, rateLimit);

  const [user] = await db.select().from(users).where(matchEmail(email));
  const isPasswordCorrect = await verifyPassword(user?.passwordHash ?? null, password);
  if (!user?.passwordHash || !isPasswordCorrect) {
    throw new InvalidCredentialsError();
  }
  await resetRateLimit(db, rateLimit);

  const hasSamePassword = and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash));
  return runTransaction(db, async tx => {
    // Without this lock, the session could outlive a concurrent password change or deletion.
    const lockedUsers = await tx
      .select({ id: users.id })
      .from(users)
      .where(hasSamePassword)
      .for('share');
    if (lockedUsers.length === 0) {
      throw new InvalidCredentialsError();
    }
    return createSession(tx, { userId: user.id, device, now: clock.getCurrentTime() });
  });
}
