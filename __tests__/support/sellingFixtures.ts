import type { Estimate, Listing, ListingReview } from '../../src/types/api';
import { buildListing, buildPage } from './fixtures';

/** 500.00 over 100 spots, with a Buy It Now price of 560.00. */
export function buildEstimate(overrides: Partial<Estimate> = {}): Estimate {
  return {
    priceCents: 50_000,
    platformFeeCents: 5_000,
    processingFeeCents: 1_500,
    earningsCents: 43_500,
    spotPriceCents: 500,
    roundingSurplusCents: 0,
    buyItNow: {
      priceCents: 56_000,
      platformFeeCents: 5_600,
      processingFeeCents: 1_680,
      earningsCents: 48_720,
    },
    ...overrides,
  };
}

/** The member's own draft. It also serves as a row of My Listings. */
export function buildDraft(overrides: Partial<Listing> = {}): Listing {
  return buildListing({
    state: 'draft',
    soldCount: 0,
    submittedAt: null,
    liveAt: null,
    endsAt: null,
    ticketId: null,
    isSeller: true,
    canBuy: false,
    canEdit: true,
    ...overrides,
  });
}

/** Submitted three and a half hours before the server time. */
export function buildPendingListing(overrides: Partial<Listing> = {}): Listing {
  return buildDraft({
    state: 'pending',
    submittedAt: '2027-01-10T13:30:00.000Z',
    isSeller: false,
    canEdit: false,
    ...overrides,
  });
}

export function buildListingReview(overrides: Partial<ListingReview> = {}): ListingReview {
  return {
    listing: buildPendingListing(),
    sellerHistory: {
      approvedListingCount: 240,
      staffCancellationCount: 0,
      completedSaleCount: 218,
      unshippedOrderCount: 1,
      isSuspended: false,
    },
    canDecide: true,
    canModerate: false,
    nextListingId: null,
    ...overrides,
  };
}

/** Each of `items` overrides fields of one queued listing. */
export function buildReviewQueue(items: object[], totalCount = items.length) {
  const defaults = {
    ...buildPendingListing(),
    sellerHandle: 'cardvault',
    isResubmitted: false,
    canDecide: true,
  };
  return { ...buildPage(items.map(item => ({ ...defaults, ...item }))), totalCount };
}
