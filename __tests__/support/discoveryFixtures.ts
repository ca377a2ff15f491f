import type {
  BrowsePage,
  HomeFeed,
  ListingSummary,
  RecentResult,
  SellerProfile,
  SellerRating,
} from '../../src/types/api';
import { buildListing } from './fixtures';

export function buildHomeFeed(overrides: Partial<HomeFeed> = {}): HomeFeed {
  return { featured: [], endingSoon: [], justListed: [], almostFull: [], ...overrides };
}

export function buildBrowsePage(
  items: ListingSummary[],
  overrides: Partial<BrowsePage> = {},
): BrowsePage {
  const matchCount = { value: items.length, isCapped: false };
  return { items, nextPage: null, matchCount, isApproximate: false, ...overrides };
}

export function buildRecentResult(overrides: Partial<RecentResult> = {}): RecentResult {
  return {
    ...buildListing({ state: 'drawn', soldCount: 100 }),
    winnerSpot: 17,
    winnerHandle: 'maya_k',
    providerName: 'RANDOM.ORG',
    completedAt: '2027-01-10T15:42:00.000Z',
    ...overrides,
  };
}

export function buildSellerRating(overrides: Partial<SellerRating> = {}): SellerRating {
  return {
    id: '1',
    stars: 5,
    comment: 'Arrived in two days, double boxed and exactly as pictured.',
    buyerHandle: 'maya_k',
    createdAt: '2027-01-08T18:00:00.000Z',
    ...overrides,
  };
}

export function buildSellerProfile(overrides: Partial<SellerProfile> = {}): SellerProfile {
  return {
    ...buildListing().seller,
    ratingDistribution: [
      { stars: 5, count: 194 },
      { stars: 4, count: 14 },
      { stars: 3, count: 3 },
      { stars: 2, count: 0 },
      { stars: 1, count: 1 },
    ],
    latestRating: buildSellerRating(),
    completedSaleCount: 248,
    unshippedOrderCount: 0,
    ...overrides,
  };
}
