import type { ActiveHolds, HoldInput, SpotGrid } from '../types/api';
import { api } from './api';

// A refused or unanswered request means that the cached grid is out of date.
const invalidateGridOnError = (_result: unknown, error: unknown): 'Spots'[] =>
  error ? ['Spots'] : [];

export const spotsApi = api.injectEndpoints({
  endpoints: build => ({
    getSpotGrid: build.query<SpotGrid, string>({
      query: listingId => ({ url: `/listings/${listingId}/spots` }),
      providesTags: ['Spots'],
    }),
    holdSpots: build.mutation<ActiveHolds, { listingId: string } & HoldInput>({
      query: ({ listingId, ...data }) => ({
        method: 'post',
        url: `/listings/${listingId}/holds`,
        data,
      }),
      invalidatesTags: invalidateGridOnError,
    }),
    releaseHold: build.mutation<ActiveHolds, { listingId: string; spotNumber: number }>({
      query: ({ listingId, spotNumber }) => ({
        method: 'delete',
        url: `/listings/${listingId}/holds/${spotNumber}`,
      }),
      invalidatesTags: invalidateGridOnError,
    }),
    releaseAllHolds: build.mutation<ActiveHolds, string>({
      query: listingId => ({ method: 'delete', url: `/listings/${listingId}/holds` }),
      invalidatesTags: invalidateGridOnError,
    }),
  }),
});

export const {
  useGetSpotGridQuery,
  useHoldSpotsMutation,
  useReleaseHoldMutation,
  useReleaseAllHoldsMutation,
} = spotsApi;
