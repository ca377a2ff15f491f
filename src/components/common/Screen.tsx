import { useIsFocused } from '@react-navigation/native';
import type { JSX, ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, useColorScheme } from 'react-native';
import { GUTTER } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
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
  const isFocused = useIsFocused();
  const isDark = useColorScheme() === 'dark' || hasDarkTop;
  return (
    // "padding" on Android too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      {header}
      {header !== undefined && <OfflineBanner message={offlineMessage} style={styles.banner} />}
      {children}
    </KeyboardAvoidingView>
  );
};

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  banner: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 4 },
}));
