import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { markResultSeen } from '../../src/features/activity/mark-result-seen.js';
import { buyItNow } from '../../src/features/closing/buy-it-now.js';
import { cancelListing } from '../../src/features/closing/cancel-listing.js';
import { openDispute } from '../../src/features/disputes/open-dispute.js';
import { runDueDraws } from '../../src/features/draws/run-draws.js';
import { getListing } from '../../src/features/listings/get-listing.js';
import { createDraft } from '../../src/features/listings/save-draft.js';
import type { Listing } from '../../src/features/listings/schemas.js';
import { submitListing } from '../../src/features/listings/submit-listing.js';
import { storePhoto } from '../../src/features/media/store-photo.js';
import { deliverOrder } from '../../src/features/orders/deliver-order.js';
import { rateSeller } from '../../src/features/orders/rate-seller.js';
import { shipOrder } from '../../src/features/orders/ship-order.js';
import { approveListing, rejectListing } from '../../src/features/review/decide-listing.js';
import { holdSpots } from '../../src/features/spots/hold-spots.js';
import { purchaseSpots } from '../../src/features/spots/purchase-spots.js';
import { watchListing } from '../../src/features/watchlist/watchlist.js';
import type { SessionUser } from '../../src/http/authentication.js';
import { computeSha256Hex } from '../../src/utils/hash.js';
import { addMilliseconds, DAY_MS } from '../../src/utils/time.js';
import type { DevelopmentDependencies } from '../dependencies.js';
import { SAMPLE_ITEMS } from './sample-items.js';
import type { SampleListing, StepName } from './sample-listings.js';
import { OTHER_BUYER_HANDLES, TEST_BUYER_HANDLES } from './sample-members.js';
import { addMissingFunds, type Members } from './seed-members.js';

const PHOTO_DIRECTORY = path.join(import.meta.dirname, 'photos');
const BUY_IT_NOW_PERCENT = 112;
const EVENT_DELAY_MS = 45 * DAY_MS;

interface StepInput {
  sample: SampleListing;
  listing: Listing;
  members: Members;
  seller: SessionUser;
  reviewer: SessionUser;
  /** The winner once there is one, and the test buyer of the seller's country until then. */
  buyer: SessionUser;
  orderId: string;
}

type Step = (dependencies: DevelopmentDependencies, input: StepInput) => Promise<unknown>;

const STEPS: Record<StepName, Step> = {
  submit: (dependencies, { seller, listing }) => submitListing(dependencies, seller, listing.id),
  reject: (dependencies, { reviewer, listing: { id: listingId, revision } }) =>
    rejectListing(dependencies, {
      reviewer,
      listingId,
      revision,
      reason: 'Please add a photo of the back, with the serial number.',
    }),
  approve: (dependencies, { reviewer, listing: { id: listingId, revision }, sample }) =>
    approveListing(dependencies, { reviewer, listingId, revision, featured: sample.featured }),
  sellSpots,
  watch: (dependencies, { buyer, listing }) => watchListing(dependencies, buyer, listing.id),
  cancel: (dependencies, { reviewer, listing }) =>
    cancelListing(dependencies, {
      user: reviewer,
      listingId: listing.id,
      reason: 'The organizer called off the event.',
    }),
  async buyItNow(dependencies, { buyer, listing }) {
    await addMissingFunds(dependencies, buyer, listing.binPriceCents);
    await buyItNow(dependencies, { buyer, listingId: listing.id });
  },
  ship: (dependencies, { seller, orderId }) =>
    shipOrder(dependencies, { seller, orderId, carrier: 'ups', trackingNo: '1Z999AA10123456784' }),
  dispute: (dependencies, { buyer, orderId }) =>
    openDispute(dependencies, {
      buyer,
      orderId,
      category: 'not_as_described',
      description:
        'The listing says new with tags, but the tags are missing and a sleeve is stained.',
    }),
  deliver: (dependencies, { buyer, orderId }) => deliverOrder(dependencies, buyer, orderId),
  rate: (dependencies, { buyer, orderId, sample }) =>
    rateSeller(dependencies, { buyer, orderId, stars: 5, ...sample.rating }),
};

export async function createSampleDraft(
  dependencies: DevelopmentDependencies,
  seller: SessionUser,
  { itemName, durationDays = 7 }: SampleListing,
): Promise<Listing> {
  const item = SAMPLE_ITEMS[itemName];
  const fileNames = (await readdir(PHOTO_DIRECTORY))
    .filter(fileName => fileName.startsWith(itemName))
    .reverse();
  const photoUrls = await Promise.all(
    fileNames.map(async fileName =>
      storePhoto(dependencies, seller.id, await readFile(path.join(PHOTO_DIRECTORY, fileName))),
    ),
  );
  const eventStartsAt = addMilliseconds(dependencies.clock.getCurrentTime(), EVENT_DELAY_MS);
  eventStartsAt.setUTCHours(0, 30, 0, 0);

  return createDraft(dependencies, seller, {
    ...item,
    photoUrls,
    durationDays,
    binPriceCents: Math.round((item.totalPriceCents * BUY_IT_NOW_PERCENT) / 10_000) * 100,
    shippingRegion: ['tickets', 'experiences'].includes(item.category) ? 'digital' : 'domestic',
    eventStartsAt: item.category === 'tickets' ? eventStartsAt : null,
  });
}

export async function runListingStep(
  dependencies: DevelopmentDependencies,
  stepName: StepName,
  { sample, members, listingId }: Pick<StepInput, 'sample' | 'members'> & { listingId: string },
): Promise<void> {
  const seller = members[sample.sellerHandle];
  const listing = await getListing(dependencies, seller, listingId);
  const winner = Object.values(members).find(member => member.id === listing.winnerUserId);
  const buyer = winner ?? members[TEST_BUYER_HANDLES[seller.country]];
  await STEPS[stepName](dependencies, {
    sample,
    listing,
    members,
    seller,
    reviewer: members.spotlot_staff,
    buyer,
    orderId: listing.orderId ?? '',
  });
}

async function sellSpots(
  dependencies: DevelopmentDependencies,
  { sample, listing, members, buyer: testBuyer }: StepInput,
): Promise<void> {
  const { soldCount = listing.spotCount, testBuyerSpotCount = 0 } = sample;
  const soldNumbers = shuffleSpotNumbers(listing).slice(0, soldCount);
  const otherHandles = OTHER_BUYER_HANDLES[testBuyer.country];

  await buySpots(dependencies, testBuyer, listing, soldNumbers.slice(0, testBuyerSpotCount));
  for (const [buyerIndex, handle] of otherHandles.entries()) {
    const spotNumbers = soldNumbers
      .slice(testBuyerSpotCount)
      .filter(spotNumber => spotNumber % otherHandles.length === buyerIndex);
    await buySpots(dependencies, members[handle], listing, spotNumbers);
  }

  dependencies.randomSource.nextValue = soldNumbers.at(sample.isWonByTestBuyer ? 0 : -1) ?? null;
  await runDueDraws(dependencies);
  dependencies.randomSource.nextValue = null;
  await markResultSeen(dependencies.db, testBuyer.id, listing.id);
}

async function buySpots(
  dependencies: DevelopmentDependencies,
  buyer: SessionUser,
  listing: Listing,
  spotNumbers: number[],
): Promise<void> {
  if (spotNumbers.length > 0) {
    await addMissingFunds(dependencies, buyer, listing.spotPriceCents * spotNumbers.length);
    await holdSpots(dependencies, { buyer, listingId: listing.id, spotNumbers });
    await purchaseSpots(dependencies, { buyer, listingId: listing.id, spotNumbers });
  }
}

/** The same order on every run. */
function shuffleSpotNumbers({ title, spotCount }: Listing): number[] {
  return Array.from({ length: spotCount }, (_, index) => ({
    spotNumber: index + 1,
    sortKey: computeSha256Hex(title + index),
  }))
    .sort((first, second) => first.sortKey.localeCompare(second.sortKey))
    .map(({ spotNumber }) => spotNumber);
}
