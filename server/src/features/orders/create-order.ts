import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import { users, type Address } from '../../db/schema/accounts.js';
import type { ListingRow } from '../../db/schema/listings.js';
import { orders, type OrderRow } from '../../db/schema/orders.js';
import { formatCents } from '../../utils/format.js';
import { computeFeeBreakdown } from '../listings/pricing.js';
import { createNotifications } from '../notifications/create-notifications.js';
import { changePendingEarnings } from '../wallet/ledger.js';
import { scheduleNextDeadline } from './deadlines.js';
import { getShippingCountries } from './shipping-region.js';

interface OrderInput {
  listing: ListingRow;
  buyerId: string;
  source: OrderRow['source'];
  now: Date;
}

/** Creates the order and the seller's pending earnings. The caller holds the listing's lock. */
export async function createOrder(
  tx: Transaction,
  { listing, buyerId, source, now }: OrderInput,
): Promise<OrderRow> {
  const { id: listingId, sellerId } = listing;
  const priceCents = source === 'bin' ? listing.binPriceCents : listing.totalPriceCents;
  const collectedCents = source === 'bin' ? priceCents : listing.spotPriceCents * listing.spotCount;
  const { earningsCents } = computeFeeBreakdown(priceCents);
  await changePendingEarnings(tx, sellerId, earningsCents);

  const address = await findUsableAddress(tx, buyerId, listing);
  const order = getSingleRow(
    await tx
      .insert(orders)
      .values({
        listingId,
        buyerId,
        sellerId,
        source,
        priceCents,
        earningsCents,
        platformRevenueCents: collectedCents - earningsCents,
        address,
        addressProvidedAt: address ? now : null,
        createdAt: now,
      })
      .returning(),
  );
  await scheduleNextDeadline(tx, { order, listing, dispute: null });

  const body = `"${listing.title}" sold. Ship it to receive ${formatCents(earningsCents)}.`;
  await createNotifications(
    tx,
    [{ userId: sellerId, kind: 'listing_sold', listingId, orderId: order.id, body }],
    now,
  );
  return order;
}

/** Returns the buyer's saved address if the listing ships there. */
async function findUsableAddress(
  tx: Transaction,
  buyerId: string,
  listing: ListingRow,
): Promise<Address | null> {
  const { address } = getSingleRow(
    await tx.select({ address: users.address }).from(users).where(eq(users.id, buyerId)),
  );
  return address && getShippingCountries(listing).includes(address.country) ? address : null;
}
