import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { spots } from '../../db/schema/spots.js';
import { walletTxns } from '../../db/schema/wallet.js';
import { computeSha256Hex } from '../../utils/hash.js';

interface DrawEntry {
  spotNumber: number;
  purchaseTxnId: string;
  userId: string;
}

/** Returns the sold spots in spot order. */
export function listDrawEntries(db: Queryable, listingId: string): Promise<DrawEntry[]> {
  return db
    .select({ spotNumber: spots.number, purchaseTxnId: walletTxns.id, userId: walletTxns.userId })
    .from(spots)
    .innerJoin(walletTxns, eq(walletTxns.id, spots.purchaseTxnId))
    .where(eq(spots.listingId, listingId))
    .orderBy(spots.number);
}

export function computeEntriesHash(drawEntries: DrawEntry[]): string {
  return computeSha256Hex(
    drawEntries.map(entry => `${entry.spotNumber},${entry.purchaseTxnId}\n`).join(''),
  );
}
