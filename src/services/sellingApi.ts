import type { AxiosProgressEvent } from 'axios';
import type {
  Estimate,
  Listing,
  ListingInput,
  ListingTotals,
  QueryOf,
  ResponseOf,
  UploadedPhotos,
} from '../types/api';
import { MINUTE_MS } from '../utils/time';
import { api, PAGING_OPTIONS } from './api';

/** A photo of several megabytes needs longer than the usual timeout on a mobile network. */
const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;
const ESTIMATE_CACHE_SECONDS = 60;

interface PhotoUpload {
  formData: FormData;
  onProgress: (ratio: number) => void;
}

export interface DraftCreation {
  input: ListingInput;
  idempotencyKey: string;
}

export const sellingApi = api.injectEndpoints({
  endpoints: build => ({
    uploadPhotos: build.mutation<UploadedPhotos, PhotoUpload>({
      query: ({ formData, onProgress }) => ({
        method: 'post',
        url: '/media',
        data: formData,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }: AxiosProgressEvent) => onProgress(progress),
      }),
    }),
    estimateEarnings: build.query<Estimate, QueryOf<'estimateEarnings'>>({
      query: params => ({ url: '/listings/estimate', params }),
      keepUnusedDataFor: ESTIMATE_CACHE_SECONDS,
    }),
    createDraft: build.mutation<Listing, DraftCreation>({
      query: ({ input, idempotencyKey }) => ({
        method: 'post',
        url: '/listings',
        data: input,
        idempotencyKey,
      }),
      invalidatesTags: ['Listing'],
    }),
    updateDraft: build.mutation<Listing, { listingId: string; input: ListingInput }>({
      query: ({ listingId, input }) => ({
        method: 'patch',
        url: `/listings/${listingId}`,
        data: input,
      }),
      invalidatesTags: ['Listing'],
    }),
    deleteDraft: build.mutation<void, string>({
      query: listingId => ({ method: 'delete', url: `/listings/${listingId}` }),
      invalidatesTags: ['Listing', 'Notification'],
    }),
    submitListing: build.mutation<Listing, string>({
      query: listingId => ({ method: 'post', url: `/listings/${listingId}/submit` }),
      invalidatesTags: ['Listing', 'Review'],
    }),
    withdrawListing: build.mutation<Listing, string>({
      query: listingId => ({ method: 'post', url: `/listings/${listingId}/withdraw` }),
      invalidatesTags: ['Listing', 'Review'],
    }),
    listOwnListings: build.infiniteQuery<
      ResponseOf<'listOwnListings'>,
      QueryOf<'listOwnListings'>,
      number
    >({
      infiniteQueryOptions: PAGING_OPTIONS,
      query: ({ queryArg, pageParam }) => ({
        url: '/me/listings',
        params: { ...queryArg, page: pageParam },
        isPersisted: true,
      }),
      providesTags: ['Listing'],
    }),
    countOwnListings: build.query<ListingTotals, void>({
      query: () => ({ url: '/me/listings/totals', isPersisted: true }),
      providesTags: ['Listing'],
    }),
  }),
});

export const {
  useUploadPhotosMutation,
  useEstimateEarningsQuery,
  useLazyEstimateEarningsQuery,
  useCreateDraftMutation,
  useUpdateDraftMutation,
  useDeleteDraftMutation,
  useSubmitListingMutation,
  useWithdrawListingMutation,
  useListOwnListingsInfiniteQuery,
  useCountOwnListingsQuery,
} = sellingApi;
