import type { Listing, User, Wallet } from '../../src/types/api';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    handle: 'sam_k',
    email: 'sam@example.com',
    dob: '1990-05-20',
    country: 'US',
    currency: 'USD',
    isReviewer: false,
    isEmailEnabled: true,
    address: null,
    ratingAvg: 0,
    ratingCount: 0,
    selfExcludedUntil: null,
    suspensionReason: null,
    createdAt: '2026-11-01T12:00:00.000Z',
    ...overrides,
  };
}

export function buildWallet(overrides: Partial<Wallet> = {}): Wallet {
  return {
    balanceCents: 12_000,
    pendingEarningsCents: 0,
    withdrawableCents: 0,
    currency: 'USD',
    payoutEmail: null,
    ...overrides,
  };
}

/** Another member's live listing: 62 of 100 spots of 5.00 are sold. It also serves as a summary. */
export function buildListing(overrides: Partial<Listing> = {}): Listing {
  return {
    id: 'listing-1',
    sellerId: 'seller-1',
    seller: {
      id: 'seller-1',
      handle: 'cardvault',
      ratingAvg: 4.9,
      ratingCount: 212,
      createdAt: '2026-03-01T12:00:00.000Z',
    },
    title: 'Rookie card',
    category: 'sports_cards',
    condition: 'Graded',
    description: 'Sharp corners.',
    state: 'live',
    photoUrls: ['/media/rookie-card-detail.jpg'],
    thumbnailUrl: '/media/rookie-card-list.jpg',
    currency: 'USD',
    totalPriceCents: 50_000,
    spotPriceCents: 500,
    binPriceCents: 56_000,
    spotCount: 100,
    soldCount: 62,
    durationDays: 7,
    shippingRegion: 'domestic',
    eventStartsAt: null,
    featured: false,
    revision: 1,
    rejectReason: null,
    cancelReason: null,
    ticketId: 'ticket-1',
    createdAt: '2027-01-05T20:00:00.000Z',
    submittedAt: '2027-01-05T20:00:00.000Z',
    liveAt: '2027-01-05T21:30:00.000Z',
    endsAt: '2027-01-12T21:30:00.000Z',
    closedAt: null,
    winnerSpot: null,
    winnerUserId: null,
    winnerHandle: null,
    isSeller: false,
    isWinner: false,
    canBuy: true,
    canEdit: false,
    canWithdraw: false,
    canCancel: false,
    ownedSpotCount: 0,
    paidCents: 0,
    isRefunded: false,
    orderId: null,
    ...overrides,
  };
}

export function buildPage(items: unknown[], nextPage: number | null = null) {
  return { items, nextPage };
}
