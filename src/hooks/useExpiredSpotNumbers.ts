import { useEffect, useRef, useState } from 'react';
import { selectServerTimeOffsetMs } from '../store/connectionSlice';
import type { Hold } from '../types/api';
import { useAppSelector } from './useAppStore';

/** A poll can report an expiry slightly before the app's estimate of the server's time does. */
const CLOCK_TOLERANCE_MS = 3_000;

/** Lists the spots whose holds have expired since the member last added or released one. */
export function useExpiredSpotNumbers(activeHolds: Hold[]): number[] {
  const serverTimeOffsetMs = useAppSelector(selectServerTimeOffsetMs);
  const previousHoldsRef = useRef(activeHolds);
  const [expiredNumbers, setExpiredNumbers] = useState<number[]>([]);

  useEffect(() => {
    const previousHolds = previousHoldsRef.current;
    previousHoldsRef.current = activeHolds;
    const cutoffMs = Date.now() + serverTimeOffsetMs + CLOCK_TOLERANCE_MS;
    const activeNumbers = new Set(activeHolds.map(hold => hold.number));
    const newlyExpiredNumbers = previousHolds
      .filter(hold => !activeNumbers.has(hold.number) && Date.parse(hold.heldUntil) <= cutoffMs)
      .map(hold => hold.number);

    if (newlyExpiredNumbers.length > 0) {
      setExpiredNumbers(numbers => [...numbers, ...newlyExpiredNumbers]);
    } else if (activeHolds.length !== previousHolds.length) {
      setExpiredNumbers([]);
    }
  }, [activeHolds, serverTimeOffsetMs]);

  return expiredNumbers;
}
