import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import { listings, type ListingRow, type ListingState } from '../../db/schema/listings.js';
import { ApiError } from '../../http/errors.js';
import { addSearchDocument, removeSearchDocument } from '../search/search-documents.js';

const NEXT_STATES: Record<ListingState, ListingState[]> = {
  draft: ['pending'],
  pending: ['live', 'rejected', 'draft'],
  rejected: ['pending'],
  live: ['filled', 'ended_unfilled', 'sold_bin', 'cancelled'],
  filled: ['drawn', 'cancelled'],
  drawn: [],
  ended_unfilled: [],
  sold_bin: [],
  cancelled: [],
};

const STATE_MESSAGES: Record<ListingState, string> = {
  draft: 'This listing is a draft.',
  pending: 'This listing is waiting for review.',
  rejected: 'This listing was rejected.',
  live: 'This listing is already live.',
  filled: 'Every spot on this listing is sold.',
  drawn: 'This listing already has a winner.',
  ended_unfilled: 'This listing has ended.',
  sold_bin: 'This item was bought with Buy It Now.',
  cancelled: 'This listing was cancelled.',
};

export class ListingStateError extends ApiError {
  constructor(state: ListingState) {
    super(409, 'invalid_listing_state', STATE_MESSAGES[state]);
  }
}

/** The only function that changes a listing's state. The caller holds the listing's lock. */
export async function transitionListing(
  tx: Transaction,
  listing: Pick<ListingRow, 'id' | 'state'>,
  changes: Partial<typeof listings.$inferInsert> & { state: ListingState },
): Promise<ListingRow> {
  if (!NEXT_STATES[listing.state].includes(changes.state)) {
    throw new ListingStateError(listing.state);
  }
  const changedListings = await tx
    .update(listings)
    .set(changes)
    .where(and(eq(listings.id, listing.id), eq(listings.state, listing.state)))
    .returning();
  const changedListing = getSingleRow(changedListings);

  if (changedListing.state === 'live') {
    await addSearchDocument(tx, changedListing);
  } else if (listing.state === 'live') {
    await removeSearchDocument(tx, listing.id);
  }
  return changedListing;
}

/** The columns to set on entering a final state: no job has work left for the listing. */
export function getClosingChanges(now: Date): Partial<typeof listings.$inferInsert> {
  return { closedAt: now, ticketDueAt: null, expiryDueAt: null, drawDueAt: null };
}
