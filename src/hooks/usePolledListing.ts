import type { QueryState } from '../components/common';
import { listingsApi, useGetListingQuery } from '../services/listingsApi';
import type { Listing, ListingState } from '../types/api';
import { usePollingOptions } from './usePollingOptions';

const POLLING_INTERVALS_MS: Partial<Record<ListingState, number>> = { live: 10_000, filled: 2_000 };

/** Loads a listing, and polls it for as long as it is on sale or its selection is pending. */
export function usePolledListing(listingId: string): QueryState<Listing> {
  const { currentData: listing } = listingsApi.endpoints.getListing.useQueryState(listingId);
  const intervalMs = listing && POLLING_INTERVALS_MS[listing.state];
  return useGetListingQuery(listingId, usePollingOptions(intervalMs !== undefined, intervalMs));
}
