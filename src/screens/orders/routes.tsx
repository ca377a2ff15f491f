export const ordersRoutes = <></>;

export const disputeReviewRoutes = <></>;
