import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { cancelTopup } from './cancel-topup.js';
import { createTopup } from './create-topup.js';
import { findOwnTopup, findTopup } from './find-topup.js';
import { allowFraming, renderReturnPage } from './return-page.js';
import { topupInputSchema, topupSchema } from './schemas.js';
import { trySettleTopup } from './settle-topup.js';

export const paymentRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/wallet/topups',
      operationId: 'createTopup',
      summary: 'Start a top-up and get its approval URL',
      access: 'member',
      body: topupInputSchema,
      response: topupSchema,
      isIdempotent: true,
      errorStatuses: [403, 409, 502],
    },
    (dependencies, { user, body, idempotencyKey }) =>
      createTopup(dependencies, { user, ...body, idempotencyKey }),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/wallet/topups/:id',
      operationId: 'getTopup',
      summary: 'Get the status of a top-up',
      access: 'member',
      params: idParamsSchema,
      response: topupSchema,
    },
    ({ db }, { user, params }) => findOwnTopup(db, user.id, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/wallet/topups/:id/cancel',
      operationId: 'cancelTopup',
      summary: 'Cancel a top-up unless it has been paid, and get its status',
      access: 'member',
      params: idParamsSchema,
      response: topupSchema,
    },
    async (dependencies, { user, params }) =>
      cancelTopup(dependencies, await findOwnTopup(dependencies.db, user.id, params.id)),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/payments/topups/:id/return',
      operationId: 'returnFromPayment',
      summary: 'Receive the payer after approval',
      access: 'public',
      params: idParamsSchema,
      response: z.string(),
      isHtml: true,
    },
    async (dependencies, { params, response }) => {
      await trySettleTopup(dependencies, await findTopup(dependencies.db, params.id));
      const { stage } = await findTopup(dependencies.db, params.id);
      allowFraming(response);
      return renderReturnPage(stage);
    },
  ),
  defineRoute(
    {
      method: 'get',
      path: '/payments/topups/:id/cancel',
      operationId: 'returnFromCancelledPayment',
      summary: 'Receive the payer after cancellation',
      access: 'public',
      params: idParamsSchema,
      response: z.string(),
      isHtml: true,
    },
    async (dependencies, { params, response }) => {
      const topup = await findTopup(dependencies.db, params.id);
      const { stage } = await cancelTopup(dependencies, topup);
      allowFraming(response);
      return renderReturnPage(stage);
    },
  ),
];
