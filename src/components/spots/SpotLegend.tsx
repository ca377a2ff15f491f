import { memo, type JSX } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GUTTER } from '../../config/theme';
import type { SpotState } from '../../utils/spots';
import { Row, Text } from '../common';
import { MAX_TILE_SCALE, SpotSwatch } from './SpotTile';

const MIN_FULL_SIZE_WIDTH = 360;

const LEGEND_ITEMS: { state: SpotState; label: string }[] = [
  { state: 'free', label: 'Free' },
  { state: 'picked', label: 'Your pick' },
  { state: 'owned', label: 'Owned' },
  { state: 'held', label: 'Held' },
  { state: 'sold', label: 'Sold' },
];

/** Hidden from screen readers, because each cell announces its own state. */
export const SpotLegend = memo((): JSX.Element => {
  const isNarrow = useWindowDimensions().width < MIN_FULL_SIZE_WIDTH;
  return (
    <Row aria-hidden gap={4} justify="space-between" isWrapping style={styles.legend}>
      {LEGEND_ITEMS.map(({ state, label }) => (
        <Row key={state} gap={isNarrow ? 2 : 6}>
          <SpotSwatch state={state} size={isNarrow ? 16 : 20} />
          <Text variant={isNarrow ? 'tab' : 'caption'} maxFontSizeMultiplier={MAX_TILE_SCALE}>
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  legend: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 8 },
});
