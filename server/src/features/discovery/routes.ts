import { and, eq } from 'drizzle-orm';
import { listings } from '../../db/schema/listings.js';
import { createPageSchema, fetchPage, mapPage, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { listingSummaryColumns, toListingSummary } from '../listings/listing-summary.js';
import { listingSummarySchema } from '../listings/schemas.js';

export const discoveryRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/listings',
      operationId: 'browseListings',
      summary: 'List live listings',
      access: 'member',
      query: pageQuerySchema,
      response: createPageSchema(listingSummarySchema),
    },
    async ({ db }, { user, query }) => {
      const liveListings = db
        .select(listingSummaryColumns)
        .from(listings)
        .where(and(eq(listings.state, 'live'), eq(listings.currency, user.currency)))
        .orderBy(listings.endsAt);
      return mapPage(await fetchPage(liveListings, query.page), toListingSummary);
    },
  ),
];
