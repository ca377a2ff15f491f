export const buyingRoutes = <></>;
