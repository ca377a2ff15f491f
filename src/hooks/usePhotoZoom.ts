import { useEffect, useRef, useState } from 'react';
import { Animated, Image, useWindowDimensions, type ViewStyle } from 'react-native';
import { clampZoom, INITIAL_ZOOM, scaleZoom, type Point, type Zoom } from '../utils/photoGestures';
import { useIsReducedMotion } from './useIsReducedMotion';

const TOGGLE_SCALE = 3;
const ANIMATION_DURATION_MS = 220;

export interface PhotoZoom {
  isZoomed: boolean;
  style: Animated.WithAnimatedObject<ViewStyle>;
  scalePhoto: (factor: number, focalPoint: Point) => void;
  movePhoto: (distance: Point) => void;
  /** Zooms in on `focalPoint`, by default the centre, or back out. */
  toggleZoom: (focalPoint?: Point) => void;
  resetZoom: () => void;
}

/** The scale and position of the photo at `uri`, which is fitted inside the window. */
export function usePhotoZoom(uri: string): PhotoZoom {
  const viewport = useWindowDimensions();
  const aspectRatio = useAspectRatio(uri);
  const duration = useIsReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  const [scale] = useState(() => new Animated.Value(1));
  const [offset] = useState(() => new Animated.ValueXY());
  const [isZoomed, setIsZoomed] = useState(false);
  // A ref, because a gesture changes it on every frame.
  const zoomRef = useRef(INITIAL_ZOOM);

  const storeZoom = (zoom: Zoom): Zoom => {
    zoomRef.current = clampZoom(zoom, aspectRatio, viewport);
    setIsZoomed(zoom.scale > 1);
    return zoomRef.current;
  };

  const setZoom = (zoom: Zoom): void => {
    offset.setValue(storeZoom(zoom));
    scale.setValue(zoom.scale);
  };

  const animateZoom = (zoom: Zoom): void => {
    const { x, y } = storeZoom(zoom);
    Animated.timing(offset, { toValue: { x, y }, duration, useNativeDriver: true }).start();
    Animated.timing(scale, { toValue: zoom.scale, duration, useNativeDriver: true }).start();
  };

  return {
    isZoomed,
    style: { transform: [...offset.getTranslateTransform(), { scale }] },
    scalePhoto: (factor, focalPoint) =>
      setZoom(scaleZoom(zoomRef.current, factor, focalPoint, viewport)),
    movePhoto: ({ x, y }) =>
      setZoom({ ...zoomRef.current, x: zoomRef.current.x + x, y: zoomRef.current.y + y }),
    toggleZoom: (focalPoint = { x: viewport.width / 2, y: viewport.height / 2 }) =>
      animateZoom(
        isZoomed ? INITIAL_ZOOM : scaleZoom(INITIAL_ZOOM, TOGGLE_SCALE, focalPoint, viewport),
      ),
    resetZoom: () => setZoom(INITIAL_ZOOM),
  };
}

/** Width divided by height. It is 1 for a photo that cannot be loaded. */
function useAspectRatio(uri: string): number {
  const [aspectRatios, setAspectRatios] = useState<Record<string, number>>({});

  useEffect(() => {
    const storeAspectRatio = (aspectRatio: number): void =>
      setAspectRatios(current => ({ ...current, [uri]: aspectRatio }));
    Image.getSize(
      uri,
      (width, height) => storeAspectRatio(width / height),
      () => storeAspectRatio(1),
    );
  }, [uri]);

  return aspectRatios[uri] ?? 1;
}
