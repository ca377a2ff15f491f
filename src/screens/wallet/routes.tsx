export const walletRoutes = <></>;

export const payoutReviewRoutes = <></>;
