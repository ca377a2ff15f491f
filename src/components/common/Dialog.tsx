import { useIsFocused } from '@react-navigation/native';
import { useState, type JSX, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, radii } from '../../config/theme';
import { createStylesHook, useColors } from '../../hooks/useColors';

/** As long as the interval of a double tap. */
const FADE_IN_DURATION_MS = 300;
const FADE_OUT_DURATION_MS = 150;

interface DialogProps {
  isVisible: boolean;
  label: string;
  /** Runs for a tap on the backdrop, Android Back and the VoiceOver escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** A centred modal card that shrinks above the keyboard. */
export const Dialog = ({ isVisible, label, onClose, children }: DialogProps): JSX.Element => {
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A link can open another screen while the dialog is open.
  const isScreenFocused = useIsFocused();
  const [isFadingIn, setIsFadingIn] = useState(true);

  const handleWillShow = (): void => {
    Keyboard.dismiss();
    setIsFadingIn(true);
  };

  return (
    <Modal
      isVisible={isVisible && isScreenFocused}
      aria-label={label}
      accessibilityViewIsModal
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_IN_DURATION_MS}
      animationOutTiming={FADE_OUT_DURATION_MS}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      useNativeDriver
      useNativeDriverForBackdrop
      // Without it, the content flashes at the end of a native-driver animation.
      hideModalContentWhileAnimating
      statusBarTranslucent
      onModalWillShow={handleWillShow}
      onModalShow={() => setIsFadingIn(false)}
      onAccessibilityEscape={onClose}
      onBackButtonPress={onClose}
      onBackdropPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
      style={[styles.modal, { marginTop: insets.top, marginBottom: insets.bottom }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top}
        style={styles.frame}
      >
        <View style={styles.dialog}>{children}</View>
      </KeyboardAvoidingView>
      {/* The second tap on the button that opened the dialog must not confirm or close it. */}
      {isFadingIn && (
        <View testID="touch-blocker" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </Modal>
  );
};

const useStyles = createStylesHook(colors => ({
  modal: { marginHorizontal: GUTTER },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 350,
    marginVertical: 8,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
