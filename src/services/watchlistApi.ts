import type { ResponseOf, WatchStatus } from '../types/api';
import { api, PAGING_OPTIONS } from './api';

const watchlistApi = api.injectEndpoints({
  endpoints: build => ({
    listWatchedListings: build.infiniteQuery<ResponseOf<'listWatchedListings'>, void, number>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query: ({ pageParam }) => ({
        url: '/me/watchlist',
        params: { page: pageParam },
        isPersisted: true,
      }),
      providesTags: ['Watchlist'],
    }),
    getWatchStatus: build.query<WatchStatus, string>({
      query: listingId => ({ url: `/listings/${listingId}/watch` }),
      providesTags: ['Watchlist'],
    }),
    setWatchStatus: build.mutation<void, { listingId: string } & WatchStatus>({
      query: ({ listingId, isWatched }) => ({
        method: isWatched ? 'put' : 'delete',
        url: `/listings/${listingId}/watch`,
      }),
      onQueryStarted({ listingId, isWatched }, { dispatch, queryFulfilled }): void {
        const optimisticUpdate = dispatch(
          watchlistApi.util.updateQueryData('getWatchStatus', listingId, () => ({ isWatched })),
        );
        queryFulfilled.catch(optimisticUpdate.undo);
      },
      invalidatesTags: ['Watchlist'],
    }),
  }),
});

export const {
  useListWatchedListingsInfiniteQuery,
  useGetWatchStatusQuery,
  useSetWatchStatusMutation,
} = watchlistApi;
