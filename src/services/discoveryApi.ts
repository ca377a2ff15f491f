import type { BrowsePage, HomeFeed, QueryOf, ResponseOf } from '../types/api';
import { api, PAGING_OPTIONS } from './api';

const discoveryApi = api.injectEndpoints({
  endpoints: build => ({
    getHomeFeed: build.query<HomeFeed, void>({
      query: () => ({ url: '/home', isPersisted: true }),
      providesTags: ['Listing'],
    }),
    browseListings: build.infiniteQuery<BrowsePage, QueryOf<'browseListings'>, number>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query: ({ queryArg: filters, pageParam }) => ({
        url: '/listings',
        params: { ...filters, page: pageParam },
        // Typing would otherwise push every other list out of the offline cache.
        isPersisted: filters.q === undefined,
      }),
      providesTags: ['Listing'],
    }),
    listRecentResults: build.infiniteQuery<ResponseOf<'listRecentResults'>, void, number>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query: ({ pageParam }) => ({
        url: '/results',
        params: { page: pageParam },
        isPersisted: true,
      }),
    }),
  }),
});

export const {
  useGetHomeFeedQuery,
  useBrowseListingsInfiniteQuery,
  useListRecentResultsInfiniteQuery,
} = discoveryApi;
