import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { getActivitySummary } from './get-activity-summary.js';
import { listEntries } from './list-entries.js';
import { markResultSeen } from './mark-result-seen.js';
import { activitySummarySchema, entriesQuerySchema, entrySchema } from './schemas.js';

export const activityRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/me/activity',
      operationId: 'getActivitySummary',
      summary: "Count what needs the member's attention",
      access: 'member',
      response: activitySummarySchema,
    },
    ({ db }, { user }) => getActivitySummary(db, user.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/me/entries',
      operationId: 'listEntries',
      summary: 'List the listings on which the member bought spots, latest change first',
      access: 'member',
      query: entriesQuerySchema,
      response: createPageSchema(entrySchema),
    },
    ({ db }, { user, query }) => listEntries(db, user.id, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/me/entries/:id/seen',
      operationId: 'markResultSeen',
      summary: "Record that the member has seen a listing's result",
      access: 'member',
      params: idParamsSchema,
    },
    ({ db }, { user, params }) => markResultSeen(db, user.id, params.id),
  ),
];
