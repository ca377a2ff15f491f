import { and, eq, gt, ne, sql, type SQL } from 'drizzle-orm';
import { bindParameter, definePreparedQuery } from '../../db/prepared-query.js';
import { listings } from '../../db/schema/listings.js';
import { spots } from '../../db/schema/spots.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { NotFoundError } from '../../http/errors.js';
import { assertVisible } from '../listings/permissions.js';
import type { SpotGrid } from './schemas.js';

const isSold = eq(spots.state, 'sold');
const isHeld = gt(spots.heldUntil, bindParameter('now'));
const isOwn = eq(spots.userId, bindParameter('userId'));

function aggregateSpots<Item>(item: SQL, condition: SQL | undefined): SQL<Item[]> {
  return sql`coalesce(to_json(array_agg(${item} order by ${spots.number}) filter (where ${condition})), '[]')`;
}

// Aggregated in PostgreSQL, so that a poll transfers one row instead of up to 1,000.
const spotGridQuery = definePreparedQuery('select_spot_grid', db => {
  const spotNumber = sql`${spots.number}`;
  const hold = sql`json_build_object('number', ${spots.number}, 'heldUntil', ${spots.heldUntil})`;
  return db
    .select({
      listing: {
        state: listings.state,
        currency: listings.currency,
        liveAt: listings.liveAt,
        sellerId: listings.sellerId,
      },
      soldNumbers: aggregateSpots<number>(spotNumber, isSold),
      ownedNumbers: aggregateSpots<number>(spotNumber, and(isSold, isOwn)),
      heldNumbers: aggregateSpots<number>(
        spotNumber,
        and(isHeld, ne(spots.userId, bindParameter('userId'))),
      ),
      holds: aggregateSpots<{ number: number; heldUntil: string }>(hold, and(isHeld, isOwn)),
    })
    .from(listings)
    .leftJoin(spots, and(eq(spots.listingId, listings.id), ne(spots.state, 'free')))
    .where(eq(listings.id, bindParameter('listingId')))
    .groupBy(listings.id);
});

export async function getSpotGrid(
  { db, clock }: Dependencies,
  viewer: SessionUser,
  listingId: string,
): Promise<SpotGrid> {
  const [row] = await spotGridQuery(db).execute({
    listingId,
    userId: viewer.id,
    now: clock.getCurrentTime(),
  });
  if (!row) {
    throw new NotFoundError('listing');
  }
  const { listing, holds, ...spotNumbers } = row;
  assertVisible(listing, viewer);
  return {
    ...spotNumbers,
    listingState: listing.state,
    activeHolds: holds.map(({ number, heldUntil }) => ({ number, heldUntil: new Date(heldUntil) })),
  };
}
