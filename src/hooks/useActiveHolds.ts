import { useMemo } from 'react';
import type { Hold } from '../types/api';
import { useServerTime } from './useServerTime';

/** Returns the holds that have not expired by the server's time, earliest expiry first. */
export function useActiveHolds(holds: Hold[]): Hold[] {
  const expiredCount = useServerTime(
    nowMs => holds.filter(hold => Date.parse(hold.heldUntil) <= nowMs).length,
  );
  return useMemo(
    () =>
      [...holds]
        .sort((first, second) => Date.parse(first.heldUntil) - Date.parse(second.heldUntil))
        .slice(expiredCount),
    [holds, expiredCount],
  );
}
