import type { ListingSort } from '../../types/api';

export type DiscoveryParamList = {
  Watchlist: undefined;
  SellerProfile: { userId: string };
  SellerRatings: { userId: string };
  RecentResults: undefined;
  PhotoViewer: { photoUrls: string[]; initialIndex: number };
};

/** Browse applies these once and then clears them. */
export interface BrowseTabParams {
  /** Shows every listing in this order. */
  sort?: ListingSort;
  shouldStartSearch?: boolean;
}
