import { hash, verify } from '@node-rs/argon2';
import type { Database } from '../../db/database.js';
import { ApiError } from '../../http/errors.js';
import { consumeRateLimit, resetRateLimit, type RateLimit } from '../../http/rate-limit.js';
import { MINUTE_MS } from '../../utils/time.js';
import { getUserRow } from './get-user.js';

const FAILED_PASSWORD_LIMIT = {
  actionName: 'failed attempt',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
};

export function createSignInRateLimit(email: string, ipAddress: string): RateLimit {
  return { ...FAILED_PASSWORD_LIMIT, subjectKey: `${email} ${ipAddress}` };
}

/** Argon2id. Normalised first, because keyboards compose accented letters differently. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash === null) {
    // Takes as long as a real check, so response time does not reveal whether the account exists.
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize('NFKC'));
}

/** Checks a signed-in member's password. A wrong one is 403, since 401 would sign them out. */
export async function confirmPassword(
  db: Database,
  userId: string,
  password: string,
): Promise<void> {
  const rateLimit = { ...FAILED_PASSWORD_LIMIT, subjectKey: userId };
  await consumeRateLimit(db, rateLimit);
  const { passwordHash } = await getUserRow(db, userId);
  if (!(await verifyPassword(passwordHash, password))) {
    const message = 'That password is not correct.';
    throw new ApiError(403, 'wrong_password', message, { password: message });
  }
  await resetRateLimit(db, rateLimit);
}
