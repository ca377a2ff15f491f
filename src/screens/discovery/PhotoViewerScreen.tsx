import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type JSX } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, IconButton, Row, Screen } from '../../components/common';
import { PhotoPager } from '../../components/discovery/PhotoPager';
import { GUTTER } from '../../config/theme';
import { useEnvironment } from '../../contexts/EnvironmentContext';
import { createStylesHook } from '../../hooks/useColors';
import { usePhotoZoom } from '../../hooks/usePhotoZoom';
import type { StackScreenProps } from '../../navigation/types';

export const PhotoViewerScreen = ({
  navigation,
  route,
}: StackScreenProps<'PhotoViewer'>): JSX.Element => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { apiBaseUrl } = useEnvironment();
  const { photoUrls, initialIndex } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const zoom = usePhotoZoom(apiBaseUrl + photoUrls[index]);

  const showPhoto = (photoIndex: number): void => {
    zoom.resetZoom();
    setIndex(photoIndex);
  };

  return (
    <Screen hasDarkTop>
      <View style={styles.backdrop}>
        <PhotoPager
          uris={photoUrls.map(url => apiBaseUrl + url)}
          index={index}
          zoom={zoom}
          onIndexChange={showPhoto}
        />
        <Row justify="space-between" style={[styles.controls, { top: insets.top }]}>
          <IconButton icon={X} label="Close" tone="hero" onPress={() => navigation.goBack()} />
          <Row accessible aria-live="polite">
            {photoUrls.length > 1 && (
              <Badge label={`${index + 1} of ${photoUrls.length}`} tone="hero" />
            )}
          </Row>
          <IconButton
            icon={zoom.isZoomed ? ZoomOut : ZoomIn}
            label={zoom.isZoomed ? 'Zoom out' : 'Zoom in'}
            tone="hero"
            onPress={() => zoom.toggleZoom()}
          />
        </Row>
        <Row
          justify={index > 0 ? 'space-between' : 'flex-end'}
          style={[styles.controls, { bottom: insets.bottom + 8 }]}
        >
          {index > 0 && (
            <IconButton
              icon={ChevronLeft}
              label="Previous photo"
              tone="hero"
              onPress={() => showPhoto(index - 1)}
            />
          )}
          {index < photoUrls.length - 1 && (
            <IconButton
              icon={ChevronRight}
              label="Next photo"
              tone="hero"
              onPress={() => showPhoto(index + 1)}
            />
          )}
        </Row>
      </View>
    </Screen>
  );
};

const useStyles = createStylesHook(colors => ({
  backdrop: { flex: 1, backgroundColor: colors.photoBackdrop },
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
    pointerEvents: 'box-none',
  },
}));
