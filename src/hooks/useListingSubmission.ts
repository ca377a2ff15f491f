import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useSnackbar } from '../contexts/SnackbarContext';
import { useSubmitListingMutation } from '../services/sellingApi';
import { formCleared } from '../store/listingFormSlice';
import type { FormPhotoWithUpload } from '../types/listingForm';
import { findUploadError, toListingInput, validateListingForm } from '../utils/listingForm';
import { useAppDispatch } from './useAppStore';
import type { ListingForm } from './useListingForm';
import { useSaveDraft } from './useSaveDraft';

export interface ListingSubmission {
  isSaving: boolean;
  saveAsDraft: () => Promise<void>;
  submitForReview: () => Promise<void>;
}

/** The two ways to finish the listing form. A failure keeps the form and shows the cause. */
export function useListingSubmission(
  { form, showFieldErrors, showServerError }: ListingForm,
  photos: FormPhotoWithUpload[],
): ListingSubmission {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const saveDraft = useSaveDraft();
  const [submitListing] = useSubmitListingMutation();
  const [isSaving, setIsSaving] = useState(false);
  // A ref as well as state, because a second tap can arrive before the next render.
  const isSavingRef = useRef(false);

  const saveForm = async (onSaved: (listingId: string) => unknown): Promise<void> => {
    const values = form.getValues();
    const fieldErrors = { ...validateListingForm(values), photoUrls: findUploadError(photos) };
    if (isSavingRef.current || showFieldErrors(fieldErrors)) {
      return;
    }
    isSavingRef.current = true;
    setIsSaving(true);
    try {
      await onSaved(await saveDraft(toListingInput(values, photos)));
      dispatch(formCleared());
    } catch (error) {
      showServerError(error);
    } finally {
      isSavingRef.current = false;
      setIsSaving(false);
    }
  };

  return {
    isSaving,
    saveAsDraft: () =>
      saveForm(() => {
        showSnackbar('Draft saved to My Listings.');
        navigation.dispatch(
          StackActions.popTo('Tabs', { screen: 'Activity', params: { section: 'listings' } }),
        );
      }),
    submitForReview: () =>
      saveForm(async listingId => {
        await submitListing(listingId).unwrap();
        navigation.dispatch(StackActions.replace('ListingSubmitted', { listingId }));
      }),
  };
}
