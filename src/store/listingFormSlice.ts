import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ListingStep } from '../constants/listingForm';
import { sellingApi, type DraftCreation } from '../services/sellingApi';
import type { Listing, ListingInput } from '../types/api';
import type { FormPhoto, ListingFormValues } from '../types/listingForm';
import { EMPTY_FORM_VALUES, toFormValues } from '../utils/listingForm';
import { sessionEnded } from './sessionSlice';

export interface ListingFormState {
  step: ListingStep;
  values: ListingFormValues;
  photos: FormPhoto[];
  hasChanges: boolean;
  /** The form was opened to edit an existing listing. */
  isEditing: boolean;
  /** Why a reviewer rejected the listing that is being edited. */
  rejectReason: string | null;
  /** The server's draft that the form saves to, once there is one. */
  listingId: string | null;
  /** What this form last saved to that draft. */
  savedInput: ListingInput | null;
  /** A request to create the draft whose outcome is not known yet. */
  pendingCreation: DraftCreation | null;
}

const initialState: ListingFormState = {
  step: 'photos',
  values: EMPTY_FORM_VALUES,
  photos: [],
  hasChanges: false,
  isEditing: false,
  rejectReason: null,
  listingId: null,
  savedInput: null,
  pendingCreation: null,
};

/** The listing form in progress. It is persisted, so it survives a restart. */
export const listingFormSlice = createSlice({
  name: 'listingForm',
  initialState,
  reducers: {
    formCleared: () => initialState,
    listingLoaded(_state, { payload }: PayloadAction<{ listing: Listing; isEditing: boolean }>) {
      const { listing, isEditing } = payload;
      return {
        ...initialState,
        values: toFormValues(listing),
        photos: listing.photoUrls.map((url, index) => ({
          id: String(index),
          url,
          localFile: null,
        })),
        isEditing,
        rejectReason: isEditing ? listing.rejectReason : null,
        listingId: isEditing ? listing.id : null,
      };
    },
    stepOpened(state, { payload }: PayloadAction<ListingStep>) {
      state.step = payload;
    },
    valuesChanged(state, { payload }: PayloadAction<ListingFormValues>) {
      state.values = payload;
      state.hasChanges = true;
    },
    photosAdded(state, { payload }: PayloadAction<FormPhoto[]>) {
      state.photos.push(...payload);
      state.hasChanges = true;
    },
    photoUploaded(state, { payload }: PayloadAction<Pick<FormPhoto, 'id' | 'url'>>) {
      const photo = state.photos.find(({ id }) => id === payload.id);
      if (photo) {
        photo.url = payload.url;
      }
    },
    photoMoved(state, { payload }: PayloadAction<{ fromIndex: number; toIndex: number }>) {
      const movedPhotos = state.photos.splice(payload.fromIndex, 1);
      state.photos.splice(payload.toIndex, 0, ...movedPhotos);
      state.hasChanges = true;
    },
    photoRemoved(state, { payload: photoId }: PayloadAction<string>) {
      state.photos = state.photos.filter(({ id }) => id !== photoId);
      state.hasChanges = true;
    },
    creationStarted(state, { payload }: PayloadAction<DraftCreation>) {
      state.pendingCreation = payload;
      state.hasChanges = true;
    },
    creationRefused(state) {
      state.pendingCreation = null;
    },
    draftSaved(state, { payload }: PayloadAction<{ listingId: string; input: ListingInput }>) {
      state.listingId = payload.listingId;
      state.savedInput = payload.input;
      state.pendingCreation = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addMatcher(sellingApi.endpoints.updateDraft.matchPending, state => {
        // If the response is lost, the draft's content is unknown.
        state.savedInput = null;
      })
      .addMatcher(sellingApi.endpoints.deleteDraft.matchFulfilled, (state, { meta }) =>
        meta.arg.originalArgs === state.listingId ? initialState : state,
      ),
  selectors: {
    selectListingForm: state => state,
    selectFormStep: state => state.step,
    selectFormPhotos: state => state.photos,
  },
});

export const {
  formCleared,
  listingLoaded,
  stepOpened,
  valuesChanged,
  photosAdded,
  photoUploaded,
  photoMoved,
  photoRemoved,
  creationStarted,
  creationRefused,
  draftSaved,
} = listingFormSlice.actions;
export const { selectListingForm, selectFormStep, selectFormPhotos } = listingFormSlice.selectors;
