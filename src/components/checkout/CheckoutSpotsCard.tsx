import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type JSX } from 'react';
import type { CheckoutData } from '../../hooks/useCheckout';
import { formatOdds } from '../../utils/spots';
import { formatCount, formatHandle, formatInteger } from '../../utils/text';
import { Card, Divider, Row, Text, TextButton } from '../common';
import { ListingRow } from '../listings/ListingRow';
import { SpotTile } from '../spots/SpotTile';

const COLLAPSED_SPOT_COUNT = 12;
const TILE_SIZE = 46;

export const CheckoutSpotsCard = ({ listing, grid, spotNumbers }: CheckoutData): JSX.Element => {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleNumbers = isExpanded ? spotNumbers : spotNumbers.slice(0, COLLAPSED_SPOT_COUNT);
  // After a lost response, the grid may already list these spots as owned.
  const ownedCount = grid.ownedNumbers.filter(number => !spotNumbers.includes(number)).length;

  return (
    <Card>
      <ListingRow listing={listing} subtitle={`Sold by ${formatHandle(listing.seller.handle)}`} />
      <Divider />
      <Row gap={2} align="baseline" justify="space-between" isWrapping>
        <Text variant="headline">
          {formatOdds(spotNumbers.length + ownedCount, listing.spotCount)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {ownedCount > 0
            ? `with the ${formatCount(ownedCount, 'spot')} you own`
            : 'Every spot has an equal chance'}
        </Text>
      </Row>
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
