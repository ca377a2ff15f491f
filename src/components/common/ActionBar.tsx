import type { JSX } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, shadows } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { Column, type LayoutProps } from './Layout';

const VERTICAL_PADDING = 12;

/** The bar at the bottom of a screen that holds its main action. */
export const ActionBar = ({ style, ...props }: LayoutProps): JSX.Element => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <Column
      gap={8}
      style={[styles.bar, { paddingBottom: Math.max(bottomInset, VERTICAL_PADDING) }, style]}
      {...props}
    />
  );
};

const useStyles = createStylesHook(colors => ({
  bar: {
    paddingTop: VERTICAL_PADDING,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.actionBar,
  },
}));
