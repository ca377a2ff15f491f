import type { BodyOf, Member, QueryOf, QueueCounts, ReasonInput, ResponseOf } from '../types/api';
import { api, PAGING_OPTIONS } from './api';

type MemberOrdersQuery = { userId: string } & QueryOf<'listMemberOrders'>;

const staffApi = api.injectEndpoints({
  endpoints: build => ({
    getQueueCounts: build.query<QueueCounts, void>({
      query: () => ({ url: '/staff/queues' }),
      providesTags: ['Review'],
    }),
    listFailingDraws: build.infiniteQuery<ResponseOf<'listFailingDraws'>, void, number>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query: ({ pageParam }) => ({ url: '/staff/draws', params: { page: pageParam } }),
      providesTags: ['Review'],
    }),
    retryDraw: build.mutation<void, string>({
      query: listingId => ({ method: 'post', url: `/staff/draws/${listingId}/retry` }),
      invalidatesTags: ['Review'],
    }),
    lookUpMember: build.mutation<ResponseOf<'lookUpMember'>, BodyOf<'lookUpMember'>>({
      query: data => ({ method: 'post', url: '/staff/members/lookup', data }),
    }),
    getMember: build.query<Member, string>({
      query: userId => ({ url: `/staff/members/${userId}` }),
      providesTags: ['Review'],
    }),
    listMemberTransactions: build.infiniteQuery<
      ResponseOf<'listMemberTransactions'>,
      string,
      number
    >({
      infiniteQueryOptions: PAGING_OPTIONS,
      query: ({ queryArg: userId, pageParam }) => ({
        url: `/staff/members/${userId}/transactions`,
        params: { page: pageParam },
      }),
    }),
    listMemberListings: build.infiniteQuery<ResponseOf<'listMemberListings'>, string, number>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query: ({ queryArg: userId, pageParam }) => ({
        url: `/staff/members/${userId}/listings`,
        params: { page: pageParam },
      }),
      providesTags: ['Review'],
    }),
    listMemberOrders: build.infiniteQuery<
      ResponseOf<'listMemberOrders'>,
      MemberOrdersQuery,
      number
    >({
      infiniteQueryOptions: PAGING_OPTIONS,
      query: ({ queryArg: { userId, role }, pageParam }) => ({
        url: `/staff/members/${userId}/orders`,
        params: { role, page: pageParam },
      }),
    }),
    suspendMember: build.mutation<Member, { userId: string } & ReasonInput>({
      query: ({ userId, ...data }) => ({
        method: 'post',
        url: `/staff/members/${userId}/suspend`,
        data,
      }),
      invalidatesTags: ['Review'],
    }),
    reinstateMember: build.mutation<Member, { userId: string } & ReasonInput>({
      query: ({ userId, ...data }) => ({
        method: 'post',
        url: `/staff/members/${userId}/reinstate`,
        data,
      }),
      invalidatesTags: ['Review'],
    }),
    listStaffActions: build.infiniteQuery<ResponseOf<'listStaffActions'>, void, number>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query: ({ pageParam }) => ({ url: '/staff/actions', params: { page: pageParam } }),
    }),
  }),
});

export const {
  useGetQueueCountsQuery,
  useListFailingDrawsInfiniteQuery,
  useRetryDrawMutation,
  useLookUpMemberMutation,
  useGetMemberQuery,
  useListMemberTransactionsInfiniteQuery,
  useListMemberListingsInfiniteQuery,
  useListMemberOrdersInfiniteQuery,
  useSuspendMemberMutation,
  useReinstateMemberMutation,
  useListStaffActionsInfiniteQuery,
} = staffApi;
