import { queryRows, type Context, type Member } from '../context.js';
import { sendIdempotentRequest, sendRequest } from '../requests.js';

/** Few enough that concurrent actions meet on the same listing. */
const MIN_LIVE_LISTING_COUNT = 6;

export interface LiveListing {
  id: string;
  sellerId: string;
  currency: Member['currency'];
  spotCount: number;
}

/** Returns undefined when the seller was deleted before the draft was saved. */
export async function publishListing(
  context: Context,
  seller: Member,
): Promise<LiveListing | undefined> {
  const { random, reviewer } = context;
  const spotCount = random.generateInteger(10, 40);
  // Rarely a multiple of spotCount, so most listings have a rounding surplus.
  const totalPriceCents = random.generateInteger(spotCount * 100, spotCount * 150);
  const { status, body: listing } = await sendRequest(context, {
    route: 'POST /listings',
    member: seller,
    body: {
      title: 'Concert tickets',
      category: 'tickets',
      condition: 'New',
      description: 'Two seats in the front row.',
      photoUrls: seller.photoUrls,
      totalPriceCents,
      spotCount,
      binPriceCents: totalPriceCents + 99,
      durationDays: 1,
      shippingRegion: 'digital',
    },
  });
  if (status !== 200) {
    return undefined;
  }

  await sendRequest(context, { route: `POST /listings/${listing.id}/submit`, member: seller });
  await sendRequest(context, {
    route: `POST /review/${listing.id}/approve`,
    member: reviewer,
    body: { revision: listing.revision },
  });
  return listing;
}

/** Publishes a listing when too few are live. Returns undefined while none is. */
export async function selectLiveListing(context: Context): Promise<LiveListing | undefined> {
  const { random, activeMembers } = context;
  const liveListings = await queryRows(
    context,
    `select id, seller_id as "sellerId", currency, spot_count as "spotCount"
     from listings where state = 'live' and ends_at > now() order by sequence`,
  );
  if (liveListings.length < MIN_LIVE_LISTING_COUNT) {
    await publishListing(context, random.selectItem(activeMembers));
  }
  return random.selectItem(liveListings);
}

export function selectBuyer({ random, activeMembers }: Context, listing: LiveListing): Member {
  return random.selectItem(
    activeMembers.filter(
      ({ id, currency }) => id !== listing.sellerId && currency === listing.currency,
    ),
  );
}

export async function buyItNow(context: Context, listing: LiveListing): Promise<void> {
  const response = await sendIdempotentRequest(context, {
    type: 'bin_purchase',
    listingId: listing.id,
    route: `POST /listings/${listing.id}/bin`,
    member: selectBuyer(context, listing),
  });
  context.history.recordMoneyOperation(response);
}

export async function expireListing(context: Context, listing: LiveListing): Promise<void> {
  await queryRows(
    context,
    "update listings set ends_at = now(), expiry_due_at = now() where id = $1 and state = 'live'",
    [listing.id],
  );
}

export async function cancelAsReviewer(context: Context, listing: LiveListing): Promise<void> {
  const response = await sendRequest(context, {
    route: `POST /listings/${listing.id}/cancel`,
    member: context.reviewer,
    body: { reason: 'Counterfeit item.' },
  });
  if (response.body.soldCount > 0) {
    context.history.recordMoneyOperation(response);
  }
}

export async function cancelAsSeller(context: Context, listing: LiveListing): Promise<void> {
  const member = context.membersById.get(listing.sellerId);
  await sendRequest(context, { route: `POST /listings/${listing.id}/cancel`, member });
}
