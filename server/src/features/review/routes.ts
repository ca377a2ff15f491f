import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { listingSchema } from '../listings/schemas.js';
import { approveListing, rejectListing } from './decide-listing.js';
import { approvalSchema, rejectionSchema } from './schemas.js';

export const reviewRoutes = [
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
];
