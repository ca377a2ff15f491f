import type { ActivitySummary, Entry, Notification } from '../../src/types/api';
import { buildListing } from './fixtures';

export function buildActivitySummary(overrides: Partial<ActivitySummary> = {}): ActivitySummary {
  return {
    unreadNotificationCount: 0,
    latestNotificationId: null,
    actionableOrderCount: 0,
    rejectedListingCount: 0,
    unseenResultListingIds: [],
    ...overrides,
  };
}

/** Spots 17, 24 and 33 of 100, bought for 15.00. */
export function buildEntry({ listing = buildListing(), ...overrides }: Partial<Entry> = {}): Entry {
  return {
    id: listing.id,
    listing,
    status: 'active',
    spotNumbers: [17, 24, 33],
    paidCents: 1_500,
    refundedCents: 0,
    ...overrides,
  };
}

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: 'notification-1',
    userId: 'user-1',
    kind: 'spots_purchased',
    listingId: 'listing-1',
    orderId: null,
    body: 'You bought 3 spots on "Rookie card" for $15.00.',
    read: false,
    createdAt: '2027-01-10T17:00:00.000Z',
    ...overrides,
  };
}
