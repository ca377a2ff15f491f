import ImageOff from 'lucide-react-native/icons/image-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useCallback, useState, type JSX } from 'react';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { Button, Column, Icon, Text } from '../common';

interface FullPhotoProps {
  uri: string;
  label: string;
}

/** An uncropped photo for a dark backdrop, with its loading and error states. */
export const FullPhoto = ({ uri, label }: FullPhotoProps): JSX.Element => {
  const colors = useColors();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const handleLoad = useCallback(() => setStatus('loaded'), []);
  const handleError = useCallback(() => setStatus('failed'), []);

  if (status === 'failed') {
    return (
      <Column isFlexible gap={16} align="center" justify="center">
        <Icon icon={ImageOff} size={40} color="onHeroSecondary" />
        <Text variant="headline" color="onHero">
          This photo didn't load
        </Text>
        <Button
          label="Try again"
          icon={RefreshCw}
          variant="onHero"
          isSmall
          onPress={() => setStatus('loading')}
        />
      </Column>
    );
  }
  return (
    <Column isFlexible justify="center">
      {status === 'loading' && (
        <ActivityIndicator accessibilityLabel="Loading photo" size="large" color={colors.onHero} />
      )}
      <Image
        accessible
        aria-label={label}
        role="img"
        accessibilityIgnoresInvertColors
        source={{ uri }}
        resizeMode="contain"
        onLoad={handleLoad}
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
    </Column>
  );
};
