import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { useEnvironment } from '../contexts/EnvironmentContext';
import { toApiError } from '../services/apiError';
import { useUploadPhotosMutation } from '../services/sellingApi';
import type { RootState } from '../store/createStore';
import { photosAdded, photoUploaded, selectFormPhotos } from '../store/listingFormSlice';
import type { FormPhoto, FormPhotoWithUpload, PhotoUploadState } from '../types/listingForm';
import type { PickedPhoto } from '../types/pickers';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** The server refused the file itself, so sending it again cannot succeed. */
const REFUSED_FILE_STATUSES: (number | null)[] = [400, 413, 415];

const INTERRUPTED_UPLOAD: PhotoUploadState = {
  status: 'failed',
  message: 'The upload was interrupted.',
  canRetry: true,
};

export interface PhotoUploads {
  photos: FormPhotoWithUpload[];
  addPhotos: (localFiles: PickedPhoto[]) => void;
  retryUpload: (photoId: string) => void;
}

/** Uploads the listing form's photos one per request, so each has its own progress and failure. */
export function usePhotoUploads(): PhotoUploads {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const { photoPicker } = useEnvironment().deviceServices;
  const photos = useAppSelector(selectFormPhotos);
  const [sendPhotos] = useUploadPhotosMutation();
  const [uploadsByPhotoId, setUploadsByPhotoId] = useState<Record<string, PhotoUploadState>>({});

  const setUpload = (photoId: string, upload: PhotoUploadState): void =>
    setUploadsByPhotoId(uploads => ({ ...uploads, [photoId]: upload }));

  const getUpload = ({ id, url }: FormPhoto): PhotoUploadState =>
    url === null ? (uploadsByPhotoId[id] ?? INTERRUPTED_UPLOAD) : { status: 'uploaded' };

  // Progress events are throttled, so the last one can arrive after the failure.
  const updateProgress = (photoId: string, progressRatio: number): void =>
    setUploadsByPhotoId(uploads =>
      uploads[photoId]?.status === 'uploading'
        ? { ...uploads, [photoId]: { status: 'uploading', progressRatio } }
        : uploads,
    );

  const uploadPhoto = async (photoId: string): Promise<void> => {
    // Read from the store, because the photo may have been removed while it was queued.
    const localFile = selectFormPhotos(store.getState()).find(
      ({ id }) => id === photoId,
    )?.localFile;
    if (!localFile) {
      return;
    }
    const formData = new FormData();
    formData.append('photos', await photoPicker.createFormPart(localFile));
    const { urls } = await sendPhotos({
      formData,
      onProgress: ratio => updateProgress(photoId, ratio),
    }).unwrap();
    dispatch(photoUploaded({ id: photoId, url: urls[0] ?? null }));
  };

  // In sequence, because parallel uploads would take every connection that the phone allows.
  const uploadInSequence = async (photoIds: string[]): Promise<void> => {
    photoIds.forEach(photoId => setUpload(photoId, { status: 'uploading', progressRatio: 0 }));
    for (const photoId of photoIds) {
      await uploadPhoto(photoId).catch((error: unknown) =>
        setUpload(photoId, toFailedUpload(error)),
      );
    }
  };

  return {
    photos: photos.map(photo => ({ ...photo, upload: getUpload(photo) })),
    addPhotos(localFiles) {
      const addedPhotos = localFiles.map(localFile => ({ id: nanoid(), url: null, localFile }));
      dispatch(photosAdded(addedPhotos));
      void uploadInSequence(addedPhotos.map(photo => photo.id));
    },
    retryUpload: photoId => void uploadInSequence([photoId]),
  };
}

function toFailedUpload(error: unknown): PhotoUploadState {
  const { message, status } = toApiError(error);
  return { status: 'failed', message, canRetry: !REFUSED_FILE_STATUSES.includes(status) };
}
