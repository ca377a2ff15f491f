import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { entries } from '../../db/schema/spots.js';

/** Whether the member has paid for a spot on the listing. An unpaid hold is not an entry. */
export async function hasEntry(db: Queryable, userId: string, listingId: string): Promise<boolean> {
  const isSameEntry = and(eq(entries.listingId, listingId), eq(entries.userId, userId));
  return (await db.$count(entries, isSameEntry)) > 0;
}
