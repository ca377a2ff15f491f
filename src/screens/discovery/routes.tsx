export const discoveryRoutes = <></>;
