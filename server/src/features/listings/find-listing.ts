import { eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/database.js';
import { bindParameter, definePreparedQuery } from '../../db/prepared-query.js';
import { listings, type ListingRow } from '../../db/schema/listings.js';
import { NotFoundError } from '../../http/errors.js';

const LOCK_STATEMENTS = {
  shared: 'select pg_advisory_xact_lock_shared(uuid_hash_extended($1, 0))',
  exclusive: 'select pg_advisory_xact_lock(uuid_hash_extended($1, 0))',
};

const listingQuery = definePreparedQuery('select_listing', db =>
  db
    .select()
    .from(listings)
    .where(eq(listings.id, bindParameter('listingId'))),
);

export async function findListing(db: Queryable, listingId: string): Promise<ListingRow> {
  const [listing] = await listingQuery(db).execute({ listingId });
  if (!listing) {
    throw new NotFoundError('listing');
  }
  return listing;
}

/**
 * Takes the listing's advisory lock until commit: `shared` for a purchase, `exclusive` for every
 * other change to the listing or its order. Take it before any wallet lock.
 */
export async function lockListing(
  tx: Transaction,
  listingId: string,
  mode: keyof typeof LOCK_STATEMENTS,
): Promise<ListingRow> {
  await tx.$client.query({
    name: `lock_listing_${mode}`,
    text: LOCK_STATEMENTS[mode],
    values: [listingId],
  });
  // A separate statement, so that its snapshot includes what the previous lock holder committed.
  return findListing(tx, listingId);
}
