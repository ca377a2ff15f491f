import type { Certificate, Hold, Listing, Purchase, SpotGrid } from '../../src/types/api';
import { buildListing } from './fixtures';

/** By default the holds expire five minutes after the mock server's time. */
export function buildHolds(spotNumbers: number[], heldUntil = '2027-01-10T17:05:00.000Z'): Hold[] {
  return spotNumbers.map(number => ({ number, heldUntil }));
}

export function buildSpotGrid(overrides: Partial<SpotGrid> = {}): SpotGrid {
  return {
    listingState: 'live',
    soldNumbers: [],
    heldNumbers: [],
    ownedNumbers: [],
    activeHolds: [],
    ...overrides,
  };
}

export function buildPurchase(overrides: Partial<Purchase> = {}): Purchase {
  return {
    purchaseTxnId: 'txn-1',
    spotNumbers: [1, 2, 3],
    amountCents: 1_500,
    balanceCents: 500,
    listingState: 'live',
    ...overrides,
  };
}

export function buildFilledListing(overrides: Partial<Listing> = {}): Listing {
  return buildListing({ state: 'filled', soldCount: 100, canBuy: false, ...overrides });
}

/** Another member won with spot 17. */
export function buildDrawnListing(overrides: Partial<Listing> = {}): Listing {
  return buildFilledListing({
    state: 'drawn',
    winnerSpot: 17,
    winnerUserId: 'user-2',
    winnerHandle: 'maya_k',
    closedAt: '2027-01-10T16:42:00.000Z',
    ...overrides,
  });
}

export function buildCertificateEntries(spotCount: number, ownedNumbers: number[]) {
  return Array.from({ length: spotCount }, (_, index) => ({
    spotNumber: index + 1,
    purchaseTxnId: `5b1f0c7e-93d4-4a68-b2e1-7c40d9a6${String(index + 1).padStart(4, '0')}`,
    isOwn: ownedNumbers.includes(index + 1),
  }));
}

export function buildCertificate(overrides: Partial<Certificate> = {}): Certificate {
  return {
    listingId: 'listing-1',
    providerName: 'Test random source',
    ticketId: '992e3b7d8f41a6c0',
    serialNumber: 4820193,
    randomValue: 17,
    signature: 'kT9vQx2LmA7fZr0cWb5NhYe8Jd3UsP1oGi6RtXa4BnVq7yMzE2wHc9Kl'.repeat(12),
    rawResult:
      '{"method":"generateSignedIntegers","n":1,"min":1,"max":100,"replacement":false,"data":[17],"serialNumber":4820193}',
    completedAt: '2027-01-10T16:42:00.000Z',
    verificationUrl: 'http://api.spotlot.test/verification',
    entriesHash: '9f2c41d7a83be605'.repeat(4),
    entries: buildCertificateEntries(100, [2, 17, 24]),
    ...overrides,
  };
}
