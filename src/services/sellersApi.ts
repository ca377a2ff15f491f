import type { ResponseOf, SellerProfile } from '../types/api';
import { api, PAGING_OPTIONS } from './api';

const sellersApi = api.injectEndpoints({
  endpoints: build => ({
    getSellerProfile: build.query<SellerProfile, string>({
      query: sellerId => ({ url: `/sellers/${sellerId}` }),
    }),
    listSellerRatings: build.infiniteQuery<ResponseOf<'listSellerRatings'>, string, number>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query: ({ queryArg: sellerId, pageParam }) => ({
        url: `/sellers/${sellerId}/ratings`,
        params: { page: pageParam },
      }),
    }),
    listSellerListings: build.infiniteQuery<ResponseOf<'listSellerListings'>, string, number>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query: ({ queryArg: sellerId, pageParam }) => ({
        url: `/sellers/${sellerId}/listings`,
        params: { page: pageParam },
      }),
      providesTags: ['Listing'],
    }),
  }),
});

export const {
  useGetSellerProfileQuery,
  useListSellerRatingsInfiniteQuery,
  useListSellerListingsInfiniteQuery,
} = sellersApi;
