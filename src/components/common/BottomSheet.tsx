import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { JSX, ReactNode, RefObject } from 'react';
import { Keyboard, Platform, ScrollView, useWindowDimensions } from 'react-native';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, radii } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

export interface BottomSheetHandle {
  open: () => void;
  close: () => void;
}

export interface BottomSheetProps {
  ref: RefObject<BottomSheetHandle | null>;
  title: string;
  /** Runs once the sheet has gone. iOS presents a dialog or picker only from then on. */
  onClosed?: () => void;
  children: ReactNode;
}

/** As tall as its content, up to the height of the screen. It dismisses the keyboard. */
export const BottomSheet = ({ ref, title, onClosed, children }: BottomSheetProps): JSX.Element => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - GUTTER;
  const isScreenFocused = useIsFocused();
  const closeSheet = (): void => ref.current?.close();

  return (
    <RawBottomSheet
      ref={ref}
      draggable
      closeOnPressBack
      // The library animates a fixed height. The modal's own fade replaces that animation.
      openDuration={0}
      closeDuration={0}
      onOpen={() => Keyboard.dismiss()}
      onClose={Platform.OS === 'ios' ? undefined : onClosed}
      customModalProps={{
        animationType: 'fade',
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        'aria-label': title,
        onDismiss: Platform.OS === 'ios' ? onClosed : undefined,
        // A link can open another screen while the sheet is open.
        ...(!isScreenFocused && { visible: false }),
      }}
      customAvoidingViewProps={{ collapsable: false, onAccessibilityEscape: closeSheet }}
      customStyles={{
        wrapper: styles.scrim,
        draggableIcon: styles.handle,
        container: { ...styles.sheet, maxHeight },
      }}
    >
      <Row justify="space-between" style={styles.header}>
        <Text role="heading" variant="title3">
          {title}
        </Text>
        <IconButton icon={X} label="Close" size={32} onPress={closeSheet} />
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
      >
        {children}
      </ScrollView>
    </RawBottomSheet>
  );
};

const useStyles = createStylesHook(colors => ({
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    height: 'auto',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: { width: 32, height: 4, backgroundColor: colors.borderStrong },
  header: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  content: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 4 },
}));
