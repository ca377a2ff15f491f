import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { browseListings } from './browse-listings.js';
import { getHomeFeed } from './get-home-feed.js';
import { listRecentResults } from './list-recent-results.js';
import {
  browsePageSchema,
  browseQuerySchema,
  homeFeedSchema,
  recentResultSchema,
} from './schemas.js';

export const discoveryRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/home',
      operationId: 'getHomeFeed',
      summary: 'Get the featured, ending soon, just listed and almost full listings',
      access: 'member',
      response: homeFeedSchema,
    },
    (dependencies, { user }) => getHomeFeed(dependencies, user.currency),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/listings',
      operationId: 'browseListings',
      summary: "Browse or search the live listings in the member's currency",
      access: 'member',
      query: browseQuerySchema,
      response: browsePageSchema,
    },
    (dependencies, { user, query }) => browseListings(dependencies, user.currency, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/results',
      operationId: 'listRecentResults',
      summary: "List the completed draws in the member's currency, newest first",
      access: 'member',
      query: pageQuerySchema,
      response: createPageSchema(recentResultSchema),
    },
    ({ db }, { user, query }) => listRecentResults(db, user.currency, query.page),
  ),
];
