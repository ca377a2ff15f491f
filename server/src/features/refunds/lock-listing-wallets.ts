import { inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import type { ListingRow } from '../../db/schema/listings.js';
import { walletTxns, type WalletRow } from '../../db/schema/wallet.js';
import { lockWallets } from '../wallet/lock-wallets.js';

/**
 * Locks the wallets of the listings' sellers and payers and of `otherUserIds` in one statement.
 * The caller holds the exclusive lock of each listing, so no payer can be added meanwhile.
 */
export async function lockListingWallets(
  tx: Transaction,
  lockedListings: Pick<ListingRow, 'id' | 'sellerId'>[],
  otherUserIds: string[] = [],
): Promise<WalletRow[]> {
  const listingIds = lockedListings.map(listing => listing.id);
  const payers = await tx
    .selectDistinct({ userId: walletTxns.userId })
    .from(walletTxns)
    .where(inArray(walletTxns.listingId, listingIds));
  return lockWallets(tx, [
    ...payers.map(payer => payer.userId),
    ...lockedListings.map(listing => listing.sellerId),
    ...otherUserIds,
  ]);
}
