import { defineRoute } from '../../http/route.js';
import { idParamsSchema, reasonInputSchema } from '../../http/validation.js';
import { listingSchema } from '../listings/schemas.js';
import { orderSchema } from '../orders/schemas.js';
import { buyItNow } from './buy-it-now.js';
import { cancelListing } from './cancel-listing.js';

export const closingRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/listings/:id/bin',
      operationId: 'buyItNow',
      summary: 'Buy the item outright and refund every spot buyer',
      access: 'member',
      params: idParamsSchema,
      response: orderSchema,
      isIdempotent: true,
      errorStatuses: [402, 403, 409],
    },
    (dependencies, { user, params, idempotencyKey }) =>
      buyItNow(dependencies, { buyer: user, listingId: params.id, idempotencyKey }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/listings/:id/cancel',
      operationId: 'cancelListing',
      summary: 'Cancel a listing: as its seller before any sale, or as a reviewer with a reason',
      access: 'member',
      params: idParamsSchema,
      body: reasonInputSchema.partial(),
      response: listingSchema,
      errorStatuses: [403, 409],
    },
    (dependencies, { user, params, body }) =>
      cancelListing(dependencies, { user, listingId: params.id, ...body }),
  ),
];
