import ExternalLink from 'lucide-react-native/icons/external-link';
import type { JSX } from 'react';
import { Linking } from 'react-native';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { ActionBar, BrowserView, Button, Text } from '../common';

/** The provider's payment page. */
export const ApprovalPage = ({ url }: { url: string }): JSX.Element => {
  const showSnackbar = useSnackbar();
  const isKeyboardVisible = useIsKeyboardVisible();
  const openSystemBrowser = (): Promise<unknown> =>
    Linking.openURL(url).catch(() => showSnackbar("We couldn't open your browser.", 'error'));

  return (
    <>
      <BrowserView
        url={url}
        failureMessage="Try again, or open it in your browser. If you have paid, this screen updates by itself."
      />
      {!isKeyboardVisible && (
        <ActionBar>
          <Text variant="caption" color="textSecondary" align="center">
            Spotlot never sees your card number.
          </Text>
          <Button
            label="Open in browser"
            trailingIcon={ExternalLink}
            variant="soft"
            isSmall
            onPress={openSystemBrowser}
          />
        </ActionBar>
      )}
    </>
  );
};
