import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { orderSchema } from '../orders/schemas.js';
import { decideDispute } from './decide-dispute.js';
import { getDisputeReview, listDisputedOrders } from './dispute-queue.js';
import { openDispute } from './open-dispute.js';
import { disputeDecisionSchema, disputeInputSchema, disputeReviewSchema } from './schemas.js';

// An order has at most one dispute, so `:id` is the order's id in every route.
export const disputeRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/orders/:id/dispute',
      operationId: 'openDispute',
      summary: "Report a problem with an order, which pauses the order's deadlines",
      access: 'member',
      params: idParamsSchema,
      body: disputeInputSchema,
      response: orderSchema,
      errorStatuses: [403, 409],
    },
    (dependencies, { user, params, body }) =>
      openDispute(dependencies, { buyer: user, orderId: params.id, ...body }),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/staff/disputes',
      operationId: 'listDisputedOrders',
      summary: 'List the orders that have an open dispute, oldest dispute first',
      access: 'reviewer',
      query: pageQuerySchema,
      response: createPageSchema(orderSchema),
    },
    (dependencies, { user, query }) => listDisputedOrders(dependencies, user, query.page),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/staff/disputes/:id',
      operationId: 'getDisputeReview',
      summary: 'Get a dispute, by order id, with what a reviewer needs to decide it',
      access: 'reviewer',
      params: idParamsSchema,
      response: disputeReviewSchema,
    },
    (dependencies, { user, params }) => getDisputeReview(dependencies, user, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/staff/disputes/:id/dismiss',
      operationId: 'dismissDispute',
      summary: "Dismiss an order's dispute and resume its deadlines",
      access: 'reviewer',
      params: idParamsSchema,
      body: disputeDecisionSchema,
      response: orderSchema,
      errorStatuses: [409],
    },
    (dependencies, { user, params, body }) =>
      decideDispute(dependencies, {
        outcome: 'dismissed',
        reviewer: user,
        orderId: params.id,
        ...body,
      }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/staff/disputes/:id/refund',
      operationId: 'refundDispute',
      summary: 'Cancel a disputed order and refund every payer',
      access: 'reviewer',
      params: idParamsSchema,
      body: disputeDecisionSchema,
      response: orderSchema,
      errorStatuses: [409],
    },
    (dependencies, { user, params, body }) =>
      decideDispute(dependencies, {
        outcome: 'refunded',
        reviewer: user,
        orderId: params.id,
        ...body,
      }),
  ),
];
