import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { radii, tones, type Tone } from '../../config/theme';
import { useColors } from '../../hooks/useColors';
import type { Entry } from '../../types/api';
import { formatInteger } from '../../utils/text';
import { Column, Row, Text } from '../common';

const MAX_SHOWN_COUNT = 7;

const SpotNumber = ({ label, tone }: { label: string; tone: Tone }): JSX.Element => {
  const colors = useColors();
  const { fill, content } = tones[tone];
  return (
    <Column justify="center" style={[styles.spot, { backgroundColor: colors[fill] }]}>
      <Text variant="captionStrong" color={content} align="center">
        {label}
      </Text>
    </Column>
  );
};

/** The member's spot numbers, gold while they can still win. A winning spot comes first. */
export const EntrySpots = ({ entry }: { entry: Entry }): JSX.Element => {
  const { spotNumbers, status, listing } = entry;
  const shownNumbers = [
    ...spotNumbers.filter(number => number === listing.winnerSpot),
    ...spotNumbers.filter(number => number !== listing.winnerSpot),
  ].slice(0, MAX_SHOWN_COUNT);
  const hiddenCount = spotNumbers.length - shownNumbers.length;

  return (
    <Row gap={6} isWrapping isFlexible>
      {shownNumbers.map(number => (
        <SpotNumber
          key={number}
          label={String(number)}
          tone={status === 'active' || number === listing.winnerSpot ? 'gold' : 'neutral'}
        />
      ))}
      {hiddenCount > 0 && <SpotNumber label={`+${formatInteger(hiddenCount)}`} tone="neutral" />}
    </Row>
  );
};

const styles = StyleSheet.create({
  spot: { minWidth: 32, minHeight: 32, paddingHorizontal: 7, borderRadius: radii.full },
});
