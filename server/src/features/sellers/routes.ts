import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { listingSummarySchema } from '../listings/schemas.js';
import { findSeller } from './find-seller.js';
import { getSellerProfile } from './get-seller-profile.js';
import { listSellerListings } from './list-seller-listings.js';
import { sellerProfileSchema, sellerRatingSchema } from './schemas.js';
import { listSellerRatings } from './seller-ratings.js';

export const sellerRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/sellers/:id',
      operationId: 'getSellerProfile',
      summary: "Get a seller's public profile",
      access: 'member',
      params: idParamsSchema,
      response: sellerProfileSchema,
    },
    ({ db }, { params }) => getSellerProfile(db, params.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/sellers/:id/ratings',
      operationId: 'listSellerRatings',
      summary: 'List the ratings that a seller received, newest first',
      access: 'member',
      params: idParamsSchema,
      query: pageQuerySchema,
      response: createPageSchema(sellerRatingSchema),
    },
    async ({ db }, { params, query }) =>
      listSellerRatings(db, await findSeller(db, params.id), query.page),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/sellers/:id/listings',
      operationId: 'listSellerListings',
      summary: "List a seller's live listings in the member's currency",
      access: 'member',
      params: idParamsSchema,
      query: pageQuerySchema,
      response: createPageSchema(listingSummarySchema),
    },
    async (dependencies, { user, params, query }) => {
      const { id: sellerId } = await findSeller(dependencies.db, params.id);
      return listSellerListings(dependencies, { sellerId, currency: user.currency, ...query });
    },
  ),
];
