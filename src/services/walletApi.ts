import type { ResponseOf, Wallet } from '../types/api';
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
  }),
});

export const { useGetWalletQuery, useListTransactionsInfiniteQuery } = walletApi;
