import Heart from 'lucide-react-native/icons/heart';
import type { JSX } from 'react';
import { radii } from '../../config/theme';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { createStylesHook } from '../../hooks/useColors';
import { toApiError } from '../../services/apiError';
import { useGetWatchStatusQuery, useSetWatchStatusMutation } from '../../services/watchlistApi';
import { Icon, Touchable } from '../common';

interface WatchToggleProps {
  listingId: string;
  isWatched: boolean;
  label: string;
}

export const WatchButton = ({ listingId }: { listingId: string }): JSX.Element => {
  const isWatched = useGetWatchStatusQuery(listingId).currentData?.isWatched ?? false;
  const label = isWatched ? 'Remove from watchlist' : 'Add to watchlist';
  return <WatchToggle listingId={listingId} isWatched={isWatched} label={label} />;
};

/** For a caller that already knows `isWatched`, which saves a request per listing. */
export const WatchToggle = ({ listingId, isWatched, label }: WatchToggleProps): JSX.Element => {
  const styles = useStyles();
  const showSnackbar = useSnackbar();
  const [setWatchStatus, { isLoading }] = useSetWatchStatusMutation();

  const toggleWatchStatus = async (): Promise<void> => {
    const { error } = await setWatchStatus({ listingId, isWatched: !isWatched });
    if (error) {
      showSnackbar(toApiError(error).message, 'error');
    } else {
      showSnackbar(isWatched ? 'Removed from your watchlist' : 'Added to your watchlist');
    }
  };

  return (
    <Touchable
      aria-label={label}
      disabled={isLoading}
      drawnSize={40}
      onPress={() => void toggleWatchStatus()}
      style={styles.circle}
    >
      <Icon icon={Heart} color={isWatched ? 'danger' : 'text'} isFilled={isWatched} />
    </Touchable>
  );
};

const useStyles = createStylesHook(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
}));
