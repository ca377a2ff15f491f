import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';
import { LISTING_STEPS, type ListingStep } from '../constants/listingForm';
import { toApiError } from '../services/apiError';
import { useLazyEstimateEarningsQuery } from '../services/sellingApi';
import { selectFormPhotos, selectFormStep } from '../store/listingFormSlice';
import type { ListingFieldErrors } from '../types/listingForm';
import { parsePricing, validateListingForm } from '../utils/listingForm';
import { useAppSelector } from './useAppStore';
import { useIsOffline } from './useIsOffline';
import type { ListingForm } from './useListingForm';

export interface ListingSteps {
  step: ListingStep;
  previousStep: ListingStep | undefined;
  nextStep: ListingStep | undefined;
  /** Opens `targetStep`, or the first step before it that has an error. */
  goToStep: (targetStep: ListingStep) => Promise<void>;
}

/** Moves between the listing form's steps. Android Back opens the previous one. */
export function useListingSteps({ form, openStep, showFieldErrors }: ListingForm): ListingSteps {
  const step = useAppSelector(selectFormStep);
  const photoCount = useAppSelector(selectFormPhotos).length;
  const isOffline = useIsOffline();
  const [estimateEarnings] = useLazyEstimateEarningsQuery();
  const stepIndex = LISTING_STEPS.indexOf(step);
  const previousStep = LISTING_STEPS[stepIndex - 1];

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (previousStep) {
          openStep(previousStep);
        }
        return previousStep !== undefined;
      });
      return () => subscription.remove();
    }, [openStep, previousStep]),
  );

  const fetchPricingErrors = async (): Promise<ListingFieldErrors> => {
    const pricing = parsePricing(form.getValues());
    if (!pricing || isOffline) {
      return {};
    }
    const preferCachedValue = true;
    const { error } = await estimateEarnings(pricing, preferCachedValue);
    return toApiError(error).fieldErrors ?? {};
  };

  const goToStep = async (targetStep: ListingStep): Promise<void> => {
    const targetIndex = LISTING_STEPS.indexOf(targetStep);
    const pricingErrors = targetStep === 'review' ? await fetchPricingErrors() : {};
    // Validated after the request, because the member can keep typing while it is in flight.
    const fieldErrors = {
      ...validateListingForm(form.getValues()),
      photoUrls: photoCount === 0 ? 'Add at least one photo.' : undefined,
    };
    const isBlocked =
      targetIndex > stepIndex &&
      (showFieldErrors(fieldErrors, LISTING_STEPS.slice(0, targetIndex)) ||
        showFieldErrors(pricingErrors));
    if (!isBlocked) {
      openStep(targetStep);
    }
  };

  return { step, previousStep, nextStep: LISTING_STEPS[stepIndex + 1], goToStep };
}
