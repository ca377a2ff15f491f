import { nanoid } from '@reduxjs/toolkit';
import { toApiError } from '../services/apiError';
import {
  useCreateDraftMutation,
  useUpdateDraftMutation,
  type DraftCreation,
} from '../services/sellingApi';
import { creationSettled, creationStarted, selectListingForm } from '../store/listingFormSlice';
import type { ListingInput } from '../types/api';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Returns the function that saves the form to its one server draft and resolves to the draft's id. */
export function useSaveDraft(): (input: ListingInput) => Promise<string> {
  const dispatch = useAppDispatch();
  const { listingId, pendingCreation } = useAppSelector(selectListingForm);
  const [createDraft] = useCreateDraftMutation();
  const [updateDraft] = useUpdateDraftMutation();

  const sendCreation = async (creation: DraftCreation): Promise<string> => {
    dispatch(creationStarted(creation));
    try {
      const { id } = await createDraft(creation).unwrap();
      dispatch(creationSettled({ listingId: id }));
      return id;
    } catch (error) {
      if (isRefusal(error)) {
        dispatch(creationSettled({ listingId: null }));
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

  return async input => {
    const draftId = await findDraftId();
    if (draftId === null) {
      return sendCreation({ input, idempotencyKey: nanoid() });
    }
    await updateDraft({ listingId: draftId, input }).unwrap();
    return draftId;
  };
}

function isRefusal(error: unknown): boolean {
  const { status } = toApiError(error);
  return status !== null && status < 500;
}
