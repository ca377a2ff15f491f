import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema, reasonInputSchema } from '../../http/validation.js';
import { listingSummarySchema } from '../listings/schemas.js';
import { orderSchema, ordersQuerySchema } from '../orders/schemas.js';
import { listTransactions } from '../wallet/list-transactions.js';
import { walletTransactionSchema } from '../wallet/schemas.js';
import { lookUpMember } from './find-member.js';
import { getMember } from './get-member.js';
import { listMemberOrders } from './list-member-orders.js';
import { listMemberListings } from './member-listings.js';
import { recordMemberView } from './record-member-view.js';
import { memberLookupSchema, memberReferenceSchema, memberSchema } from './schemas.js';
import { reinstateMember, suspendMember } from './suspend-member.js';

export const memberRoutes = [
  defineRoute(
    {
      // POST keeps the email out of the URL, and so out of every access log.
      method: 'post',
      path: '/staff/members/lookup',
      operationId: 'lookUpMember',
      summary: 'Find a member by their whole handle or email',
      access: 'reviewer',
      body: memberLookupSchema,
      response: memberReferenceSchema,
      errorStatuses: [404],
    },
    ({ db }, { body }) => lookUpMember(db, body.handleOrEmail),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/staff/members/:id',
      operationId: 'getMember',
      summary: "Get a member's restrictions, wallet and seller history",
      access: 'reviewer',
      params: idParamsSchema,
      response: memberSchema,
    },
    async (dependencies, { user, params }) => {
      await recordMemberView(dependencies, user, params.id);
      return getMember(dependencies, user, params.id);
    },
  ),
  defineRoute(
    {
      method: 'get',
      path: '/staff/members/:id/transactions',
      operationId: 'listMemberTransactions',
      summary: "List a member's wallet transactions, newest first",
      access: 'reviewer',
      params: idParamsSchema,
      query: pageQuerySchema,
      response: createPageSchema(walletTransactionSchema),
    },
    async (dependencies, { user, params, query }) => {
      await recordMemberView(dependencies, user, params.id);
      return listTransactions(dependencies.db, params.id, query.page);
    },
  ),
  defineRoute(
    {
      method: 'get',
      path: '/staff/members/:id/orders',
      operationId: 'listMemberOrders',
      summary: "List a member's orders, without delivery details",
      access: 'reviewer',
      params: idParamsSchema,
      query: ordersQuerySchema,
      response: createPageSchema(orderSchema),
    },
    async (dependencies, { user, params, query }) => {
      await recordMemberView(dependencies, user, params.id);
      return listMemberOrders(dependencies, { viewer: user, userId: params.id, ...query });
    },
  ),
  defineRoute(
    {
      method: 'get',
      path: '/staff/members/:id/listings',
      operationId: 'listMemberListings',
      summary: "List a member's live listings in either currency, newest first",
      access: 'reviewer',
      params: idParamsSchema,
      query: pageQuerySchema,
      response: createPageSchema(listingSummarySchema),
    },
    (dependencies, { params, query }) => listMemberListings(dependencies, params.id, query.page),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/staff/members/:id/suspend',
      operationId: 'suspendMember',
      summary: 'Stop another member from listing, buying, adding funds and withdrawing',
      access: 'reviewer',
      params: idParamsSchema,
      body: reasonInputSchema,
      response: memberSchema,
      errorStatuses: [409],
    },
    (dependencies, { user, params, body }) =>
      suspendMember(dependencies, { reviewer: user, memberId: params.id, ...body }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/staff/members/:id/reinstate',
      operationId: 'reinstateMember',
      summary: "End a member's suspension",
      access: 'reviewer',
      params: idParamsSchema,
      body: reasonInputSchema,
      response: memberSchema,
      errorStatuses: [409],
    },
    (dependencies, { user, params, body }) =>
      reinstateMember(dependencies, { reviewer: user, memberId: params.id, ...body }),
  ),
];
