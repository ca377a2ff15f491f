import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Sun from 'lucide-react-native/icons/sun';
import type { JSX } from 'react';
import { GUTTER, radii } from '../../config/theme';
import { MAX_PHOTO_COUNT } from '../../constants/listingForm';
import { createStylesHook } from '../../hooks/useColors';
import type { PhotoUploads } from '../../hooks/usePhotoUploads';
import { Column, IconCircle, ListGroup, ListRow, Text } from '../common';
import { PhotoEditor } from './PhotoEditor';
import { PhotoSourceButtons } from './PhotoSourceButtons';
import { UploadFailures } from './UploadFailures';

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
      <UploadFailures photos={photos} onRetry={retryUpload} />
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
      subtitle="Labels or receipts, but no ticket barcodes"
    />
  </ListGroup>
);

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
