import type { JSX } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, radii } from '../../../config/theme';
import { createStylesHook } from '../../../hooks/useColors';
import { useListingPhase } from '../../../hooks/useListingPhase';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import type { Listing } from '../../../types/api';
import { Column, OfflineBanner, Text } from '../../common';
import { PhotoGallery } from '../PhotoGallery';
import { ListingActionBar } from './ListingActionBar';
import { ListingFacts } from './ListingFacts';
import { ListingHeading } from './ListingHeading';
import { ListingPriceCard } from './ListingPriceCard';
import { ListingStatusNotice } from './ListingStatusNotice';
import { ListingTopBar, TOP_BAR_HEIGHT } from './ListingTopBar';
import { RefundNotice } from './RefundNotice';
import { WinnerCard } from './WinnerCard';

const GALLERY_HEIGHT_RATIO = 0.41;
const BODY_OVERLAP = radii.sheet;

interface ListingDetailProps {
  listing: Listing;
  /** Whether the gallery lies under the status bar and the top bar. */
  isOverPhoto: boolean;
  onOverPhotoChange: (isOverPhoto: boolean) => void;
  onRefresh: () => unknown;
}

export const ListingDetail = ({
  listing,
  isOverPhoto,
  onOverPhotoChange,
  onRefresh,
}: ListingDetailProps): JSX.Element => {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const phase = useListingPhase(listing.state, listing.endsAt);
  const galleryHeight = Math.round(useWindowDimensions().height * GALLERY_HEIGHT_RATIO);
  const photoScrollRange = galleryHeight - BODY_OVERLAP - useSafeAreaInsets().top - TOP_BAR_HEIGHT;

  return (
    <>
      <ListingTopBar listing={listing} isOverPhoto={isOverPhoto} />
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={event => onOverPhotoChange(event.nativeEvent.contentOffset.y < photoScrollRange)}
      >
        <PhotoGallery
          photoUrls={listing.photoUrls}
          title={listing.title}
          height={galleryHeight}
          bottomInset={BODY_OVERLAP}
        />
        <Column style={styles.body}>
          <OfflineBanner message="Reconnect to buy or see the latest." />
          <ListingHeading listing={listing} phase={phase} />
          <ListingStatusNotice listing={listing} phase={phase} />
          {phase === 'drawn' && <WinnerCard listing={listing} />}
          {listing.isRefunded && <RefundNotice listing={listing} />}
          <ListingPriceCard listing={listing} phase={phase} />
          <ListingFacts listing={listing} />
          <Column gap={4}>
            <Text role="heading" variant="headline">
              Description
            </Text>
            <Text selectable color="textSecondary">
              {listing.description || 'No description.'}
            </Text>
          </Column>
        </Column>
      </ScrollView>
      <ListingActionBar listing={listing} phase={phase} />
    </>
  );
};

const useStyles = createStylesHook(colors => ({
  body: {
    marginTop: -BODY_OVERLAP,
    padding: GUTTER,
    paddingBottom: 24,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
