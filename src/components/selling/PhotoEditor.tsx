import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { radii, type ColorName } from '../../config/theme';
import { useAppDispatch } from '../../hooks/useAppStore';
import { photoMoved, photoRemoved } from '../../store/listingFormSlice';
import type { FormPhotoWithUpload } from '../../types/listingForm';
import { Badge, Card, Icon, Row, Text, Touchable } from '../common';
import { FormPhotoImage } from './FormPhotoImage';
import { PhotoTile } from './PhotoTile';

/** The selected photo with the tools that move or remove it, above the tiles of all photos. */
export const PhotoEditor = ({ photos }: { photos: FormPhotoWithUpload[] }): JSX.Element | null => {
  const dispatch = useAppDispatch();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const lastIndex = photos.length - 1;
  const selectedIndex = Math.min(requestedIndex, lastIndex);
  const selectedPhoto = photos[selectedIndex];
  const isCover = selectedIndex === 0;
  if (!selectedPhoto) {
    return null;
  }

  const movePhoto = (toIndex: number): void => {
    dispatch(photoMoved({ fromIndex: selectedIndex, toIndex }));
    setRequestedIndex(toIndex);
  };

  return (
    <Card gap={4} style={styles.card}>
      <Row align="flex-start" justify="space-between" style={styles.preview}>
        <FormPhotoImage key={selectedPhoto.id} photo={selectedPhoto} />
        <Badge label={`${selectedIndex + 1} of ${photos.length}`} tone="surface" />
        {isCover && <Badge label="Cover" tone="gold" icon={Star} />}
      </Row>
      <Row gap={0}>
        <ToolButton
          label="Earlier"
          icon={ArrowLeft}
          isDisabled={isCover}
          onPress={() => movePhoto(selectedIndex - 1)}
        />
        <ToolButton
          label="Later"
          icon={ArrowRight}
          isDisabled={selectedIndex === lastIndex}
          onPress={() => movePhoto(selectedIndex + 1)}
        />
        <ToolButton
          label="Set cover"
          icon={Star}
          isDisabled={isCover}
          onPress={() => movePhoto(0)}
        />
        <ToolButton
          label="Remove"
          icon={Trash}
          color="danger"
          onPress={() => dispatch(photoRemoved(selectedPhoto.id))}
        />
      </Row>
      <Row role="radiogroup" aria-label="Photos" gap={0} isWrapping style={styles.tiles}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            index={index}
            isSelected={index === selectedIndex}
            onPress={() => setRequestedIndex(index)}
          />
        ))}
      </Row>
    </Card>
  );
};

interface ToolButtonProps {
  label: string;
  icon: LucideIcon;
  color?: ColorName;
  isDisabled?: boolean;
  onPress: () => void;
}

const ToolButton = ({
  label,
  icon,
  color = 'primary',
  isDisabled,
  onPress,
}: ToolButtonProps): JSX.Element => (
  <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.tool}>
    <Icon icon={icon} size={18} color={isDisabled ? 'borderStrong' : color} />
    <Text
      variant="captionStrong"
      color={isDisabled ? 'borderStrong' : color}
      align="center"
      maxFontSizeMultiplier={1.3}
    >
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  card: { padding: 12 },
  preview: { aspectRatio: 4 / 3, padding: 8, borderRadius: radii.field, overflow: 'hidden' },
  tool: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, marginVertical: 2 },
  // Offsets the space that each tile keeps for its selection ring.
  tiles: { margin: -4 },
});
