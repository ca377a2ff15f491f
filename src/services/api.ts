import type { Dispatch } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import {
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { readFailed, serverResponded } from '../store/connectionSlice';
import { selectToken, sessionEnded, type SessionState } from '../store/sessionSlice';
import type { Page } from '../types/api';
import { isErrorBody, NETWORK_ERROR, UNEXPECTED_ERROR, type ApiError } from './apiError';

const CACHE_DURATION_SECONDS = 24 * 60 * 60;

interface ApiRequest extends AxiosRequestConfig {
  idempotencyKey?: string;
  /** Keeps the response (of a paged list, its first page) in storage for offline use. */
  isPersisted?: boolean;
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { idempotencyKey, isPersisted, method = 'get', ...config },
  { dispatch, getState, extra, signal },
) => {
  const getToken = (): string | null => selectToken(getState() as { session: SessionState });
  const token = getToken();
  const headers = { Authorization: token && `Bearer ${token}`, 'Idempotency-Key': idempotencyKey };
  const response = await (extra as AxiosInstance)
    .request<unknown>({ ...config, method, headers, signal })
    .catch((error: unknown) => (isAxiosError<unknown>(error) ? error.response : undefined));

  if (signal.aborted || getToken() !== token) {
    // A response from an earlier session must neither be shown nor end the current session.
    return { error: UNEXPECTED_ERROR };
  }
  if (!response) {
    if (method === 'get') {
      dispatch(readFailed());
    }
    return { error: NETWORK_ERROR };
  }

  const { status, data } = response;
  dispatch(serverResponded({ serverTimeOffsetMs: computeServerTimeOffsetMs(response) }));
  if (status === 401 && token !== null) {
    endSession(dispatch);
  }
  if (status >= 300) {
    return { error: { ...(isErrorBody(data) ? data : UNEXPECTED_ERROR), status } };
  }
  return { data, meta: { isPersisted } };
};

/** Each service file injects the endpoints of its domain. */
export const api = createApi({
  baseQuery: sendRequest,
  tagTypes: ['Listing', 'Notification', 'Order', 'Review', 'Spots', 'User', 'Wallet', 'Watchlist'],
  keepUnusedDataFor: CACHE_DURATION_SECONDS,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** The `infiniteQueryOptions` of every paged list. */
export const PAGING_OPTIONS = {
  initialPageParam: 1,
  getNextPageParam: (lastPage: Page<unknown>): number | null => lastPage.nextPage,
};

/** Unlike invalidating tags, this keeps the cached data of screens that are not mounted. */
export const refetchActiveQueries = api.internalActions.onOnline;

/** Removes the member's data from memory and storage, which returns the app to Sign-in. */
export function endSession(dispatch: Dispatch): void {
  dispatch(sessionEnded());
  dispatch(api.util.resetApiState());
}

/** NaN, which changes no offset, for a proxy's error page without the header. */
function computeServerTimeOffsetMs(response: AxiosResponse): number {
  return Date.parse(String(response.headers['x-server-time'])) - Date.now();
}
