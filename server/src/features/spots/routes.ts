import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { getSpotGrid } from './get-spot-grid.js';
import { holdSpots, releaseHolds } from './hold-spots.js';
import { purchaseSpots } from './purchase-spots.js';
import {
  activeHoldsSchema,
  holdInputSchema,
  purchaseInputSchema,
  purchaseSchema,
  spotGridSchema,
  spotNumberSchema,
} from './schemas.js';

export const spotRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/listings/:id/spots',
      operationId: 'getSpotGrid',
      summary: 'Get the state of every spot',
      access: 'member',
      params: idParamsSchema,
      response: spotGridSchema,
    },
    (dependencies, { user, params }) => getSpotGrid(dependencies, user, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/listings/:id/holds',
      operationId: 'holdSpots',
      summary: 'Hold named or random spots for 5 minutes',
      access: 'member',
      params: idParamsSchema,
      body: holdInputSchema,
      response: activeHoldsSchema,
      errorStatuses: [403, 409, 429],
    },
    (dependencies, { user, params, body }) =>
      holdSpots(dependencies, { buyer: user, listingId: params.id, ...body }),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/listings/:id/holds/:number',
      operationId: 'releaseHold',
      summary: 'Release a held spot',
      access: 'member',
      params: idParamsSchema.extend({ number: z.preprocess(Number, spotNumberSchema) }),
      response: activeHoldsSchema,
    },
    (dependencies, { user, params }) =>
      releaseHolds(dependencies, { buyer: user, listingId: params.id, spotNumber: params.number }),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/listings/:id/holds',
      operationId: 'releaseAllHolds',
      summary: 'Release every spot that the member holds on a listing',
      access: 'member',
      params: idParamsSchema,
      response: activeHoldsSchema,
    },
    (dependencies, { user, params }) =>
      releaseHolds(dependencies, { buyer: user, listingId: params.id }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/listings/:id/purchase',
      operationId: 'purchaseSpots',
      summary: 'Pay for held spots from the wallet',
      access: 'member',
      params: idParamsSchema,
      body: purchaseInputSchema,
      response: purchaseSchema,
      isIdempotent: true,
      errorStatuses: [402, 403, 409],
    },
    (dependencies, { user, params, body, idempotencyKey }) =>
      purchaseSpots(dependencies, { buyer: user, listingId: params.id, ...body, idempotencyKey }),
  ),
];
