import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Share2 from 'lucide-react-native/icons/share-2';
import type { JSX } from 'react';
import { GUTTER } from '../../../config/theme';
import { createStylesHook } from '../../../hooks/useColors';
import { useShareText } from '../../../hooks/useShareText';
import type { Listing } from '../../../types/api';
import { Column, IconButton, Row, Text } from '../../common';
import { WatchButton } from '../WatchButton';

export const TOP_BAR_HEIGHT = 64;

interface ListingTopBarProps {
  listing: Listing;
  /** False once the gallery has scrolled out from under the bar. */
  isOverPhoto: boolean;
}

/** Floats over the gallery, and becomes an opaque header with the title below it. */
export const ListingTopBar = ({ listing, isOverPhoto }: ListingTopBarProps): JSX.Element => {
  const styles = useStyles();
  const navigation = useNavigation();
  const shareText = useShareText();

  return (
    <Row style={[styles.bar, !isOverPhoto && styles.opaqueBar]}>
      <IconButton
        icon={ChevronLeft}
        label="Back"
        tone="surface"
        onPress={() => navigation.goBack()}
      />
      <Column isFlexible style={styles.title}>
        {!isOverPhoto && (
          <Text variant="headline" color="onHero" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {listing.title}
          </Text>
        )}
      </Column>
      {listing.liveAt !== null && (
        <IconButton
          icon={Share2}
          label="Share"
          tone="surface"
          onPress={() => shareText(`${listing.title} on Spotlot: spotlot://listings/${listing.id}`)}
        />
      )}
      {listing.canBuy && <WatchButton listingId={listing.id} />}
    </Row>
  );
};

const useStyles = createStylesHook(colors => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    minHeight: TOP_BAR_HEIGHT,
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  opaqueBar: { backgroundColor: colors.heroGradientEnd, pointerEvents: 'auto' },
  title: { pointerEvents: 'none' },
}));
