import { createSlice, isFulfilled, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import type { InfiniteData } from '@reduxjs/toolkit/query';
import { api } from '../services/api';

const MAX_ENTRY_COUNT = 30;
const MAX_CHARACTER_COUNT = 400_000;

interface OfflineCacheEntry {
  cacheKey: string;
  endpointName: string;
  arg: unknown;
  json: string;
}

interface QueryMeta {
  arg: { queryCacheKey: string; endpointName: string; originalArgs: unknown };
  baseQueryMeta?: { isPersisted?: boolean };
}

type QueryResult = object | InfiniteData<unknown, unknown>;
type FulfilledQueryAction = PayloadAction<QueryResult, string, QueryMeta>;

const initialState = { entries: [] as OfflineCacheEntry[] };

/** The latest responses to requests marked `isPersisted`, newest first, for a start without a connection. */
export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(api.util.resetApiState, () => initialState)
      .addMatcher(isPersistedResponse, (state, { payload, meta }) => {
        const { queryCacheKey: cacheKey, endpointName, originalArgs: arg } = meta.arg;
        const json = JSON.stringify(keepFirstPage(payload));
        if (state.entries.some(entry => entry.cacheKey === cacheKey && entry.json === json)) {
          // Any change is written to storage, which an unchanged poll must not cause.
          return;
        }
        const otherEntries = state.entries.filter(entry => entry.cacheKey !== cacheKey);
        state.entries = limitSize([{ cacheKey, endpointName, arg, json }, ...otherEntries]);
      }),
});

function isPersistedResponse(
  action: UnknownAction,
): action is UnknownAction & FulfilledQueryAction {
  return (
    isFulfilled(action) && (action.meta as Partial<QueryMeta>).baseQueryMeta?.isPersisted === true
  );
}

function keepFirstPage(result: QueryResult): QueryResult {
  return 'pages' in result
    ? { pages: result.pages.slice(0, 1), pageParams: result.pageParams.slice(0, 1) }
    : result;
}

function limitSize(entries: OfflineCacheEntry[]): OfflineCacheEntry[] {
  let characterCount = 0;
  return entries.slice(0, MAX_ENTRY_COUNT).filter(entry => {
    characterCount += entry.json.length;
    return characterCount <= MAX_CHARACTER_COUNT;
  });
}
