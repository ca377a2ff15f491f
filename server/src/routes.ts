import { accountRoutes } from './features/accounts/routes.js';
import { closingRoutes } from './features/closing/routes.js';
import { drawRoutes } from './features/draws/routes.js';
import { healthRoutes } from './features/health/routes.js';
import { listingRoutes } from './features/listings/routes.js';
import { mediaRoutes } from './features/media/routes.js';
import { paymentRoutes } from './features/payments/routes.js';
import { reviewRoutes } from './features/review/routes.js';
import { spotRoutes } from './features/spots/routes.js';
import { walletRoutes } from './features/wallet/routes.js';
import type { Route } from './http/route.js';

export const routes: Route[] = [
  // Express tries routes in order, so the most frequently called come first.
  ...spotRoutes,
  ...listingRoutes,
  ...walletRoutes,
  ...accountRoutes,
  ...closingRoutes,
  ...drawRoutes,
  ...healthRoutes,
  ...mediaRoutes,
  ...paymentRoutes,
  ...reviewRoutes,
];
