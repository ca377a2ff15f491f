import { useServerTime } from './useServerTime';

export function useIsSelfExcluded(selfExcludedUntil: string | null): boolean {
  return useServerTime(
    nowMs => selfExcludedUntil !== null && nowMs < Date.parse(selfExcludedUntil),
  );
}
