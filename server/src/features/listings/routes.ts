import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { estimateEarnings } from './estimate-earnings.js';
import { getVisibleListing } from './get-listing.js';
import { listingChangesSchema, listingInputSchema, pricingQuerySchema } from './input-schemas.js';
import { createDraft, updateDraft } from './save-draft.js';
import { estimateSchema, listingSchema } from './schemas.js';
import { submitListing, withdrawListing } from './submit-listing.js';

export const listingRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/listings/estimate',
      operationId: 'estimateEarnings',
      summary: 'Compute the spot price, fees and earnings',
      access: 'member',
      query: pricingQuerySchema,
      response: estimateSchema,
    },
    (_dependencies, { query }) => estimateEarnings(query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/listings',
      operationId: 'createDraft',
      summary: 'Create a draft listing',
      access: 'member',
      body: listingInputSchema,
      response: listingSchema,
      errorStatuses: [403],
    },
    (dependencies, { user, body }) => createDraft(dependencies, user, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/listings/:id',
      operationId: 'getListing',
      summary: 'Get a listing',
      access: 'member',
      params: idParamsSchema,
      response: listingSchema,
    },
    (dependencies, { user, params }) => getVisibleListing(dependencies, user, params.id),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/listings/:id',
      operationId: 'updateDraft',
      summary: 'Edit a draft or rejected listing',
      access: 'member',
      params: idParamsSchema,
      body: listingChangesSchema,
      response: listingSchema,
      errorStatuses: [403, 409],
    },
    (dependencies, { user, params, body }) =>
      updateDraft(dependencies, { seller: user, listingId: params.id, changes: body }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/listings/:id/submit',
      operationId: 'submitListing',
      summary: 'Submit a listing for review',
      access: 'member',
      params: idParamsSchema,
      response: listingSchema,
      errorStatuses: [403, 409],
    },
    (dependencies, { user, params }) => submitListing(dependencies, user, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/listings/:id/withdraw',
      operationId: 'withdrawListing',
      summary: 'Return a pending listing to draft',
      access: 'member',
      params: idParamsSchema,
      response: listingSchema,
      errorStatuses: [403, 409],
    },
    (dependencies, { user, params }) => withdrawListing(dependencies, user, params.id),
  ),
];
