import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { countQueues } from './count-queues.js';
import { listFailingDraws, retryDraw } from './draw-queue.js';
import { listStaffActions } from './list-staff-actions.js';
import { memberRoutes } from './member-routes.js';
import { failingDrawSchema, queueCountsSchema, staffActionSchema } from './schemas.js';

export const staffRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/staff/queues',
      operationId: 'getQueueCounts',
      summary: 'Count the items in each staff queue',
      access: 'reviewer',
      response: queueCountsSchema,
    },
    ({ db }) => countQueues(db),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/staff/draws',
      operationId: 'listFailingDraws',
      summary: 'List filled listings whose draw has failed, oldest failure first',
      access: 'reviewer',
      query: pageQuerySchema,
      response: createPageSchema(failingDrawSchema),
    },
    (dependencies, { user, query }) => listFailingDraws(dependencies, user, query.page),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/staff/draws/:id/retry',
      operationId: 'retryDraw',
      summary: "Schedule the next attempt of a listing's failing draw for now",
      access: 'reviewer',
      params: idParamsSchema,
      errorStatuses: [409],
    },
    (dependencies, { user, params }) => retryDraw(dependencies, user, params.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/staff/actions',
      operationId: 'listStaffActions',
      summary: 'List the audit log, newest first',
      access: 'reviewer',
      query: pageQuerySchema,
      response: createPageSchema(staffActionSchema),
    },
    ({ db }, { query }) => listStaffActions(db, query.page),
  ),
  ...memberRoutes,
];
