import type {
  DeletionPreview,
  SelfExclusionInput,
  SpendingLimits,
  SupportDetails,
  TopupLimitInput,
} from '../types/api';
import { api } from './api';

const accountApi = api.injectEndpoints({
  endpoints: build => ({
    getSpendingLimits: build.query<SpendingLimits, void>({
      query: () => ({ url: '/me/spending-limits', isPersisted: true }),
      providesTags: ['User', 'Wallet'],
    }),
    setTopupLimit: build.mutation<SpendingLimits, TopupLimitInput>({
      query: data => ({ method: 'put', url: '/me/topup-limit', data }),
      invalidatesTags: ['User'],
    }),
    startSelfExclusion: build.mutation<SpendingLimits, SelfExclusionInput>({
      query: data => ({ method: 'post', url: '/me/self-exclusion', data }),
      invalidatesTags: ['User'],
    }),
    getDeletionPreview: build.query<DeletionPreview, void>({
      query: () => ({ url: '/me/deletion-preview' }),
      // A member must never confirm against an outdated preview.
      keepUnusedDataFor: 0,
    }),
    deleteAccount: build.mutation<void, void>({
      query: () => ({ method: 'delete', url: '/me' }),
    }),
    getSupportDetails: build.query<SupportDetails, void>({
      query: () => ({ url: '/support', isPersisted: true }),
    }),
  }),
});

export const {
  useGetSpendingLimitsQuery,
  useSetTopupLimitMutation,
  useStartSelfExclusionMutation,
  useGetDeletionPreviewQuery,
  useDeleteAccountMutation,
  useGetSupportDetailsQuery,
} = accountApi;
