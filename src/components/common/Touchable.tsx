import type { JSX } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../../config/theme';

interface TouchableProps extends PressableProps {
  /** The shorter side of a control drawn below 48 points. The hit area makes up the difference. */
  drawnSize?: number;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, pressed feedback and a 48-point touch target. */
export const Touchable = ({
  drawnSize = MIN_TOUCH_SIZE,
  style,
  ...props
}: TouchableProps): JSX.Element => (
  <Pressable
    role="button"
    hitSlop={Math.max(0, (MIN_TOUCH_SIZE - drawnSize) / 2)}
    style={({ pressed }) => [
      { minWidth: drawnSize, minHeight: drawnSize },
      style,
      pressed && styles.pressed,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
