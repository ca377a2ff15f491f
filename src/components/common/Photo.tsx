import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type JSX } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useEnvironment } from '../../contexts/EnvironmentContext';
import { createStylesHook } from '../../hooks/useColors';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Icon } from './Icon';

interface PhotoProps {
  /** Relative to the API's base URL. */
  url: string | null | undefined;
  /** Without it, screen readers skip the photo. */
  label?: string;
  style: StyleProp<ViewStyle>;
}

/** A cover-fit photo over a placeholder, which stays visible if the photo cannot be loaded. */
export const Photo = ({ url, label, style }: PhotoProps): JSX.Element => {
  const styles = useStyles();
  const { apiBaseUrl } = useEnvironment();
  const isOffline = useIsOffline();
  // Includes the connection state, so that a failed photo is requested again after reconnecting.
  const attemptKey = `${url} ${isOffline}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  const hasFailed = failedAttemptKey === attemptKey;

  return (
    <View
      accessible={label !== undefined}
      role="img"
      aria-label={label}
      aria-hidden={label === undefined}
      style={[styles.frame, style]}
    >
      <Icon icon={hasFailed ? ImageOff : ImageIcon} size={24} color="borderStrong" />
      {url && !hasFailed ? (
        <Image
          source={{ uri: apiBaseUrl + url }}
          accessibilityIgnoresInvertColors
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
