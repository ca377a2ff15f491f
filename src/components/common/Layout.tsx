import type { JSX, Ref } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import type { Spacing } from '../../config/theme';

export interface LayoutProps extends ViewProps {
  ref?: Ref<View>;
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export const Column = ({
  gap = 12,
  align,
  justify,
  isFlexible,
  style,
  ...props
}: LayoutProps): JSX.Element => (
  <View
    style={[
      { gap, alignItems: align, justifyContent: justify },
      isFlexible && styles.flexible,
      style,
    ]}
    {...props}
  />
);

export const Row = ({
  isWrapping,
  style,
  ...props
}: LayoutProps & { isWrapping?: boolean }): JSX.Element => (
  <Column
    gap={8}
    align="center"
    style={[styles.row, isWrapping && styles.wrapping, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
