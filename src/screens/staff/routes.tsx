export const staffRoutes = <></>;
