import { useCallback, useEffect, useRef, useState, type JSX } from 'react';
import { Animated, Easing, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type PanGesture,
} from 'react-native-gesture-handler';
import { useIsReducedMotion } from '../../hooks/useIsReducedMotion';
import type { PhotoZoom } from '../../hooks/usePhotoZoom';
import { clampNumber, getSwipeStep } from '../../utils/photoGestures';
import { FullPhoto } from './FullPhoto';

const SLIDE_DURATION_MS = 220;

interface PhotoPagerProps {
  uris: string[];
  index: number;
  zoom: PhotoZoom;
  onIndexChange: (index: number) => void;
}

/**
 * Pages with a pan gesture instead of a scroll view, which on Android takes over the first finger
 * of a pinch. The gestures attach to a view without a transform, so they report window coordinates.
 */
export const PhotoPager = (props: PhotoPagerProps): JSX.Element => {
  const { uris, index, zoom } = props;
  const { width } = useWindowDimensions();
  const { pan, translateX } = usePagingGesture(props);
  const pinch = usePinchGesture({
    testID: 'photo-pinch',
    onUpdate: event => zoom.scalePhoto(event.scaleChange, { x: event.focalX, y: event.focalY }),
  });
  const doubleTap = useTapGesture({
    testID: 'photo-double-tap',
    numberOfTaps: 2,
    maxDistance: 32,
    onActivate: ({ x, y }) => zoom.toggleZoom({ x, y }),
  });
  const gesture = useSimultaneousGestures(pan, pinch, doubleTap);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.zoomLayer, zoom.style]}>
          <Animated.View
            style={[styles.pages, { width: width * uris.length, transform: [{ translateX }] }]}
          >
            {uris.map((uri, photoIndex) => (
              <View key={photoIndex} aria-hidden={photoIndex !== index} style={{ width }}>
                {/* A decoded photo takes up to 16 MB, so only the neighbours are loaded. */}
                {Math.abs(photoIndex - index) <= 1 && (
                  <FullPhoto uri={uri} label={`Photo ${photoIndex + 1} of ${uris.length}`} />
                )}
              </View>
            ))}
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

/** A drag moves a zoomed photo, and otherwise slides to the next or previous one. */
function usePagingGesture({ uris, index, zoom, onIndexChange }: PhotoPagerProps): {
  pan: PanGesture;
  translateX: Animated.Value;
} {
  const { width: pageWidth } = useWindowDimensions();
  const duration = useIsReducedMotion() ? 0 : SLIDE_DURATION_MS;
  const [translateX] = useState(() => new Animated.Value(-index * pageWidth));
  const isSwipeRef = useRef(false);

  const slideToIndex = useCallback(() => {
    const easing = Easing.out(Easing.cubic);
    const toValue = -index * pageWidth;
    Animated.timing(translateX, { toValue, duration, easing, useNativeDriver: true }).start();
  }, [duration, index, pageWidth, translateX]);
  useEffect(slideToIndex, [slideToIndex]);

  const pan = usePanGesture({
    testID: 'photo-pan',
    averageTouches: true,
    onActivate: () => {
      isSwipeRef.current = !zoom.isZoomed;
    },
    onUpdate: ({ numberOfPointers, translationX, changeX, changeY }) => {
      if (!isSwipeRef.current) {
        zoom.movePhoto({ x: changeX, y: changeY });
      } else if (numberOfPointers > 1) {
        isSwipeRef.current = false;
        slideToIndex();
      } else {
        translateX.setValue(translationX - index * pageWidth);
      }
    },
    onDeactivate: ({ translationX: distance, velocityX: velocity, canceled }) => {
      const step =
        isSwipeRef.current && !canceled ? getSwipeStep({ distance, velocity, pageWidth }) : 0;
      const nextIndex = clampNumber(index + step, 0, uris.length - 1);
      if (nextIndex === index) {
        slideToIndex();
      } else {
        onIndexChange(nextIndex);
      }
    },
  });
  return { pan, translateX };
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  zoomLayer: { flex: 1 },
  pages: { flex: 1, flexDirection: 'row' },
});
