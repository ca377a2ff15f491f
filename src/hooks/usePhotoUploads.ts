import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';
import { useEnvironment } from '../contexts/EnvironmentContext';
import { toApiError } from '../services/apiError';
import { useUploadPhotosMutation } from '../services/sellingApi';
import type { RootState } from '../store/createStore';
import { photosAdded, photoUploaded, selectFormPhotos } from '../store/listingFormSlice';
import type { FormPhoto, FormPhotoWithUpload, PhotoUploadState } from '../types/listingForm';
import type { PickedPhoto } from '../types/pickers';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useIsOffline } from './useIsOffline';

/** The server refused the file itself, so sending it again cannot succeed. */
const REFUSED_FILE_STATUSES: (number | null)[] = [400, 413, 415];

const PAUSED_UPLOAD: PhotoUploadState = { status: 'paused' };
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

/**
 * Uploads the listing form's photos one per request, so each has its own progress and failure.
 * Unfinished uploads start again when the form opens and when the connection returns.
 */
export function usePhotoUploads(): PhotoUploads {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const { getUpload, uploadInSequence } = useUploadQueue();
  const storedPhotos = useAppSelector(selectFormPhotos);
  const retryableIds = storedPhotos
    .filter(photo => canRetryUpload(getUpload(photo)))
    .map(photo => photo.id);
  const photos = storedPhotos.map(photo => ({
    ...photo,
    upload: isOffline && retryableIds.includes(photo.id) ? PAUSED_UPLOAD : getUpload(photo),
  }));

  const resumeUploads = useEffectEvent(() => void uploadInSequence(retryableIds));

  useEffect(() => {
    if (!isOffline) {
      resumeUploads();
    }
  }, [isOffline]);

  return {
    photos,
    addPhotos(localFiles) {
      const addedPhotos = localFiles.map(localFile => ({ id: nanoid(), url: null, localFile }));
      dispatch(photosAdded(addedPhotos));
      void uploadInSequence(addedPhotos.map(photo => photo.id));
    },
    retryUpload: photoId => void uploadInSequence([photoId]),
  };
}

interface UploadQueue {
  getUpload: (photo: FormPhoto) => PhotoUploadState;
  uploadInSequence: (photoIds: string[]) => Promise<void>;
}

function useUploadQueue(): UploadQueue {
  const uploadPhoto = useUploadPhoto();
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

  // In sequence, because parallel uploads would take every connection that the phone allows.
  const uploadInSequence = async (photoIds: string[]): Promise<void> => {
    photoIds.forEach(photoId => setUpload(photoId, { status: 'uploading', progressRatio: 0 }));
    for (const photoId of photoIds) {
      try {
        await uploadPhoto(photoId, ratio => updateProgress(photoId, ratio));
      } catch (error) {
        setUpload(photoId, toFailedUpload(error));
      }
    }
  };

  return { getUpload, uploadInSequence };
}

function useUploadPhoto(): (photoId: string, onProgress: (ratio: number) => void) => Promise<void> {
  const store = useStore<RootState>();
  const { photoPicker } = useEnvironment().deviceServices;
  const [sendPhotos] = useUploadPhotosMutation();

  return async (photoId, onProgress) => {
    // Read from the store, because a queued photo can be removed, or uploaded by an earlier screen.
    const photo = selectFormPhotos(store.getState()).find(({ id }) => id === photoId);
    if (!photo?.localFile || photo.url !== null) {
      return;
    }
    const formData = await photoPicker.createUploadForm('photos', photo.localFile);
    const { urls } = await sendPhotos({ formData, onProgress }).unwrap();
    store.dispatch(photoUploaded({ id: photoId, url: urls[0] ?? null }));
  };
}

function canRetryUpload(upload: PhotoUploadState): boolean {
  return upload.status === 'failed' && upload.canRetry;
}

function toFailedUpload(error: unknown): PhotoUploadState {
  const { message, status } = toApiError(error);
  return { status: 'failed', message, canRetry: !REFUSED_FILE_STATUSES.includes(status) };
}
