import type { LucideIcon } from 'lucide-react-native';
import { useState, type JSX, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, radii } from '../../config/theme';
import { createStylesHook, useColors } from '../../hooks/useColors';
import { toApiError } from '../../services/apiError';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { IconCircle } from './IconCircle';
import { Column } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';

export interface ConfirmDialogProps {
  isVisible: boolean;
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  requiresConnection?: boolean;
  /** The dialog closes when it resolves, and shows the message of an API error that it throws. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export const ConfirmDialog = (props: ConfirmDialogProps): JSX.Element => {
  const { icon, title, message, cancelLabel = 'Cancel', isDestructive, requiresConnection } = props;
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const closeDialog = (): void => {
    setErrorMessage(null);
    props.onClose();
  };

  const confirmAction = async (): Promise<void> => {
    try {
      await props.onConfirm();
      closeDialog();
    } catch (error) {
      setErrorMessage(toApiError(error).message);
    }
  };

  return (
    <Modal
      isVisible={props.isVisible}
      aria-label={title}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={150}
      animationOutTiming={150}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      onBackButtonPress={closeDialog}
      onBackdropPress={closeDialog}
      style={[styles.modal, { marginTop: insets.top, marginBottom: insets.bottom }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top}
        style={styles.frame}
      >
        <View style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Column gap={8} align="center">
              <IconCircle icon={icon} tone={isDestructive ? 'danger' : 'primary'} size={56} />
              <Text role="heading" variant="title3" align="center">
                {title}
              </Text>
              <Text color="textSecondary" align="center">
                {message}
              </Text>
            </Column>
            {props.children}
          </ScrollView>
          <Column gap={8} style={styles.actions}>
            {requiresConnection && <OfflineBanner message="Reconnect to continue." />}
            <ErrorNotice message={errorMessage} />
            <Button
              label={props.confirmLabel}
              variant={isDestructive ? 'danger' : 'filled'}
              requiresConnection={requiresConnection}
              onPress={confirmAction}
            />
            <Button label={cancelLabel} variant="soft" isSmall onPress={closeDialog} />
          </Column>
        </View>
      </KeyboardAvoidingView>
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
    backgroundColor: colors.surface,
  },
  content: { gap: 16, padding: 20, paddingBottom: 8 },
  actions: { padding: 20, paddingTop: 12 },
}));
