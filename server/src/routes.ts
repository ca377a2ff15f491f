import { accountRoutes } from './features/accounts/routes.js';
import { activityRoutes } from './features/activity/routes.js';
import { closingRoutes } from './features/closing/routes.js';
import { deletionRoutes } from './features/deletion/routes.js';
import { discoveryRoutes } from './features/discovery/routes.js';
import { disputeRoutes } from './features/disputes/routes.js';
import { drawRoutes } from './features/draws/routes.js';
import { healthRoutes } from './features/health/routes.js';
import { listingRoutes } from './features/listings/routes.js';
import { mediaRoutes } from './features/media/routes.js';
import { notificationRoutes } from './features/notifications/routes.js';
import { orderRoutes } from './features/orders/routes.js';
import { paymentRoutes } from './features/payments/routes.js';
import { payoutRoutes } from './features/payouts/routes.js';
import { protectionRoutes } from './features/protection/routes.js';
import { reviewRoutes } from './features/review/routes.js';
import { sellerRoutes } from './features/sellers/routes.js';
import { spotRoutes } from './features/spots/routes.js';
import { staffRoutes } from './features/staff/routes.js';
import { walletRoutes } from './features/wallet/routes.js';
import { watchlistRoutes } from './features/watchlist/routes.js';
import { webhookRoutes } from './features/webhooks/routes.js';
import type { Route } from './http/route.js';

export const routes: Route[] = [
  // Express tries routes in order, so the most frequently called come first.
  ...spotRoutes,
  ...listingRoutes,
  ...walletRoutes,
  ...accountRoutes,
  ...activityRoutes,
  ...closingRoutes,
  ...deletionRoutes,
  ...discoveryRoutes,
  ...disputeRoutes,
  ...drawRoutes,
  ...healthRoutes,
  ...mediaRoutes,
  ...notificationRoutes,
  ...orderRoutes,
  ...paymentRoutes,
  ...payoutRoutes,
  ...protectionRoutes,
  ...reviewRoutes,
  ...sellerRoutes,
  ...staffRoutes,
  ...watchlistRoutes,
  ...webhookRoutes,
];
