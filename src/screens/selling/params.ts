export type SellingParamList = {
  CreateListing: { listingId: string; mode: 'edit' | 'duplicate' } | undefined;
  ListingSubmitted: { listingId: string };
  ReviewQueue: undefined;
  ReviewDetail: { listingId: string };
};
