import { eq, sql } from 'drizzle-orm';
import { getSingleRow } from '../../db/rows.js';
import { listings } from '../../db/schema/listings.js';
import type { Dependencies } from '../../dependencies.js';
import { processDueRows } from '../../jobs/process-due-rows.js';
import { MINUTE_MS } from '../../utils/time.js';

export const PROVIDER_RETRY_DELAY_MS = 5 * MINUTE_MS;

export function createDueTickets(dependencies: Dependencies): Promise<number> {
  return processDueRows(dependencies, {
    dueAtColumn: listings.ticketDueAt,
    retryDelayMs: PROVIDER_RETRY_DELAY_MS,
    processRow: listingId => assignTicket(dependencies, listingId),
  });
}

/** Returns the listing's only ticket: when two jobs race, the first one stored stays. */
export async function assignTicket(
  { db, randomSource }: Dependencies,
  listingId: string,
): Promise<string> {
  const newTicketId = await randomSource.createTicket();
  const updatedListings = await db
    .update(listings)
    .set({ ticketId: sql`coalesce(${listings.ticketId}, ${newTicketId})`, ticketDueAt: null })
    .where(eq(listings.id, listingId))
    .returning({ ticketId: sql<string>`${listings.ticketId}` });
  return getSingleRow(updatedListings).ticketId;
}
