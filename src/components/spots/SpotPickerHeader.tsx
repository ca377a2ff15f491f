import { memo, type JSX } from 'react';
import { useWindowDimensions } from 'react-native';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import type { Listing } from '../../types/api';
import { formatCents } from '../../utils/money';
import { formatInteger } from '../../utils/text';
import { Row, Text } from '../common';
import { ListingRow } from '../listings/ListingRow';
import { SoldProgressBar } from '../listings/SoldProgress';
import { StackHeader } from '../navigation/Header';

/** On a shorter screen the summary would leave too little room for the grid. */
const MIN_SUMMARY_SCREEN_HEIGHT = 660;

interface SpotPickerHeaderProps {
  listing?: Listing;
  /** From the polled grid, which is more recent than the listing. */
  soldCount?: number;
}

export const SpotPickerHeader = memo(
  ({ listing, soldCount }: SpotPickerHeaderProps): JSX.Element => {
    const { height, fontScale } = useWindowDimensions();
    const hasRoom = !useIsKeyboardVisible() && height / fontScale >= MIN_SUMMARY_SCREEN_HEIGHT;
    return (
      <StackHeader title="Pick spots">
        {listing && hasRoom && (
          <SaleSummary listing={{ ...listing, soldCount: soldCount ?? listing.soldCount }} />
        )}
      </StackHeader>
    );
  },
);

const SaleSummary = ({ listing }: { listing: Listing }): JSX.Element => (
  <ListingRow listing={listing}>
    <SoldProgressBar listing={listing} />
    <Row gap={2} justify="space-between" isWrapping>
      <Text variant="caption" color="textSecondary">
        <Text variant="captionStrong" color="primary">
          {formatCents(listing.spotPriceCents)}
        </Text>{' '}
        a spot
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatInteger(listing.soldCount)} sold ·{' '}
        {formatInteger(listing.spotCount - listing.soldCount)} left
      </Text>
    </Row>
  </ListingRow>
);
