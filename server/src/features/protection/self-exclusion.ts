import { eq, sql } from 'drizzle-orm';
import { users } from '../../db/schema/accounts.js';
import type { Dependencies } from '../../dependencies.js';
import { addMilliseconds, DAY_MS } from '../../utils/time.js';

/** A self-exclusion that ends later than the requested one stays as it is. */
export async function startSelfExclusion(
  { db, clock }: Dependencies,
  userId: string,
  durationDays: number,
): Promise<void> {
  const endsAt = addMilliseconds(clock.getCurrentTime(), durationDays * DAY_MS);
  await db
    .update(users)
    .set({ selfExcludedUntil: sql`greatest(${users.selfExcludedUntil}, ${endsAt})` })
    .where(eq(users.id, userId));
}
