import type { DeletionPreview, SpendingLimits } from '../../src/types/api';

/** No limit and no break. */
export function buildSpendingLimits(overrides: Partial<SpendingLimits> = {}): SpendingLimits {
  return {
    limitCents: null,
    pendingLimit: null,
    remainingCents: null,
    topupCents: 15_000,
    spentCents: 9_500,
    refundedCents: 2_400,
    selfExcludedUntil: null,
    ...overrides,
  };
}

export function buildDeletionPreview(overrides: Partial<DeletionPreview> = {}): DeletionPreview {
  return {
    canDelete: true,
    activeSpotCount: 0,
    openOrderCount: 0,
    filledListingCount: 0,
    liveListingCount: 2,
    balanceCents: 12_000,
    payoutEmail: 'sam@example.com',
    blocksSignup: false,
    ...overrides,
  };
}
