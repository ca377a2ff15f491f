import type { JSX } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import { Row } from '../common';

interface PageDotsProps {
  pageCount: number;
  currentIndex: number;
  style: StyleProp<ViewStyle>;
}

/** Floats over its parent, at the position that `style` sets. */
export const PageDots = ({ pageCount, currentIndex, style }: PageDotsProps): JSX.Element | null => {
  const styles = useStyles();
  if (pageCount < 2) {
    return null;
  }
  return (
    <Row aria-hidden gap={6} style={[styles.dots, style]}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === currentIndex && styles.currentDot]} />
      ))}
    </Row>
  );
};

const useStyles = createStylesHook(colors => ({
  dots: { position: 'absolute', pointerEvents: 'none' },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    opacity: 0.3,
  },
  currentDot: { width: 18, opacity: 1 },
}));
