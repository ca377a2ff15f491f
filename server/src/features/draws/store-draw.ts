import { and, eq, sql } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import { draws, type DrawRow } from '../../db/schema/draws.js';
import type { ListingRow } from '../../db/schema/listings.js';
import type { OrderRow } from '../../db/schema/orders.js';
import { entries, spots } from '../../db/schema/spots.js';
import type { Dependencies } from '../../dependencies.js';
import { lockListing } from '../listings/find-listing.js';
import { getClosingChanges, transitionListing } from '../listings/listing-states.js';
import {
  createNotifications,
  type NewNotification,
} from '../notifications/create-notifications.js';
import { createOrder } from '../orders/create-order.js';

/** Stores a verified draw with its winner and order, unless the listing has closed meanwhile. */
export function storeDraw({ db, clock }: Dependencies, draw: DrawRow): Promise<void> {
  return runTransaction(db, async tx => {
    const filledListing = await lockListing(tx, draw.listingId, 'exclusive');
    if (filledListing.state !== 'filled') {
      return;
    }
    const now = clock.getCurrentTime();
    const winnerUserId = await findSpotOwnerId(tx, draw);
    const order = await createOrder(tx, {
      listing: filledListing,
      buyerId: winnerUserId,
      source: 'draw',
      now,
    });
    await tx.insert(draws).values(draw);
    const listing = await transitionListing(tx, filledListing, {
      ...getClosingChanges(now),
      state: 'drawn',
      winnerSpot: draw.randomValue,
      winnerUserId,
    });

    const buyers = await tx
      .update(entries)
      .set({
        status: sql`(case ${entries.userId} when ${winnerUserId} then 'won' else 'ended' end)::entry_status`,
        hasUnseenResult: true,
        updatedAt: now,
      })
      .where(eq(entries.listingId, listing.id))
      .returning({ userId: entries.userId });
    await createNotifications(
      tx,
      buyers.map(buyer => buildResultNotification(buyer.userId, listing, order)),
      now,
    );
  });
}

async function findSpotOwnerId(
  tx: Transaction,
  { listingId, randomValue }: DrawRow,
): Promise<string> {
  const soldSpots = await tx
    .select({ userId: sql<string>`${spots.userId}` })
    .from(spots)
    .where(
      and(eq(spots.listingId, listingId), eq(spots.number, randomValue), eq(spots.state, 'sold')),
    );
  return getSingleRow(soldSpots).userId;
}

function buildResultNotification(
  userId: string,
  listing: ListingRow,
  order: OrderRow,
): NewNotification {
  const { id: listingId, title, winnerSpot } = listing;
  if (userId === order.buyerId) {
    return {
      userId,
      kind: 'draw_won',
      listingId,
      orderId: order.id,
      body: `You won "${title}" with spot ${winnerSpot}!`,
    };
  }
  return {
    userId,
    kind: 'draw_lost',
    listingId,
    body: `Spot ${winnerSpot} won "${title}". It wasn't one of yours.`,
  };
}
