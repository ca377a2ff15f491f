import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { entries } from '../../db/schema/spots.js';

/** Does nothing for a member without spots on the listing, since anyone may open a result. */
export async function markResultSeen(
  db: Queryable,
  userId: string,
  listingId: string,
): Promise<void> {
  await db
    .update(entries)
    .set({ hasUnseenResult: false })
    .where(and(eq(entries.listingId, listingId), eq(entries.userId, userId)));
}
