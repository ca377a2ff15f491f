import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type JSX } from 'react';
import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, radii, shadows } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HEADER_HEIGHT = 60;
const FADE_DURATION_MS = 200;

export type SnackbarKind = 'success' | 'error';

interface SnackbarProps {
  text: string;
  kind: SnackbarKind;
  onDismiss: () => void;
}

/** Appears below the header, where neither the keyboard nor an action bar can meet it. */
export const Snackbar = ({ text, kind, onDismiss }: SnackbarProps): JSX.Element => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const fade = Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    });
    fade.start();
    return () => fade.stop();
  }, [opacity]);

  return (
    <Animated.View
      style={[
        styles.snackbar,
        kind === 'error' && styles.error,
        { top: insets.top + HEADER_HEIGHT, opacity },
      ]}
    >
      <Icon icon={kind === 'error' ? CircleAlert : CircleCheck} color="onPrimary" />
      <Text role="alert" variant="bodyStrong" color="onPrimary" style={styles.text}>
        {text}
      </Text>
      <Touchable aria-label="Dismiss" drawnSize={18} onPress={onDismiss}>
        <Icon icon={X} size={18} color="onPrimary" />
      </Touchable>
    </Animated.View>
  );
};

const useStyles = createStylesHook(colors => ({
  snackbar: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderRadius: radii.button,
    backgroundColor: colors.primary,
    boxShadow: shadows.heroCard,
  },
  error: { backgroundColor: colors.danger },
  text: { flex: 1 },
}));
