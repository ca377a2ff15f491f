import type { Purchase, PurchaseInput, ResponseOf } from '../types/api';
import { api } from './api';

interface PurchaseTarget {
  listingId: string;
  idempotencyKey: string;
}

const PURCHASE_TAGS = ['Listing', 'Notification', 'Order', 'Spots', 'Wallet'] as const;

const purchasesApi = api.injectEndpoints({
  endpoints: build => ({
    purchaseSpots: build.mutation<Purchase, PurchaseTarget & PurchaseInput>({
      query: ({ listingId, idempotencyKey, ...data }) => ({
        method: 'post',
        url: `/listings/${listingId}/purchase`,
        idempotencyKey,
        data,
      }),
      invalidatesTags: PURCHASE_TAGS,
    }),
    buyItNow: build.mutation<ResponseOf<'buyItNow'>, PurchaseTarget>({
      query: ({ listingId, idempotencyKey }) => ({
        method: 'post',
        url: `/listings/${listingId}/bin`,
        idempotencyKey,
      }),
      invalidatesTags: PURCHASE_TAGS,
    }),
  }),
});

export const { usePurchaseSpotsMutation, useBuyItNowMutation } = purchasesApi;
