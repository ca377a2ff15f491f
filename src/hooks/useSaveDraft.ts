import { nanoid } from '@reduxjs/toolkit';
import { toApiError } from '../services/apiError';
import {
  useCreateDraftMutation,
  useUpdateDraftMutation,
  type DraftCreation,
} from '../services/sellingApi';
import {
  creationRefused,
  creationStarted,
  draftSaved,
  selectListingForm,
} from '../store/listingFormSlice';
import type { ListingInput } from '../types/api';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Returns the function that saves the form to its one server draft and resolves to the draft's id. */
export function useSaveDraft(): (input: ListingInput) => Promise<string> {
  const dispatch = useAppDispatch();
  const { listingId, savedInput, pendingCreation } = useAppSelector(selectListingForm);
  const [createDraft] = useCreateDraftMutation();
  const [updateDraft] = useUpdateDraftMutation();

  const sendCreation = async (creation: DraftCreation): Promise<string> => {
    dispatch(creationStarted(creation));
    try {
      const { id } = await createDraft(creation).unwrap();
      dispatch(draftSaved({ listingId: id, input: creation.input }));
      return id;
    } catch (error) {
      if (isRefusal(error)) {
        dispatch(creationRefused());
      }
      throw error;
    }
  };

  // After a lost response a draft may exist. Repeating the identical request returns that draft.
  const findDraftId = async (): Promise<string | null> => {
    try {
      return pendingCreation ? await sendCreation(pendingCreation) : listingId;
    } catch (error) {
      if (isRefusal(error)) {
        return null;
      }
      throw error;
    }
  };

  /** Resolves to false when the draft no longer exists, as after a deletion on another phone. */
  const sendUpdate = async (draftId: string, input: ListingInput): Promise<boolean> => {
    try {
      await updateDraft({ listingId: draftId, input }).unwrap();
      dispatch(draftSaved({ listingId: draftId, input }));
      return true;
    } catch (error) {
      if (toApiError(error).status === 404) {
        return false;
      }
      throw error;
    }
  };

  return async input => {
    const draftId = await findDraftId();
    const isAlreadySaved = JSON.stringify(input) === JSON.stringify(savedInput);
    if (draftId !== null && (isAlreadySaved || (await sendUpdate(draftId, input)))) {
      return draftId;
    }
    return sendCreation({ input, idempotencyKey: nanoid() });
  };
}

function isRefusal(error: unknown): boolean {
  const { status } = toApiError(error);
  return status !== null && status < 500;
}
