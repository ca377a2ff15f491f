import type { JSX } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Sits on the top right corner of a control, whose own label must state the count. */
export const CountBadge = ({ count, style }: CountBadgeProps): JSX.Element | null => {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="tab" color="onPrimary" align="center" maxFontSizeMultiplier={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 3,
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
}));
