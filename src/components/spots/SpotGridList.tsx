import { memo, type JSX } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { GUTTER, MIN_TOUCH_SIZE } from '../../config/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { SpotState } from '../../utils/spots';
import { CELL_GAP, SpotRow, type CellOptions } from './SpotRow';
import { MAX_TILE_SCALE } from './SpotTile';

interface SpotGridListProps extends Pick<CellOptions, 'onChange'> {
  spotStates: SpotState[];
  onRefresh: () => unknown;
}

/** A virtualised grid with as many columns as fit with a full touch target each. */
export const SpotGridList = memo(
  ({ spotStates, onChange, onRefresh }: SpotGridListProps): JSX.Element => {
    const isOffline = useIsOffline();
    const refreshControl = useRefreshControl(onRefresh);
    const { width, fontScale } = useWindowDimensions();
    const minColumnWidth = MIN_TOUCH_SIZE * Math.min(Math.max(fontScale, 1), MAX_TILE_SCALE);
    const gridWidth = width - 2 * GUTTER + CELL_GAP;
    const columnCount = Math.floor(gridWidth / minColumnWidth);
    const rowHeight = gridWidth / columnCount;
    const rows = Array.from({ length: Math.ceil(spotStates.length / columnCount) }, (_, index) =>
      spotStates.slice(index * columnCount, (index + 1) * columnCount),
    );

    return (
      <FlatList
        data={rows}
        windowSize={5}
        getItemLayout={(_, index) => ({ length: rowHeight, offset: rowHeight * index, index })}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        style={styles.list}
        contentContainerStyle={styles.content}
        renderItem={({ item: states, index }) => (
          <SpotRow
            firstNumber={index * columnCount + 1}
            states={states}
            size={rowHeight - CELL_GAP}
            isDisabled={isOffline}
            onChange={onChange}
          />
        )}
      />
    );
  },
);

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: GUTTER, paddingBottom: 12 },
});
