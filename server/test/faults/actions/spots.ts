import type { Context, Member } from '../context.js';
import { sendIdempotentRequest, sendRequest } from '../requests.js';
import { selectBuyer, type LiveListing } from './listings.js';
import { addFunds } from './topups.js';

/** Holds spots and pays for them. A buyer whose balance is too low adds funds instead. */
export async function buySpots(
  context: Context,
  listing: LiveListing,
  member: Member = selectBuyer(context, listing),
): Promise<void> {
  const spotNumbers = await holdSpots(context, listing, member);
  if (spotNumbers.length === 0) {
    return;
  }

  const releaseRequest = { route: `DELETE /listings/${listing.id}/holds`, member };
  const isReleasedConcurrently = context.random.generateBoolean(0.03);
  const [response] = await Promise.all([
    sendIdempotentRequest(context, {
      type: 'spot_purchase',
      listingId: listing.id,
      route: `POST /listings/${listing.id}/purchase`,
      member,
      body: { spotNumbers },
    }),
    isReleasedConcurrently && sendRequest(context, releaseRequest),
  ]);
  context.history.recordMoneyOperation(response);

  if (response.status === 402) {
    await sendRequest(context, releaseRequest);
    await addFunds(context, member);
  }
}

async function holdSpots(context: Context, listing: LiveListing, member: Member) {
  const { random } = context;
  const { body } = await sendRequest(context, {
    route: `POST /listings/${listing.id}/holds`,
    member,
    body: random.generateBoolean(0.2)
      ? { spotNumbers: [random.generateInteger(1, listing.spotCount)] }
      : { randomSpotCount: random.generateInteger(1, 3) },
  });
  return body.activeHolds?.map(hold => hold.number) ?? [];
}
