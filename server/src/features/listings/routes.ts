import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { estimateEarnings } from './estimate-earnings.js';
import { getVisibleListing } from './get-listing.js';
import {
  listingChangesSchema,
  listingInputSchema,
  ownListingsQuerySchema,
  pricingQuerySchema,
} from './input-schemas.js';
import { countOwnListings, listOwnListings } from './list-own-listings.js';
import { createDraft, deleteDraft, updateDraft } from './save-draft.js';
import { estimateSchema, listingSchema, listingTotalsSchema, ownListingSchema } from './schemas.js';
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
      isIdempotent: true,
      errorStatuses: [403, 404, 409],
    },
    (dependencies, { user, body, idempotencyKey }) =>
      createDraft(dependencies, user, body, idempotencyKey),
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
  defineRoute(
    {
      method: 'delete',
      path: '/listings/:id',
      operationId: 'deleteDraft',
      summary: 'Delete a draft or rejected listing',
      access: 'member',
      params: idParamsSchema,
      errorStatuses: [403, 409],
    },
    (dependencies, { user, params }) => deleteDraft(dependencies, user, params.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/me/listings',
      operationId: 'listOwnListings',
      summary: "List the member's own listings, newest first",
      access: 'member',
      query: ownListingsQuerySchema,
      response: createPageSchema(ownListingSchema),
    },
    ({ db }, { user, query }) => listOwnListings(db, user.id, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/me/listings/totals',
      operationId: 'countOwnListings',
      summary: "Count the member's own listings by state",
      access: 'member',
      response: listingTotalsSchema,
    },
    ({ db }, { user }) => countOwnListings(db, user.id),
  ),
];
