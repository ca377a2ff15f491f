import { useState, type JSX } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, radii } from '../../../config/theme';
import { useCurrentUser } from '../../../contexts/CurrentUserContext';
import { createStylesHook } from '../../../hooks/useColors';
import { useListingPhase } from '../../../hooks/useListingPhase';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import type { Listing } from '../../../types/api';
import { BreakNotice } from '../../account/BreakNotice';
import { SuspensionNotice } from '../../account/SuspensionNotice';
import { Column, OfflineBanner, Text } from '../../common';
import { PhotoGallery } from '../PhotoGallery';
import { ListingActionBar } from './ListingActionBar';
import { ListingFacts } from './ListingFacts';
import { ListingHeading } from './ListingHeading';
import { ListingPriceCard } from './ListingPriceCard';
import { ListingStatusNotice } from './ListingStatusNotice';
import { ListingTopBar, TOP_BAR_HEIGHT } from './ListingTopBar';
import { RefundNotice } from './RefundNotice';
import type { ListingSectionProps } from './types';
import { WinnerCard } from './WinnerCard';

const GALLERY_ASPECT_RATIO = 1.2;
const MAX_GALLERY_HEIGHT = 420;
const BODY_OVERLAP = radii.sheet;

interface ListingDetailProps {
  listing: Listing;
  onRefresh: () => unknown;
}

export const ListingDetail = ({ listing, onRefresh }: ListingDetailProps): JSX.Element => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const refreshControl = useRefreshControl(onRefresh);
  const phase = useListingPhase(listing.state, listing.endsAt);
  const [isOverPhoto, setIsOverPhoto] = useState(true);
  const galleryHeight = Math.min(Math.round(width / GALLERY_ASPECT_RATIO), MAX_GALLERY_HEIGHT);
  const photoScrollRange = galleryHeight - BODY_OVERLAP - TOP_BAR_HEIGHT;

  return (
    <>
      <View style={[styles.backdrop, { height: insets.top }]} />
      <Column gap={0} isFlexible>
        <ListingTopBar listing={listing} isOverPhoto={isOverPhoto} />
        <ScrollView
          refreshControl={refreshControl}
          scrollEventThrottle={16}
          onScroll={event => setIsOverPhoto(event.nativeEvent.contentOffset.y < photoScrollRange)}
        >
          <View style={styles.backdrop}>
            <View style={styles.galleryFrame}>
              <PhotoGallery
                photoUrls={listing.photoUrls}
                title={listing.title}
                height={galleryHeight}
                bottomInset={BODY_OVERLAP}
              />
            </View>
          </View>
          <ListingBody listing={listing} phase={phase} />
        </ScrollView>
      </Column>
      <ListingActionBar listing={listing} phase={phase} />
    </>
  );
};

const ListingBody = ({ listing, phase }: ListingSectionProps): JSX.Element => {
  const styles = useStyles();
  const { selfExcludedUntil, suspensionReason } = useCurrentUser();
  return (
    <Column style={styles.body}>
      <OfflineBanner message="Reconnect to buy or see the latest." />
      <ListingHeading listing={listing} phase={phase} />
      <ListingStatusNotice listing={listing} phase={phase} />
      {listing.canBuy && <SuspensionNotice reason={suspensionReason} />}
      {listing.canBuy && <BreakNotice endsAt={selfExcludedUntil} />}
      {phase === 'drawn' && <WinnerCard listing={listing} />}
      {listing.isRefunded && <RefundNotice listing={listing} />}
      <ListingPriceCard listing={listing} phase={phase} />
      <ListingFacts listing={listing} />
      {listing.description !== '' && (
        <Column gap={4}>
          <Text role="heading" variant="headline">
            Description
          </Text>
          <Text selectable color="textSecondary">
            {listing.description}
          </Text>
        </Column>
      )}
    </Column>
  );
};

const useStyles = createStylesHook(colors => ({
  // Opaque, so that the status bar is legible above any photo and a notch hides none of it.
  backdrop: { backgroundColor: colors.heroGradientEnd },
  galleryFrame: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  body: {
    marginTop: -BODY_OVERLAP,
    padding: GUTTER,
    paddingBottom: 24,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
