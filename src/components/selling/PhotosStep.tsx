import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Sun from 'lucide-react-native/icons/sun';
import type { JSX } from 'react';
import { GUTTER, radii } from '../../config/theme';
import { MAX_PHOTO_COUNT } from '../../constants/listingForm';
import { useAppDispatch } from '../../hooks/useAppStore';
import { createStylesHook } from '../../hooks/useColors';
import type { PhotoUploads } from '../../hooks/usePhotoUploads';
import { photoRemoved } from '../../store/listingFormSlice';
import type { FormPhotoWithUpload } from '../../types/listingForm';
import { Column, IconCircle, ListGroup, ListRow, Notice, Text, TextButton } from '../common';
import { PhotoEditor } from './PhotoEditor';
import { PhotoSourceButtons } from './PhotoSourceButtons';

export const PhotosStep = ({ photos, addPhotos, retryUpload }: PhotoUploads): JSX.Element => {
  const styles = useStyles();
  const remainingCount = MAX_PHOTO_COUNT - photos.length;
  const sourceButtons = <PhotoSourceButtons maxCount={remainingCount} onPick={addPhotos} />;

  if (photos.length === 0) {
    return (
      <>
        <Column gap={16} style={styles.emptyFrame}>
          <Column gap={6} align="center">
            <IconCircle icon={ImagePlus} size={56} />
            <Text variant="title3" align="center">
              Add up to {MAX_PHOTO_COUNT} photos
            </Text>
            <Text color="textSecondary" align="center">
              The first one is your cover.
            </Text>
          </Column>
          {sourceButtons}
        </Column>
        <PhotoTips />
      </>
    );
  }
  return (
    <>
      {photos.map((photo, index) => (
        <UploadFailure
          key={photo.id}
          photo={photo}
          index={index}
          onRetry={() => retryUpload(photo.id)}
        />
      ))}
      <PhotoEditor photos={photos} />
      {remainingCount > 0 && sourceButtons}
      <Text variant="caption" color="textSecondary" align="center">
        {photos.length} of {MAX_PHOTO_COUNT} photos. Tap one to move or remove it.
      </Text>
    </>
  );
};

const PhotoTips = (): JSX.Element => (
  <ListGroup title="Photos that fill spots">
    <ListRow
      icon={Sun}
      tone="accent"
      title="Use daylight"
      subtitle="A plain background and no flash"
    />
    <ListRow
      icon={ScanSearch}
      title="Show every side"
      subtitle="Buyers zoom in on corners and flaws"
    />
    <ListRow
      icon={BadgeCheck}
      tone="success"
      title="Include proof"
      subtitle="Labels and certificates. Cover ticket barcodes"
    />
  </ListGroup>
);

interface UploadFailureProps {
  photo: FormPhotoWithUpload;
  index: number;
  onRetry: () => void;
}

const UploadFailure = ({ photo, index, onRetry }: UploadFailureProps): JSX.Element | null => {
  const dispatch = useAppDispatch();
  const { upload } = photo;
  if (upload.status !== 'failed') {
    return null;
  }
  const action = upload.canRetry
    ? { label: 'Retry', onPress: onRetry }
    : { label: 'Remove', onPress: () => dispatch(photoRemoved(photo.id)) };
  return (
    <Notice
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

const useStyles = createStylesHook(colors => ({
  emptyFrame: {
    padding: GUTTER,
    paddingTop: 24,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
}));
