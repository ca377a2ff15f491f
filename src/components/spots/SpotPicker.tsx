import type { JSX } from 'react';
import { View } from 'react-native';
import { GUTTER } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useListingPhase } from '../../hooks/useListingPhase';
import { useSpotSelection } from '../../hooks/useSpotSelection';
import type { Listing, SpotGrid } from '../../types/api';
import { OfflineBanner } from '../common';
import { SpotGridList } from './SpotGridList';
import { SpotLegend } from './SpotLegend';
import { SpotPickerFooter } from './SpotPickerFooter';
import { SpotsUnavailable } from './SpotsUnavailable';

interface SpotPickerProps {
  listing: Listing;
  grid: SpotGrid;
  onRefresh: () => unknown;
}

export const SpotPicker = ({ listing, grid, onRefresh }: SpotPickerProps): JSX.Element => {
  const styles = useStyles();
  const isKeyboardVisible = useIsKeyboardVisible();
  const phase = useListingPhase(grid.listingState, listing.endsAt);
  const selection = useSpotSelection(listing, grid);

  if (phase !== 'live') {
    return <SpotsUnavailable listingId={listing.id} phase={phase} />;
  }
  return (
    <View style={styles.container}>
      <OfflineBanner message="Reconnect to pick spots." style={styles.banner} />
      {!isKeyboardVisible && <SpotLegend />}
      <SpotGridList
        spotStates={selection.spotStates}
        onChange={selection.changeSpot}
        onRefresh={onRefresh}
      />
      <SpotPickerFooter listing={listing} selection={selection} />
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  container: { flex: 1, backgroundColor: colors.surface },
  banner: { paddingHorizontal: GUTTER, paddingTop: 12 },
}));
