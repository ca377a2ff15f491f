import type { Purchase, PurchaseInput, ResponseOf } from '../types/api';
import { api } from './api';

const PURCHASE_TAGS = ['Listing', 'Notification', 'Order', 'Spots', 'Wallet'] as const;

// A spot or an item is sold at most once, so the idempotency keys are derived from what is bought.
// A repeat from a reopened screen, or after a restart, then receives the first payment's result.
const purchasesApi = api.injectEndpoints({
  endpoints: build => ({
    purchaseSpots: build.mutation<Purchase, { listingId: string } & PurchaseInput>({
      query: ({ listingId, spotNumbers }) => ({
        method: 'post',
        url: `/listings/${listingId}/purchase`,
        idempotencyKey: `purchase:${listingId}:${spotNumbers[0]}`,
        data: { spotNumbers },
      }),
      invalidatesTags: PURCHASE_TAGS,
    }),
    buyItNow: build.mutation<ResponseOf<'buyItNow'>, string>({
      query: listingId => ({
        method: 'post',
        url: `/listings/${listingId}/bin`,
        idempotencyKey: `bin:${listingId}`,
      }),
      invalidatesTags: PURCHASE_TAGS,
    }),
  }),
});

export const { usePurchaseSpotsMutation, useBuyItNowMutation } = purchasesApi;
