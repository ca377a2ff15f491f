import { useCallback, useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { LISTING_STEPS, STEP_DETAILS, type ListingStep } from '../constants/listingForm';
import { toApiError } from '../services/apiError';
import { selectListingForm, stepOpened, valuesChanged } from '../store/listingFormSlice';
import type { ListingFieldErrors, ListingFormValues } from '../types/listingForm';
import { useAppDispatch, useAppSelector } from './useAppStore';

type FieldName = keyof ListingFormValues;

/** The fields whose errors a change to another field can resolve. */
const DEPENDENT_FIELDS: Partial<Record<FieldName, FieldName[]>> = {
  totalPriceCents: ['spotCount', 'binPriceCents'],
  durationDays: ['eventStartsAt'],
};

export interface ListingForm {
  form: UseFormReturn<ListingFormValues>;
  /** The error of the photos, or a refusal that belongs to no field. */
  errorMessage: string | undefined;
  openStep: (step: ListingStep) => void;
  /** Shows the errors of `steps` and opens the first step with one. Returns whether one exists. */
  showFieldErrors: (fieldErrors: ListingFieldErrors, steps?: readonly ListingStep[]) => boolean;
  showServerError: (error: unknown) => void;
}

/** Binds the listing form's fields to the stored form, and places each error on its step. */
export function useListingForm(): ListingForm {
  const dispatch = useAppDispatch();
  const { values, photos, step: currentStep } = useAppSelector(selectListingForm);
  const form = useForm({ defaultValues: values });
  const [errorMessage, setErrorMessage] = useState<string>();

  useEffect(() => {
    const subscription = form.watch((_values, { name }) => {
      if (name) {
        form.clearErrors([name, ...(DEPENDENT_FIELDS[name] ?? [])]);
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
    const listInvalidFields = (step: ListingStep): (keyof ListingFieldErrors)[] =>
      STEP_DETAILS[step].fieldNames.filter(name => fieldErrors[name]);
    const invalidStep = steps.find(step => listInvalidFields(step).length > 0);
    form.clearErrors();
    setErrorMessage(undefined);
    if (!invalidStep) {
      return false;
    }
    if (invalidStep !== currentStep) {
      openStep(invalidStep);
    }
    steps.flatMap(listInvalidFields).forEach((name, index) => {
      const message = fieldErrors[name];
      if (name === 'photoUrls') {
        setErrorMessage(message);
      } else {
        // Focus scrolls the field into view. The fields of another step are not mounted yet.
        form.setError(
          name,
          { message },
          { shouldFocus: index === 0 && invalidStep === currentStep },
        );
      }
    });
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
