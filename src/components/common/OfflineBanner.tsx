import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { JSX } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useIsOffline } from '../../hooks/useIsOffline';
import { refetchActiveQueries } from '../../services/api';
import { Notice } from './Notice';
import { TextButton } from './TextButton';

interface OfflineBannerProps {
  /** Says what this screen cannot do while offline. */
  message?: string;
  style?: StyleProp<ViewStyle>;
}

export const OfflineBanner = ({
  message = 'Reconnect to buy or see the latest.',
  style,
}: OfflineBannerProps): JSX.Element | null => {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  if (!isOffline) {
    return null;
  }
  return (
    // A flattened view would lose its live region.
    <View aria-live="polite" collapsable={false} style={style}>
      <Notice
        tone="accent"
        icon={WifiOff}
        title="Offline"
        message={message}
        trailing={
          <TextButton
            label="Retry"
            accessibilityLabel="Retry connection"
            icon={RefreshCw}
            color="accentText"
            onPress={() => dispatch(refetchActiveQueries())}
          />
        }
      />
    </View>
  );
};
