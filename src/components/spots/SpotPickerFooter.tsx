import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { useExpiredSpotNumbers } from '../../hooks/useExpiredSpotNumbers';
import type { SpotSelection } from '../../hooks/useSpotSelection';
import type { Listing } from '../../types/api';
import { formatCents } from '../../utils/money';
import { formatOdds, formatSpotList, listSpotNumbers } from '../../utils/spots';
import { formatCount, formatInteger } from '../../utils/text';
import { ActionBar, Button, Column, Row, Text, TextButton } from '../common';
import { HoldStrip } from './HoldStrip';
import { LuckyDip } from './LuckyDip';

interface SpotPickerFooterProps {
  listing: Listing;
  selection: SpotSelection;
}

export const SpotPickerFooter = ({ listing, selection }: SpotPickerFooterProps): JSX.Element => {
  const navigation = useNavigation();
  const { spotStates } = selection;

  const openCheckout = async (): Promise<void> => {
    const spotNumbers = (await selection.waitForHolds()).map(hold => hold.number);
    if (spotNumbers.length > 0 && navigation.isFocused()) {
      navigation.navigate('Checkout', { listingId: listing.id, spotNumbers });
    }
  };

  return (
    <>
      <LuckyDip
        freeCount={listSpotNumbers(spotStates, 'free').length}
        onAdd={selection.pickRandomSpots}
      />
      <SelectionStrip selection={selection} />
      <ActionBar style={styles.actionBar}>
        <Row>
          <RunningTotal listing={listing} selection={selection} />
          <Button
            label="Continue"
            trailingIcon={ArrowRight}
            isDisabled={!spotStates.includes('picked')}
            requiresConnection
            onPress={openCheckout}
            style={styles.continueButton}
          />
        </Row>
      </ActionBar>
    </>
  );
};

const SelectionStrip = ({ selection }: { selection: SpotSelection }): JSX.Element => {
  const { spotStates, activeHolds, clearPicks } = selection;
  const pickedNumbers = listSpotNumbers(spotStates, 'picked');
  const expiredNumbers = useExpiredSpotNumbers(activeHolds);

  if (pickedNumbers.length === 0 && expiredNumbers.length === 0) {
    const hint = spotStates.includes('free')
      ? 'Tap a free spot to hold it for 5 minutes'
      : 'Others are holding the last spots';
    return <HoldStrip tone="primary" message={hint} />;
  }
  return (
    <>
      {expiredNumbers.length > 0 && (
        <HoldStrip
          tone="danger"
          message={`Your hold on ${formatSpotList(expiredNumbers)} expired`}
        />
      )}
      {pickedNumbers.length > 0 && (
        <HoldStrip
          message={`Holding ${formatSpotList(pickedNumbers)}`}
          heldUntil={activeHolds[0]?.heldUntil}
          action={
            <TextButton
              label="Clear"
              accessibilityLabel="Clear your picks"
              onPress={() => void clearPicks()}
            />
          }
        />
      )}
    </>
  );
};

const RunningTotal = ({ listing, selection }: SpotPickerFooterProps): JSX.Element => {
  const pickedCount = listSpotNumbers(selection.spotStates, 'picked').length;
  const ownedCount = listSpotNumbers(selection.spotStates, 'owned').length;
  const entryCount = pickedCount + ownedCount;
  // Before the first pick, the figures are those of a single spot.
  return (
    <Column accessible gap={2} isFlexible>
      <Row gap={4} align="baseline" isWrapping>
        <Text variant="title2">
          {formatCents(listing.spotPriceCents * Math.max(1, pickedCount))}
        </Text>
        <Text variant="caption" color="textSecondary">
          {pickedCount === 0 ? 'a spot' : `for ${formatCount(pickedCount, 'spot')}`}
        </Text>
      </Row>
      <Text variant="caption" color="textSecondary">
        <Text variant="captionStrong" color="primary">
          {formatOdds(Math.max(1, entryCount), listing.spotCount)}
        </Text>
        {entryCount === 0 && ' each'}
        {ownedCount > 0 && ` with ${formatInteger(ownedCount)} owned`}
      </Text>
    </Column>
  );
};

const styles = StyleSheet.create({
  // The hold strip already separates the bar from the grid.
  actionBar: { borderTopWidth: 0, boxShadow: [] },
  continueButton: { minWidth: '41%', paddingHorizontal: 12 },
});
