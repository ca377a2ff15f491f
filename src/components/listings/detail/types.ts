import type { ListingPhase } from '../../../hooks/useListingPhase';
import type { Listing } from '../../../types/api';

export interface ListingSectionProps {
  listing: Listing;
  phase: ListingPhase;
}
