import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { isDatabaseUnavailable } from '../db/errors.js';
import { ApiError } from './errors.js';

export const JSON_BODY_LIMIT_KILOBYTES = 100;

/** What Express and its body parser throw for a request that they cannot read. */
const unreadableRequestSchema = z.object({ status: z.int().min(400).max(499) });

export const handleError: ErrorRequestHandler = (error: Error, _request, response, next) => {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message, fieldErrors } = convertToApiError(error);
  if (status >= 500) {
    // The request logger adds it to this request's line.
    response.err = error;
  }
  response.status(status).json({ code, message, fieldErrors });
};

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const unreadableRequest = unreadableRequestSchema.safeParse(error).data;
  if (unreadableRequest?.status === 413) {
    return new ApiError(
      413,
      'body_too_large',
      `The request is larger than ${JSON_BODY_LIMIT_KILOBYTES} kB.`,
    );
  }
  if (unreadableRequest) {
    return new ApiError(
      400,
      'malformed_request',
      'The request has invalid JSON or an invalid URL.',
    );
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError(
      503,
      'service_unavailable',
      'Spotlot is unavailable right now. Please try again in a moment.',
    );
  }
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Please try again.');
}
