import { useCallback, useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { LISTING_STEPS, STEP_DETAILS, type ListingStep } from '../constants/listingForm';
import { toApiError } from '../services/apiError';
import { selectListingForm, stepOpened, valuesChanged } from '../store/listingFormSlice';
import type { ListingFieldErrors, ListingFormValues } from '../types/listingForm';
import { useAppDispatch, useAppSelector } from './useAppStore';

export interface ListingForm {
  form: UseFormReturn<ListingFormValues>;
  /** The error of the photos, or a refusal that belongs to no field. */
  errorMessage: string | undefined;
  openStep: (step: ListingStep) => void;
  /** Shows the errors of `steps` and opens the first step with one. Returns whether there was any. */
  showFieldErrors: (fieldErrors: ListingFieldErrors, steps?: readonly ListingStep[]) => boolean;
  showServerError: (error: unknown) => void;
}

/** Binds the listing form's fields to the stored form, and places each error on its step. */
export function useListingForm(): ListingForm {
  const dispatch = useAppDispatch();
  const { values, photos } = useAppSelector(selectListingForm);
  const form = useForm({ defaultValues: values });
  const [errorMessage, setErrorMessage] = useState<string>();

  useEffect(() => {
    const subscription = form.watch((_values, { name }) => {
      if (name) {
        form.clearErrors(name);
        dispatch(valuesChanged({ ...form.getValues() }));
      }
    });
    return () => subscription.unsubscribe();
  }, [dispatch, form]);

  useEffect(() => setErrorMessage(undefined), [photos]);

  const openStep = useCallback(
    (step: ListingStep): void => {
      Keyboard.dismiss();
      setErrorMessage(undefined);
      dispatch(stepOpened(step));
    },
    [dispatch],
  );

  const showFieldErrors: ListingForm['showFieldErrors'] = (fieldErrors, steps = LISTING_STEPS) => {
    const invalidStep = steps.find(step =>
      STEP_DETAILS[step].fieldNames.some(name => fieldErrors[name]),
    );
    form.clearErrors();
    setErrorMessage(undefined);
    if (!invalidStep) {
      return false;
    }
    openStep(invalidStep);
    for (const name of steps.flatMap(step => STEP_DETAILS[step].fieldNames)) {
      const message = fieldErrors[name];
      if (name === 'photoUrls') {
        setErrorMessage(message);
      } else if (message) {
        form.setError(name, { message });
      }
    }
    return true;
  };

  const showServerError = (error: unknown): void => {
    const { message, fieldErrors = {} } = toApiError(error);
    if (!showFieldErrors(fieldErrors)) {
      setErrorMessage(message);
    }
  };

  return { form, errorMessage, openStep, showFieldErrors, showServerError };
}
