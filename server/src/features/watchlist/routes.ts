import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { listingSummarySchema } from '../listings/schemas.js';
import { watchStatusSchema } from './schemas.js';
import { getWatchStatus, listWatchedListings, unwatchListing, watchListing } from './watchlist.js';

export const watchlistRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/me/watchlist',
      operationId: 'listWatchedListings',
      summary: 'List watched listings, most recently added first',
      access: 'member',
      query: pageQuerySchema,
      response: createPageSchema(listingSummarySchema),
    },
    ({ db }, { user, query }) => listWatchedListings(db, user.id, query.page),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/listings/:id/watch',
      operationId: 'getWatchStatus',
      summary: 'Get whether the member watches a listing',
      access: 'member',
      params: idParamsSchema,
      response: watchStatusSchema,
    },
    ({ db }, { user, params }) => getWatchStatus(db, user, params.id),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/listings/:id/watch',
      operationId: 'watchListing',
      summary: 'Watch a live listing, for one alert at 75% sold and one in its last hour',
      access: 'member',
      params: idParamsSchema,
      errorStatuses: [409],
    },
    (dependencies, { user, params }) => watchListing(dependencies, user, params.id),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/listings/:id/watch',
      operationId: 'unwatchListing',
      summary: 'Stop watching a listing',
      access: 'member',
      params: idParamsSchema,
    },
    ({ db }, { user, params }) => unwatchListing(db, user, params.id),
  ),
];
