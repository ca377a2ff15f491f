import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { JSX } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useIsOffline } from '../../hooks/useIsOffline';
import { photoRemoved } from '../../store/listingFormSlice';
import type { FormPhotoWithUpload } from '../../types/listingForm';
import { canRetryUpload } from '../../utils/listingForm';
import { formatCount } from '../../utils/text';
import { Notice, TextButton } from '../common';

interface UploadFailuresProps {
  photos: FormPhotoWithUpload[];
  onRetry: (photoId: string) => void;
}

/** One notice for each failed photo. Offline, those that wait for a connection share one. */
export const UploadFailures = ({ photos, onRetry }: UploadFailuresProps): JSX.Element => {
  const dispatch = useAppDispatch();
  const queuedPhotos = useIsOffline() ? photos.filter(canRetryUpload) : [];

  const renderFailure = (photo: FormPhotoWithUpload, index: number): JSX.Element | null => {
    const { id, upload } = photo;
    if (upload.status !== 'failed' || queuedPhotos.includes(photo)) {
      return null;
    }
    const action = upload.canRetry
      ? { label: 'Retry', onPress: () => onRetry(id) }
      : { label: 'Remove', onPress: () => dispatch(photoRemoved(id)) };
    return (
      <Notice
        key={id}
        tone="danger"
        icon={CircleAlert}
        title={`Photo ${index + 1} didn't upload`}
        message={upload.message}
        trailing={
          <TextButton
            accessibilityLabel={`${action.label} photo ${index + 1}`}
            color="danger"
            {...action}
          />
        }
      />
    );
  };

  return (
    <>
      {queuedPhotos.length > 0 && (
        <Notice
          icon={CloudUpload}
          message={`${formatCount(queuedPhotos.length, 'photo')} will upload when you're back online.`}
        />
      )}
      {photos.map(renderFailure)}
    </>
  );
};
