import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import { useState, type JSX } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { GUTTER, radii, shadows } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import { HeroSurface, IconCircle, Photo, Text, Touchable } from '../common';
import { PageDots } from './PageDots';

const DEFAULT_HEIGHT = 280;

interface PhotoGalleryProps {
  photoUrls: string[];
  title: string;
  height?: number;
  /** The height of the strip at the bottom that other content covers. */
  bottomInset?: number;
}

/** Pages through photos at the width of its parent. A tap opens the photo viewer. */
export const PhotoGallery = ({
  photoUrls,
  title,
  height = DEFAULT_HEIGHT,
  bottomInset = 0,
}: PhotoGalleryProps): JSX.Element => {
  const styles = useStyles();
  const navigation = useNavigation();
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const [currentIndex, setCurrentIndex] = useState(0);
  const width = measuredWidth || windowWidth;

  if (photoUrls.length === 0) {
    return (
      <HeroSurface gap={8} align="center" justify="center" style={{ height }}>
        <IconCircle icon={Images} tone="onHero" size={56} />
        <Text variant="label" color="onHeroSecondary">
          No photos
        </Text>
      </HeroSurface>
    );
  }
  return (
    <View onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photoUrls}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
        onScroll={event => setCurrentIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        renderItem={({ item: url, index }) => (
          <Touchable
            aria-label={`Photo ${index + 1} of ${photoUrls.length}: ${title}`}
            accessibilityHint="Opens the photo full screen"
            onPress={() => navigation.navigate('PhotoViewer', { photoUrls, initialIndex: index })}
          >
            <Photo url={url} style={{ width, height }} />
          </Touchable>
        )}
      />
      <PageDots
        pageCount={photoUrls.length}
        currentIndex={currentIndex}
        style={[styles.dots, { bottom: bottomInset }]}
      />
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  dots: {
    right: GUTTER,
    marginBottom: 12,
    padding: 8,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
