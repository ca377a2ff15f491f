import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema, reasonInputSchema } from '../../http/validation.js';
import { walletSchema, walletTransactionSchema } from '../wallet/schemas.js';
import { rejectPayout, releasePayout } from './decide-payout.js';
import { listPayoutsAwaitingReview } from './payout-queue.js';
import { payoutInputSchema, payoutMethodInputSchema, queuedPayoutSchema } from './schemas.js';
import { setPayoutMethod } from './set-payout-method.js';
import { withdrawEarnings } from './withdraw-earnings.js';

export const payoutRoutes = [
  defineRoute(
    {
      method: 'put',
      path: '/wallet/payout-method',
      operationId: 'setPayoutMethod',
      summary: 'Set the PayPal email that receives payouts',
      access: 'member',
      body: payoutMethodInputSchema,
      response: walletSchema,
      errorStatuses: [403, 429],
    },
    (dependencies, { user, body }) => setPayoutMethod(dependencies, user.id, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/wallet/payouts',
      operationId: 'withdrawEarnings',
      summary: 'Withdraw earnings to the payout method',
      access: 'member',
      body: payoutInputSchema,
      response: walletTransactionSchema,
      isIdempotent: true,
      errorStatuses: [402, 403, 409],
    },
    (dependencies, { user, body, idempotencyKey }) =>
      withdrawEarnings(dependencies, { user, amountCents: body.amount, idempotencyKey }),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/staff/payouts',
      operationId: 'listPayoutQueue',
      summary: 'List first and closing payouts that await review, oldest first',
      access: 'reviewer',
      query: pageQuerySchema,
      response: createPageSchema(queuedPayoutSchema),
    },
    ({ db }, { user, query }) => listPayoutsAwaitingReview(db, user.id, query.page),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/staff/payouts/:id/release',
      operationId: 'releasePayout',
      summary: 'Release a payout for sending',
      access: 'reviewer',
      params: idParamsSchema,
      errorStatuses: [409],
    },
    (dependencies, { user, params }) =>
      releasePayout(dependencies, { reviewerId: user.id, payoutId: params.id }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/staff/payouts/:id/reject',
      operationId: 'rejectPayout',
      summary: 'Reject a payout and return its amount to the wallet',
      access: 'reviewer',
      params: idParamsSchema,
      body: reasonInputSchema,
      errorStatuses: [409],
    },
    (dependencies, { user, params, body }) =>
      rejectPayout(dependencies, { reviewerId: user.id, payoutId: params.id, ...body }),
  ),
];
