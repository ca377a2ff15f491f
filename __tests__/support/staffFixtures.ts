import type { FailingDraw, Member, StaffAction } from '../../src/types/api';
import { buildListing } from './fixtures';

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    ...buildListing().seller,
    country: 'US',
    isReviewer: false,
    suspensionReason: null,
    selfExcludedUntil: null,
    wallet: {
      balanceCents: 10_500,
      pendingEarningsCents: 26_100,
      withdrawableCents: 4_350,
      currency: 'USD',
    },
    liveListingCount: 2,
    completedSaleCount: 230,
    unshippedOrderCount: 1,
    canSuspend: true,
    canReinstate: false,
    ...overrides,
  };
}

export function buildSuspendedMember(): Member {
  return buildMember({
    suspensionReason: 'An item you listed appears to be counterfeit.',
    canSuspend: false,
    canReinstate: true,
  });
}

/** It has been failing for three and a half hours. */
export function buildFailingDraw(overrides: Partial<FailingDraw> = {}): FailingDraw {
  return {
    ...buildListing({ state: 'filled', soldCount: 100 }),
    firstFailedAt: '2027-01-10T13:30:00.000Z',
    failureMessage: 'The request timed out after 10000 ms',
    nextAttemptAt: '2027-01-10T17:03:30.000Z',
    cancellableAt: '2027-01-11T13:30:00.000Z',
    canCancel: false,
    ...overrides,
  };
}

export function buildStaffAction(overrides: Partial<StaffAction> = {}): StaffAction {
  return {
    id: 'action-1',
    type: 'member_suspended',
    actor: { id: 'reviewer-1', handle: 'riley' },
    subjectId: 'seller-1',
    listingTitle: null,
    member: { id: 'seller-1', handle: 'cardvault' },
    reason: 'Several of your orders were never shipped.',
    createdAt: '2027-01-10T16:12:00.000Z',
    ...overrides,
  };
}
