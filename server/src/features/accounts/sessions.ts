import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { sessions, type DeviceDetails } from '../../db/schema/accounts.js';
import { computeSha256Hex } from '../../utils/hash.js';
import { addMilliseconds, DAY_MS } from '../../utils/time.js';
import { getUser } from './get-user.js';
import type { Session } from './schemas.js';

const SESSION_DURATION_MS = 30 * DAY_MS;
const TOKEN_BYTE_COUNT = 32;

interface SessionInput {
  userId: string;
  device?: DeviceDetails;
  now: Date;
}

export async function createSession(
  db: Queryable,
  { userId, device, now }: SessionInput,
): Promise<Session> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await db.insert(sessions).values({
    tokenHash: computeSha256Hex(token),
    userId,
    device,
    expiresAt: addMilliseconds(now, SESSION_DURATION_MS),
    createdAt: now,
  });
  return { token, user: await getUser(db, userId) };
}

export async function deleteSession(db: Queryable, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteUserSessions(db: Queryable, userId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.userId, userId));
}
