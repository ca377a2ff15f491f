import type { ListingState } from '../types/api';
import { useServerTime } from './useServerTime';

/** `expired`: still `live` on the server, but past `endsAt` and no longer on sale. */
export type ListingPhase = ListingState | 'expired';

export function useListingPhase(state: ListingState, endsAt: string | null): ListingPhase {
  return useServerTime(nowMs =>
    state === 'live' && endsAt !== null && nowMs >= Date.parse(endsAt) ? 'expired' : state,
  );
}
