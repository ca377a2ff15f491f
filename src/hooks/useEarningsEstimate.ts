import { skipToken } from '@reduxjs/toolkit/query';
import { toApiError } from '../services/apiError';
import { useEstimateEarningsQuery } from '../services/sellingApi';
import type { Estimate } from '../types/api';
import type { ListingFieldErrors, ListingFormValues } from '../types/listingForm';
import { parsePricing } from '../utils/listingForm';
import { useDebouncedValue } from './useDebouncedValue';

const TYPING_DELAY_MS = 300;

export interface EarningsEstimate {
  estimate: Estimate | undefined;
  /** The pricing rules that the values break. */
  fieldErrors: ListingFieldErrors;
  /** The request failed for another reason than the values. */
  isUnavailable: boolean;
}

export function useEarningsEstimate(values: ListingFormValues): EarningsEstimate {
  const pricing = parsePricing(useDebouncedValue(values, TYPING_DELAY_MS));
  // Two queries, so that an unfinished Buy It Now price does not hide the main estimate.
  const spotsQuery = useEstimateEarningsQuery(
    pricing ? { ...pricing, binPriceCents: undefined } : skipToken,
  );
  const buyItNowQuery = useEstimateEarningsQuery(pricing ?? skipToken);

  // `data` is the previous estimate while the next one loads, so the figures do not flicker.
  const spotsEstimate = pricing && !spotsQuery.isError ? spotsQuery.data : undefined;
  const buyItNow = buyItNowQuery.isError ? null : (buyItNowQuery.data?.buyItNow ?? null);
  return {
    estimate: spotsEstimate && { ...spotsEstimate, buyItNow },
    fieldErrors: toApiError(buyItNowQuery.error).fieldErrors ?? {},
    isUnavailable: spotsQuery.isError && toApiError(spotsQuery.error).status !== 400,
  };
}
