import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { getOrderCounts } from './count-orders.js';
import { deliverOrder } from './deliver-order.js';
import { getOrder } from './get-order.js';
import { listOrders } from './list-orders.js';
import { rateSeller } from './rate-seller.js';
import {
  orderAddressInputSchema,
  orderCountsSchema,
  orderSchema,
  ordersQuerySchema,
  ratingInputSchema,
  shipmentInputSchema,
} from './schemas.js';
import { setOrderAddress } from './set-address.js';
import { shipOrder } from './ship-order.js';

export const orderRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/orders',
      operationId: 'listOrders',
      summary: "List the member's purchases or sales, open orders first",
      access: 'member',
      query: ordersQuerySchema,
      response: createPageSchema(orderSchema),
    },
    (dependencies, { user, query }) =>
      listOrders(dependencies, { viewer: user, userId: user.id, ...query }),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/me/order-counts',
      operationId: 'getOrderCounts',
      summary: "Count the orders that need the member's action",
      access: 'member',
      response: orderCountsSchema,
    },
    ({ db }, { user }) => getOrderCounts(db, user.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/orders/:id',
      operationId: 'getOrder',
      summary: 'Get an order as its buyer, its seller or a reviewer',
      access: 'member',
      params: idParamsSchema,
      response: orderSchema,
    },
    (dependencies, { user, params }) => getOrder(dependencies, user, params.id),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/orders/:id/address',
      operationId: 'setOrderAddress',
      summary: 'Set the address or delivery email of an order that has not shipped',
      access: 'member',
      params: idParamsSchema,
      body: orderAddressInputSchema,
      response: orderSchema,
      errorStatuses: [403, 409],
    },
    (dependencies, { user, params, body }) =>
      setOrderAddress(dependencies, { buyer: user, orderId: params.id, input: body }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/orders/:id/ship',
      operationId: 'shipOrder',
      summary: 'Mark an order shipped, or correct its carrier and tracking number',
      access: 'member',
      params: idParamsSchema,
      body: shipmentInputSchema,
      response: orderSchema,
      errorStatuses: [403, 409],
    },
    (dependencies, { user, params, body }) =>
      shipOrder(dependencies, { seller: user, orderId: params.id, ...body }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/orders/:id/deliver',
      operationId: 'deliverOrder',
      summary: "Confirm delivery, which releases the seller's earnings and closes an open dispute",
      access: 'member',
      params: idParamsSchema,
      response: orderSchema,
      errorStatuses: [403, 409],
    },
    (dependencies, { user, params }) => deliverOrder(dependencies, user, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/orders/:id/rating',
      operationId: 'rateSeller',
      summary: 'Rate the seller of a delivered order',
      access: 'member',
      params: idParamsSchema,
      body: ratingInputSchema,
      response: orderSchema,
      errorStatuses: [403, 409],
    },
    (dependencies, { user, params, body }) =>
      rateSeller(dependencies, { buyer: user, orderId: params.id, ...body }),
  ),
];
