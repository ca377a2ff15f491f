import { eq, sql } from 'drizzle-orm';
import type { DrawRow } from '../../db/schema/draws.js';
import { listings, type ListingRow } from '../../db/schema/listings.js';
import type { Dependencies } from '../../dependencies.js';
import { processDueRows } from '../../jobs/process-due-rows.js';
import { getRedactedMessage } from '../../logger.js';
import { findListing } from '../listings/find-listing.js';
import { assignTicket, PROVIDER_RETRY_DELAY_MS } from './create-tickets.js';
import { computeEntriesHash, listDrawEntries } from './draw-entries.js';
import { storeDraw } from './store-draw.js';
import { verifyResult } from './verify-result.js';

export function runDueDraws(dependencies: Dependencies): Promise<number> {
  return processDueRows(dependencies, {
    dueAtColumn: listings.drawDueAt,
    retryDelayMs: PROVIDER_RETRY_DELAY_MS,
    processRow: listingId => runDraw(dependencies, listingId),
  });
}

async function runDraw(dependencies: Dependencies, listingId: string): Promise<void> {
  const listing = await findListing(dependencies.db, listingId);
  if (listing.state !== 'filled' || listing.filledAt === null) {
    return;
  }
  try {
    await storeDraw(dependencies, await requestDraw(dependencies, listing, listing.filledAt));
  } catch (error) {
    await recordDrawFailure(dependencies, listingId, error);
    throw error;
  }
}

async function requestDraw(
  dependencies: Dependencies,
  listing: ListingRow,
  filledAt: Date,
): Promise<DrawRow> {
  const { db, randomSource } = dependencies;
  const ticketId = listing.ticketId ?? (await assignTicket(dependencies, listing.id));
  const entriesHash = computeEntriesHash(await listDrawEntries(db, listing.id));
  const request = {
    ticketId,
    max: listing.spotCount,
    userData: { listingId: listing.id, entriesHash },
  };

  // An earlier attempt may have used the ticket and lost the response. That result stands.
  const result =
    (await randomSource.getTicketResult(ticketId)) ??
    (await randomSource.generateSignedInteger(request));
  return {
    ...verifyResult(result, { ...request, filledAt, publicKey: randomSource.publicKey }),
    ...result,
    listingId: listing.id,
    providerName: randomSource.name,
    ticketId,
    entriesHash,
  };
}

async function recordDrawFailure(
  { db, clock }: Dependencies,
  listingId: string,
  error: unknown,
): Promise<void> {
  await db
    .update(listings)
    .set({
      drawFailedAt: sql`coalesce(${listings.drawFailedAt}, ${clock.getCurrentTime()})`,
      drawFailureMessage: getRedactedMessage(error),
    })
    .where(eq(listings.id, listingId));
}
