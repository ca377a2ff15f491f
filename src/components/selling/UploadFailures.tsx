import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { JSX } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { photoRemoved } from '../../store/listingFormSlice';
import type { FormPhotoWithUpload } from '../../types/listingForm';
import { formatCount } from '../../utils/text';
import { Notice, TextButton } from '../common';

interface UploadFailuresProps {
  photos: FormPhotoWithUpload[];
  onRetry: (photoId: string) => void;
}

/** One notice for each failed upload, and one for all that are paused while offline. */
export const UploadFailures = ({ photos, onRetry }: UploadFailuresProps): JSX.Element => {
  const dispatch = useAppDispatch();
  const pausedCount = photos.filter(photo => photo.upload.status === 'paused').length;

  const renderFailure = (photo: FormPhotoWithUpload, index: number): JSX.Element | null => {
    const { id, upload } = photo;
    if (upload.status !== 'failed') {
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
      {pausedCount > 0 && (
        <Notice
          icon={CloudUpload}
          message={`${formatCount(pausedCount, 'photo')} will upload when you're back online.`}
        />
      )}
      {photos.map(renderFailure)}
    </>
  );
};
