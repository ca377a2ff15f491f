import type { Transaction } from '../../db/database.js';
import type { ListingRow } from '../../db/schema/listings.js';
import { getClosingChanges, transitionListing } from '../listings/listing-states.js';
import { refundPayments } from '../refunds/refund-payments.js';

const OUTCOME_DESCRIPTIONS = {
  ended_unfilled: "didn't fill",
  sold_bin: 'was bought with Buy It Now',
  cancelled: 'was cancelled',
};

interface Closing {
  state: keyof typeof OUTCOME_DESCRIPTIONS;
  cancelReason?: string;
  now: Date;
}

/**
 * Closes a listing without a draw and refunds every spot buyer. The caller holds the listing's
 * exclusive lock and has called `lockListingWallets`.
 */
export async function closeListing(
  tx: Transaction,
  listing: ListingRow,
  { state, cancelReason, now }: Closing,
): Promise<void> {
  await transitionListing(tx, listing, { ...getClosingChanges(now), state, cancelReason });
  const explanation = `"${listing.title}" ${OUTCOME_DESCRIPTIONS[state]}.`;
  await refundPayments(tx, { listingId: listing.id, explanation, now });
}
