import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useIsReducedMotion } from './useIsReducedMotion';

const SPIN_DURATION_MS = 1_100;
const REVEAL_DURATION_MS = 600;

export interface RevealAnimation {
  /** From 0 to 1 while the medal spins with its number hidden. */
  spinProgress: Animated.Value;
  /** From 0 to 1 while the result appears. It overshoots slightly before it settles. */
  revealProgress: Animated.Value;
}

/** Plays once `isDrawn` is true. With reduced motion, the result appears at once. */
export function useRevealAnimation(isDrawn: boolean): RevealAnimation {
  const isReducedMotion = useIsReducedMotion();
  const [spinProgress] = useState(() => new Animated.Value(0));
  const [revealProgress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!isDrawn || isReducedMotion === null) {
      return;
    }
    if (isReducedMotion) {
      revealProgress.setValue(1);
      return;
    }
    const animation = Animated.sequence([
      Animated.timing(spinProgress, {
        toValue: 1,
        duration: SPIN_DURATION_MS,
        easing: Easing.inOut(Easing.cubic),
        useNativeDriver: true,
      }),
      Animated.timing(revealProgress, {
        toValue: 1,
        duration: REVEAL_DURATION_MS,
        easing: Easing.out(Easing.back(1.5)),
        useNativeDriver: true,
      }),
    ]);
    animation.start();
    return () => animation.stop();
  }, [isDrawn, isReducedMotion, spinProgress, revealProgress]);

  return { spinProgress, revealProgress };
}
