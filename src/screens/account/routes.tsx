export const accountRoutes = <></>;

export const helpRoutes = <></>;
