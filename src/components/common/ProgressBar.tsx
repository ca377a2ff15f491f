import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, type ColorName } from '../../config/theme';
import { useColors } from '../../hooks/useColors';

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** Decorative: state the figures in text beside it. */
export const ProgressBar = ({
  ratio,
  color = 'progress',
  trackColor = 'border',
}: ProgressBarProps): JSX.Element => {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      <View style={[styles.bar, { width: `${ratio * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.full, overflow: 'hidden' },
});
