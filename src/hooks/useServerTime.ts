import { useSyncExternalStore } from 'react';
import { selectServerTimeOffsetMs } from '../store/connectionSlice';
import { SECOND_MS } from '../utils/time';
import { useAppSelector } from './useAppStore';

function subscribeToSeconds(listener: () => void): () => void {
  const timer = setInterval(listener, SECOND_MS);
  return () => clearInterval(timer);
}

/**
 * Derives a value from the server's time, which a wrong phone clock does not affect. It is
 * recomputed every second, and the component renders again only when the value changes.
 */
export function useServerTime<Value extends string | number | boolean | null>(
  selectValue: (nowMs: number) => Value,
): Value {
  const offsetMs = useAppSelector(selectServerTimeOffsetMs);
  // Whole seconds, because React requires consecutive snapshots to be equal.
  return useSyncExternalStore(subscribeToSeconds, () =>
    selectValue(Math.ceil((Date.now() + offsetMs) / SECOND_MS) * SECOND_MS),
  );
}
