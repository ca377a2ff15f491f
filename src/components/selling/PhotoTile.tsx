import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import type { FormPhotoWithUpload } from '../../types/listingForm';
import { Column, IconCircle, ProgressBar, Text, Touchable } from '../common';
import { FormPhotoImage } from './FormPhotoImage';

const STATUS_ICONS = {
  uploaded: null,
  uploading: null,
  paused: { icon: CloudUpload, tone: 'surface' },
  failed: { icon: CircleAlert, tone: 'urgent' },
} as const;

interface PhotoTileProps {
  photo: FormPhotoWithUpload;
  index: number;
  isSelected: boolean;
  onPress: () => void;
}

export const PhotoTile = ({ photo, index, isSelected, onPress }: PhotoTileProps): JSX.Element => {
  const styles = useStyles();
  const { upload } = photo;
  const statusIcon = STATUS_ICONS[upload.status];
  return (
    <Touchable
      role="radio"
      aria-label={`Photo ${index + 1}, ${upload.status}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <View style={styles.frame}>
        <FormPhotoImage photo={photo} />
        {upload.status === 'uploading' && (
          <Column justify="flex-end" style={[StyleSheet.absoluteFill, styles.scrim]}>
            <Column gap={2} style={styles.progress}>
              <Text variant="tab" color="onHero" align="center" maxFontSizeMultiplier={1} isTabular>
                {Math.round(upload.progressRatio * 100)}%
              </Text>
              <ProgressBar ratio={upload.progressRatio} color="accent" trackColor="heroTrack" />
            </Column>
          </Column>
        )}
        {statusIcon && (
          <Column align="center" justify="center" style={[StyleSheet.absoluteFill, styles.scrim]}>
            <IconCircle size={32} {...statusIcon} />
          </Column>
        )}
      </View>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors => ({
  tile: {
    width: '25%',
    padding: 2,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.primary },
  frame: { aspectRatio: 1, borderRadius: radii.field, overflow: 'hidden' },
  scrim: { backgroundColor: colors.scrim },
  progress: { paddingHorizontal: 8, paddingTop: 2, paddingBottom: 6, backgroundColor: colors.hero },
}));
