import type { BodyOf, Listing } from '../types/api';
import { api } from './api';

export const listingsApi = api.injectEndpoints({
  endpoints: build => ({
    getListing: build.query<Listing, string>({
      query: listingId => ({ url: `/listings/${listingId}`, isPersisted: true }),
      providesTags: ['Listing'],
    }),
    cancelListing: build.mutation<Listing, { listingId: string } & BodyOf<'cancelListing'>>({
      query: ({ listingId, ...data }) => ({
        method: 'post',
        url: `/listings/${listingId}/cancel`,
        data,
      }),
      invalidatesTags: ['Listing', 'Review'],
    }),
  }),
});

export const { useGetListingQuery, useCancelListingMutation } = listingsApi;
