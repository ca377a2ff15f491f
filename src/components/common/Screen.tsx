import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type JSX, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { GUTTER } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import { useKeyboardTop } from '../../hooks/useKeyboardTop';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  /** Without a header, the screen handles the top inset and places `<OfflineBanner>` itself. */
  header?: ReactNode;
  offlineMessage?: string;
  /** The area under the status bar is dark in both themes. */
  hasDarkTop?: boolean;
  children: ReactNode;
}

/** The root of every screen. It shrinks above the keyboard, so a final `<ActionBar>` stays visible. */
export const Screen = ({
  header,
  offlineMessage,
  hasDarkTop = false,
  children,
}: ScreenProps): JSX.Element => {
  const styles = useStyles();
  const navigation = useNavigation();
  const statusBarStyle = useColorScheme() === 'dark' || hasDarkTop ? 'light' : 'dark';
  const [height, setHeight] = useState(0);
  // Not KeyboardAvoidingView, which ignores a keyboard that the previous screen left open.
  const keyboardOverlap = Math.max(0, height - (useKeyboardTop() ?? height));

  useLayoutEffect(() => navigation.setOptions({ statusBarStyle }), [navigation, statusBarStyle]);

  return (
    <View
      testID="screen"
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.screen, { paddingBottom: keyboardOverlap }]}
    >
      {header}
      {header !== undefined && <OfflineBanner message={offlineMessage} style={styles.banner} />}
      {children}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  banner: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 4 },
}));
