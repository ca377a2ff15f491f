import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Share2 from 'lucide-react-native/icons/share-2';
import { useId, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { GUTTER } from '../../../config/theme';
import { createStylesHook, useColors } from '../../../hooks/useColors';
import { useShareText } from '../../../hooks/useShareText';
import type { Listing } from '../../../types/api';
import { Column, IconButton, Row, Text } from '../../common';
import { WatchButton } from '../WatchButton';

export const TOP_BAR_HEIGHT = 52;

interface ListingTopBarProps {
  listing: Listing;
  /** False once the gallery has scrolled out from under the bar. */
  isOverPhoto: boolean;
}

/** Floats over the gallery, and becomes an opaque header with the title below it. */
export const ListingTopBar = ({ listing, isOverPhoto }: ListingTopBarProps): JSX.Element => {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const shareText = useShareText();

  return (
    <View style={[styles.bar, !isOverPhoto && styles.opaqueBar, { paddingTop: insets.top }]}>
      {isOverPhoto && <StatusBarScrim />}
      <Row style={styles.controls}>
        <IconButton
          icon={ChevronLeft}
          label="Back"
          tone={isOverPhoto ? 'surface' : 'neutral'}
          onPress={() => navigation.goBack()}
        />
        <Column isFlexible style={styles.inert}>
          {!isOverPhoto && (
            <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {listing.title}
            </Text>
          )}
        </Column>
        {listing.liveAt !== null && (
          <IconButton
            icon={Share2}
            label="Share"
            tone="surface"
            onPress={() =>
              shareText(`${listing.title} on Spotlot: spotlot://listings/${listing.id}`)
            }
          />
        )}
        {listing.canBuy && <WatchButton listingId={listing.id} />}
      </Row>
    </View>
  );
};

/** Keeps the light status bar legible over any photo. */
const StatusBarScrim = (): JSX.Element => {
  const styles = useStyles();
  const colors = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.inert]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.heroGradientEnd} stopOpacity={0.7} />
            <Stop offset="0.6" stopColor={colors.heroGradientEnd} stopOpacity={0.2} />
            <Stop offset="1" stopColor={colors.heroGradientEnd} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  opaqueBar: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    pointerEvents: 'auto',
  },
  controls: {
    minHeight: TOP_BAR_HEIGHT,
    paddingHorizontal: GUTTER,
    paddingBottom: 4,
    pointerEvents: 'box-none',
  },
  inert: { pointerEvents: 'none' },
}));
