export const sellingRoutes = <></>;

export const listingReviewRoutes = <></>;
