import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Null until the system setting has been read. */
export function useIsReducedMotion(): boolean | null {
  const [isReducedMotion, setIsReducedMotion] = useState<boolean | null>(null);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReducedMotion);
  }, []);

  return isReducedMotion;
}
