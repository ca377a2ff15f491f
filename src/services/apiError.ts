import type { ErrorBody } from '../types/api';

export interface ApiError extends ErrorBody {
  /** Null when no response arrived, so the outcome of a write is unknown. */
  status: number | null;
}

export const NETWORK_ERROR: ApiError = {
  status: null,
  code: 'network_error',
  message: "We couldn't reach Spotlot. Check your connection and try again.",
};

export const UNEXPECTED_ERROR: ApiError = {
  status: null,
  code: 'unexpected_error',
  message: 'Something went wrong. Please try again.',
};

export function isErrorBody(value: unknown): value is ErrorBody {
  return typeof value === 'object' && value !== null && 'code' in value && 'message' in value;
}

/** Converts a query's `error`, or what `unwrap()` throws, to an error that a screen can show. */
export function toApiError(error: unknown): ApiError {
  return isErrorBody(error) && 'status' in error ? (error as ApiError) : UNEXPECTED_ERROR;
}
