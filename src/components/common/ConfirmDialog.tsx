import type { LucideIcon } from 'lucide-react-native';
import { useRef, useState, type JSX, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { toApiError } from '../../services/apiError';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ErrorNotice } from './ErrorNotice';
import { FormScrollView } from './FormScrollView';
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
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isConfirmingRef = useRef(false);

  const closeDialog = (): void => {
    // The dialog is the only place that shows a failure of the request in flight.
    if (!isConfirmingRef.current) {
      setErrorMessage(null);
      props.onClose();
    }
  };

  const confirmAction = async (): Promise<void> => {
    // The button still receives taps while the dialog fades out.
    if (!props.isVisible) {
      return;
    }
    isConfirmingRef.current = true;
    try {
      await props.onConfirm();
      setErrorMessage(null);
      props.onClose();
    } catch (error) {
      setErrorMessage(toApiError(error).message);
    } finally {
      isConfirmingRef.current = false;
    }
  };

  return (
    <Dialog isVisible={props.isVisible} label={title} onClose={closeDialog}>
      <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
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
      </FormScrollView>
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
    </Dialog>
  );
};

const styles = StyleSheet.create({
  content: { gap: 16, padding: 20, paddingBottom: 8 },
  actions: { padding: 20, paddingTop: 12 },
});
