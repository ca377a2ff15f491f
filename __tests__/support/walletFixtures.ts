import type { QueuedPayout, Topup, WalletTransaction } from '../../src/types/api';

/** A completed transaction of today that links to nothing. */
export function buildTransaction(overrides: Partial<WalletTransaction> = {}): WalletTransaction {
  return {
    id: 'transaction-1',
    userId: 'user-1',
    type: 'topup',
    status: 'done',
    amountCents: 5_000,
    balanceAfterCents: 12_000,
    refId: 'reference-1',
    listingId: null,
    listingTitle: null,
    orderId: null,
    spotCount: null,
    topupMethod: null,
    topupStage: null,
    payoutStage: null,
    failureMessage: null,
    createdAt: '2027-01-10T16:12:00.000Z',
    ...overrides,
  };
}

export function buildPayout(overrides: Partial<WalletTransaction> = {}): WalletTransaction {
  return buildTransaction({
    type: 'payout',
    status: 'pending',
    payoutStage: 'awaiting_review',
    amountCents: -4_350,
    ...overrides,
  });
}

export function buildTopup(overrides: Partial<Topup> = {}): Topup {
  return {
    id: 'topup-1',
    status: 'pending',
    stage: 'awaiting_approval',
    amountCents: 5_000,
    method: 'card',
    approvalUrl: 'http://payments.spotlot.test/topup-1',
    failureMessage: null,
    ...overrides,
  };
}

export function buildQueuedPayout(overrides: Partial<QueuedPayout> = {}): QueuedPayout {
  return {
    id: 'payout-1',
    kind: 'withdrawal',
    amountCents: 43_500,
    currency: 'USD',
    email: 'cardvault@example.com',
    member: { id: 'seller-1', handle: 'cardvault', createdAt: '2026-03-01T12:00:00.000Z' },
    canRelease: true,
    canReject: true,
    blockedReason: null,
    createdAt: '2027-01-10T13:30:00.000Z',
    ...overrides,
  };
}
