import type { ActivitySummary, EntryStatus, ResponseOf } from '../types/api';
import { api, PAGING_OPTIONS } from './api';

const activityApi = api.injectEndpoints({
  endpoints: build => ({
    // Not persisted: a stored summary would reopen a result that has been seen since.
    getActivitySummary: build.query<ActivitySummary, void>({
      query: () => ({ url: '/me/activity' }),
      providesTags: ['Listing', 'Notification', 'Order'],
    }),
    listEntries: build.infiniteQuery<ResponseOf<'listEntries'>, EntryStatus, number>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query: ({ queryArg: status, pageParam }) => ({
        url: '/me/entries',
        params: { status, page: pageParam },
        isPersisted: true,
      }),
      providesTags: ['Listing'],
    }),
    markResultSeen: build.mutation<void, string>({
      query: listingId => ({ method: 'post', url: `/me/entries/${listingId}/seen` }),
      onQueryStarted: (listingId, { dispatch }): void => {
        // Before the response, so that closing the result quickly does not open it again.
        dispatch(
          activityApi.util.updateQueryData('getActivitySummary', undefined, summary => {
            summary.unseenResultListingIds = summary.unseenResultListingIds.filter(
              id => id !== listingId,
            );
          }),
        );
      },
      invalidatesTags: ['Notification'],
    }),
  }),
});

export const {
  useGetActivitySummaryQuery,
  useListEntriesInfiniteQuery,
  useMarkResultSeenMutation,
} = activityApi;

/** Reads the summary that `useActivityPolling` keeps up to date, without sending a request. */
export function useActivitySummary(): ActivitySummary | undefined {
  return activityApi.endpoints.getActivitySummary.useQueryState(undefined, {
    selectFromResult: ({ data }) => ({ data }),
  }).data;
}
