import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { createTopup } from './create-topup.js';
import { findOwnTopup } from './find-topup.js';
import { topupInputSchema, topupSchema } from './schemas.js';
import { cancelTopup, settleTopup } from './settle-topup.js';

const RETURN_PAGE =
  '<!doctype html><html lang="en"><title>Spotlot</title><p>You can return to Spotlot.</p></html>';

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
      method: 'get',
      path: '/payments/topups/:id/return',
      operationId: 'returnFromPayment',
      summary: 'Receive the payer after approval',
      access: 'public',
      params: idParamsSchema,
      response: z.string(),
      isHtml: true,
    },
    async (dependencies, { params }) => {
      await settleTopup(dependencies, params.id);
      return RETURN_PAGE;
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
    async (dependencies, { params }) => {
      await cancelTopup(dependencies, params.id);
      return RETURN_PAGE;
    },
  ),
];
