import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../config/theme';
import { useColors } from '../../hooks/useColors';

/** Horizontal in a column and vertical in a row. */
export const Divider = ({ color = 'border' }: { color?: ColorName }): JSX.Element => {
  const colors = useColors();
  return <View style={[styles.divider, { backgroundColor: colors[color] }]} />;
};

const styles = StyleSheet.create({
  divider: { alignSelf: 'stretch', minWidth: 1, minHeight: 1 },
});
