import type {
  ApprovalInput,
  FeaturedInput,
  Listing,
  ListingReview,
  RejectionInput,
  ResponseOf,
} from '../types/api';
import { api, PAGING_OPTIONS } from './api';

const reviewApi = api.injectEndpoints({
  endpoints: build => ({
    listReviewQueue: build.infiniteQuery<ResponseOf<'listReviewQueue'>, void, number>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query: ({ pageParam }) => ({ url: '/review/queue', params: { page: pageParam } }),
      providesTags: ['Review'],
    }),
    getListingReview: build.query<ListingReview, string>({
      query: listingId => ({ url: `/review/${listingId}` }),
      // A reviewer must never open an earlier revision from the cache.
      keepUnusedDataFor: 0,
      providesTags: ['Review'],
    }),
    approveListing: build.mutation<Listing, { listingId: string } & ApprovalInput>({
      query: ({ listingId, ...data }) => ({
        method: 'post',
        url: `/review/${listingId}/approve`,
        data,
      }),
      invalidatesTags: ['Listing', 'Review'],
    }),
    rejectListing: build.mutation<Listing, { listingId: string } & RejectionInput>({
      query: ({ listingId, ...data }) => ({
        method: 'post',
        url: `/review/${listingId}/reject`,
        data,
      }),
      invalidatesTags: ['Listing', 'Review'],
    }),
    setListingFeatured: build.mutation<Listing, { listingId: string } & FeaturedInput>({
      query: ({ listingId, ...data }) => ({
        method: 'put',
        url: `/review/${listingId}/featured`,
        data,
      }),
      invalidatesTags: ['Listing', 'Review'],
    }),
  }),
});

export const {
  useListReviewQueueInfiniteQuery,
  useGetListingReviewQuery,
  useApproveListingMutation,
  useRejectListingMutation,
  useSetListingFeaturedMutation,
} = reviewApi;
