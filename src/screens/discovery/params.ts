export type DiscoveryParamList = {
  Watchlist: undefined;
  SellerProfile: { userId: string };
  RecentResults: undefined;
  PhotoViewer: { photoUrls: string[]; initialIndex: number };
};

export interface BrowseTabParams {
  sort?: string;
}
