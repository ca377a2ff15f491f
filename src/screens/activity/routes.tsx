export const activityRoutes = <></>;
