import type { Route } from '../../http/route.js';

export const deletionRoutes: Route[] = [];
