export type BuyingParamList = {
  ListingDetail: { listingId: string };
  SpotPicker: { listingId: string };
  Checkout: { listingId: string; spotNumbers: number[] };
  DrawResult: { listingId: string };
  Certificate: { listingId: string };
  CertificateVerification: { listingId: string };
};
