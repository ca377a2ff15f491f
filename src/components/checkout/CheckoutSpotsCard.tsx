import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import type { CheckoutData } from '../../hooks/useCheckout';
import { useTimeLeft } from '../../hooks/useTimeLeft';
import { formatOdds } from '../../utils/spots';
import { formatCount, formatHandle, formatInteger } from '../../utils/text';
import { Card, Column, Divider, Row, Text, TextButton } from '../common';
import { ListingRow } from '../listings/ListingRow';
import { SpotTile } from '../spots/SpotTile';

const COLLAPSED_SPOT_COUNT = 14;
const MAX_INLINE_SPOT_COUNT = 3;
const TILE_SIZE = 41;

export const CheckoutSpotsCard = ({ listing, grid, spotNumbers }: CheckoutData): JSX.Element => {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleNumbers = isExpanded ? spotNumbers : spotNumbers.slice(0, COLLAPSED_SPOT_COUNT);
  const isInline = spotNumbers.length <= MAX_INLINE_SPOT_COUNT;
  const oddsAlignment = isInline ? 'right' : 'left';
  // After a lost response, the grid may already list these spots as owned.
  const ownedCount = grid.ownedNumbers.filter(number => !spotNumbers.includes(number)).length;

  return (
    <Card>
      <ListingRow listing={listing}>
        <SellerAndTimeLeft listing={listing} />
      </ListingRow>
      <Divider />
      <Column style={isInline ? styles.inlineOdds : styles.stackedOdds}>
        <Row
          accessible
          role="img"
          aria-label={`Your picks: ${visibleNumbers.join(', ')}`}
          gap={6}
          isWrapping
        >
          {visibleNumbers.map(spotNumber => (
            <SpotTile key={spotNumber} spotNumber={spotNumber} state="picked" size={TILE_SIZE} />
          ))}
        </Row>
        <Column accessible gap={0} isFlexible={isInline}>
          <Text variant="headline" align={oddsAlignment}>
            {formatOdds(spotNumbers.length + ownedCount, listing.spotCount)}
          </Text>
          <Text variant="caption" color="textSecondary" align={oddsAlignment}>
            {ownedCount > 0
              ? `with the ${formatCount(ownedCount, 'spot')} you own`
              : 'if the listing fills'}
          </Text>
        </Column>
      </Column>
      {spotNumbers.length > COLLAPSED_SPOT_COUNT && (
        <TextButton
          label={isExpanded ? 'Show fewer' : `Show all ${formatInteger(spotNumbers.length)}`}
          trailingIcon={isExpanded ? ChevronUp : ChevronDown}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
};

const SellerAndTimeLeft = ({ listing }: Pick<CheckoutData, 'listing'>): JSX.Element => {
  const timeLeft = useTimeLeft(listing.endsAt).text;
  return (
    <Row gap={2} justify="space-between" isWrapping>
      <Text variant="caption" color="textSecondary">
        Sold by {formatHandle(listing.seller.handle)}
      </Text>
      {timeLeft !== null && (
        <Text variant="caption" color="textSecondary">
          Ends in {timeLeft}
        </Text>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  inlineOdds: { flexDirection: 'row', alignItems: 'center' },
  stackedOdds: { flexDirection: 'column-reverse' },
});
