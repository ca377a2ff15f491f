import type {
  PayoutInput,
  PayoutMethodInput,
  ResponseOf,
  Topup,
  TopupInput,
  Wallet,
  WalletTransaction,
} from '../types/api';
import { api, PAGING_OPTIONS } from './api';

export const walletApi = api.injectEndpoints({
  endpoints: build => ({
    getWallet: build.query<Wallet, void>({
      query: () => ({ url: '/wallet', isPersisted: true }),
      providesTags: ['Wallet'],
    }),
    listTransactions: build.infiniteQuery<ResponseOf<'listTransactions'>, void, number>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query: ({ pageParam }) => ({
        url: '/wallet/transactions',
        params: { page: pageParam },
        isPersisted: true,
      }),
      providesTags: ['Wallet'],
    }),
    createTopup: build.mutation<Topup, { input: TopupInput; idempotencyKey: string }>({
      query: ({ input, idempotencyKey }) => ({
        url: '/wallet/topups',
        method: 'post',
        data: input,
        idempotencyKey,
      }),
      invalidatesTags: ['Wallet'],
    }),
    getTopup: build.query<Topup, string>({
      query: topupId => ({ url: `/wallet/topups/${topupId}` }),
      providesTags: ['Wallet'],
    }),
    cancelTopup: build.mutation<Topup, string>({
      query: topupId => ({ url: `/wallet/topups/${topupId}/cancel`, method: 'post' }),
      invalidatesTags: ['Wallet'],
    }),
    setPayoutMethod: build.mutation<Wallet, PayoutMethodInput>({
      query: data => ({ url: '/wallet/payout-method', method: 'put', data }),
      invalidatesTags: ['Wallet'],
    }),
    withdrawEarnings: build.mutation<
      WalletTransaction,
      { input: PayoutInput; idempotencyKey: string }
    >({
      query: ({ input, idempotencyKey }) => ({
        url: '/wallet/payouts',
        method: 'post',
        data: input,
        idempotencyKey,
      }),
      invalidatesTags: ['Wallet'],
    }),
  }),
});

export const {
  useCancelTopupMutation,
  useCreateTopupMutation,
  useGetTopupQuery,
  useGetWalletQuery,
  useListTransactionsInfiniteQuery,
  useSetPayoutMethodMutation,
  useWithdrawEarningsMutation,
} = walletApi;
