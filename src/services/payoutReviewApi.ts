import type { ReasonInput, ResponseOf } from '../types/api';
import { api, PAGING_OPTIONS } from './api';

const payoutReviewApi = api.injectEndpoints({
  endpoints: build => ({
    listPayoutQueue: build.infiniteQuery<ResponseOf<'listPayoutQueue'>, void, number>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query: ({ pageParam }) => ({ url: '/staff/payouts', params: { page: pageParam } }),
      providesTags: ['Review'],
    }),
    releasePayout: build.mutation<void, string>({
      query: payoutId => ({ url: `/staff/payouts/${payoutId}/release`, method: 'post' }),
      invalidatesTags: ['Review'],
    }),
    rejectPayout: build.mutation<void, ReasonInput & { payoutId: string }>({
      query: ({ payoutId, ...data }) => ({
        url: `/staff/payouts/${payoutId}/reject`,
        method: 'post',
        data,
      }),
      invalidatesTags: ['Review'],
    }),
  }),
});

export const {
  useListPayoutQueueInfiniteQuery,
  useRejectPayoutMutation,
  useReleasePayoutMutation,
} = payoutReviewApi;
