import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useSnackbar } from '../contexts/SnackbarContext';
import { useSubmitListingMutation } from '../services/sellingApi';
import { formCleared } from '../store/listingFormSlice';
import type { FormPhotoWithUpload } from '../types/listingForm';
import { ignoreApiError } from '../utils/ignoreApiError';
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
  const showSnackbar = useSnackbar();
  const saveDraft = useSaveDraft();
  const [submitListing] = useSubmitListingMutation();
  const { isSaving, saveAndLeave } = useSaveAndLeave();

  const showFormErrors = (): boolean =>
    showFieldErrors({
      ...validateListingForm(form.getValues()),
      photoUrls: findUploadError(photos),
    });

  const saveAsDraft = async (): Promise<void> => {
    if (showFormErrors()) {
      showSnackbar('Kept on this phone. Complete it to add it to My Listings.');
      return;
    }
    await saveAndLeave(async () => {
      await saveDraft(toListingInput(form.getValues(), photos));
      showSnackbar('Draft saved to My Listings.');
      return StackActions.popTo('Tabs', { screen: 'Activity', params: { section: 'listings' } });
    }).catch(showServerError);
  };

  const submitForReview = async (): Promise<void> => {
    if (showFormErrors()) {
      return;
    }
    await saveAndLeave(async () => {
      const listingId = await saveDraft(toListingInput(form.getValues(), photos));
      await ignoreApiError('already_submitted', submitListing(listingId).unwrap());
      return StackActions.replace('ListingSubmitted', { listingId });
    }).catch(showServerError);
  };

  return { isSaving, saveAsDraft, submitForReview };
}

interface SaveAndLeave {
  isSaving: boolean;
  /** Runs one `saveForm` at a time, then clears the form and dispatches the returned action. */
  saveAndLeave: (saveForm: () => Promise<NavigationAction>) => Promise<void>;
}

function useSaveAndLeave(): SaveAndLeave {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isSaving, setIsSaving] = useState(false);
  // A ref as well as state, because a second tap can arrive before the next render.
  const isSavingRef = useRef(false);

  // If the member left now and opened another form, the late response would clear that one.
  usePreventRemove(isSaving, ({ data }) => {
    if (!isSavingRef.current) {
      navigation.dispatch(data.action);
    }
  });

  const updateIsSaving = (value: boolean): void => {
    isSavingRef.current = value;
    setIsSaving(value);
  };

  const saveAndLeave: SaveAndLeave['saveAndLeave'] = async saveForm => {
    if (isSavingRef.current) {
      return;
    }
    updateIsSaving(true);
    navigation.dispatch(await saveForm().finally(() => updateIsSaving(false)));
    dispatch(formCleared());
  };

  return { isSaving, saveAndLeave };
}
