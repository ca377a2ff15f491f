import { pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { listingSchema } from '../listings/schemas.js';
import { approveListing, rejectListing } from './decide-listing.js';
import { setListingFeatured } from './feature-listing.js';
import { getListingReview } from './get-listing-review.js';
import { listReviewQueue } from './review-queue.js';
import {
  approvalSchema,
  featuredInputSchema,
  listingReviewSchema,
  rejectionSchema,
  reviewQueueSchema,
} from './schemas.js';

export const reviewRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/review/queue',
      operationId: 'listReviewQueue',
      summary: 'List the pending listings of both currencies, oldest submission first',
      access: 'reviewer',
      query: pageQuerySchema,
      response: reviewQueueSchema,
    },
    ({ db }, { user, query }) => listReviewQueue(db, user.id, query.page),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/review/:id',
      operationId: 'getListingReview',
      summary: "Get a listing with its seller's history",
      access: 'reviewer',
      params: idParamsSchema,
      response: listingReviewSchema,
    },
    (dependencies, { user, params }) => getListingReview(dependencies, user, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/review/:id/approve',
      operationId: 'approveListing',
      summary: 'Set a pending listing live',
      access: 'reviewer',
      params: idParamsSchema,
      body: approvalSchema,
      response: listingSchema,
      errorStatuses: [409],
    },
    (dependencies, { user, params, body }) =>
      approveListing(dependencies, { reviewer: user, listingId: params.id, ...body }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/review/:id/reject',
      operationId: 'rejectListing',
      summary: 'Reject a pending listing with a reason',
      access: 'reviewer',
      params: idParamsSchema,
      body: rejectionSchema,
      response: listingSchema,
      errorStatuses: [409],
    },
    (dependencies, { user, params, body }) =>
      rejectListing(dependencies, { reviewer: user, listingId: params.id, ...body }),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/review/:id/featured',
      operationId: 'setListingFeatured',
      summary: 'Feature or unfeature a live listing',
      access: 'reviewer',
      params: idParamsSchema,
      body: featuredInputSchema,
      response: listingSchema,
      errorStatuses: [409],
    },
    (dependencies, { user, params, body }) =>
      setListingFeatured(dependencies, { reviewer: user, listingId: params.id, ...body }),
  ),
];
