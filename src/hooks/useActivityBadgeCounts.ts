import type { ActivitySection } from '../screens/activity/params';
import { useActivitySummary } from '../services/activityApi';

/** How many items in each section of the Activity tab are waiting for the member. */
export function useActivityBadgeCounts(): Record<ActivitySection, number> {
  const summary = useActivitySummary();
  return {
    razzes: summary?.unseenResultListingIds.length ?? 0,
    orders: summary?.actionableOrderCount ?? 0,
    listings: summary?.rejectedListingCount ?? 0,
  };
}
