export type SellingParamList = {
  CreateListing: { listingId: string; mode: 'edit' | 'duplicate' } | undefined;
  ReviewQueue: undefined;
  ReviewDetail: { listingId: string };
};
