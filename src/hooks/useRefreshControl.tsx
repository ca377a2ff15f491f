import { useState, type JSX } from 'react';
import { RefreshControl } from 'react-native';
import { useColors } from './useColors';

/** Shows the spinner for a pull to refresh only, not for background refetches. */
export function useRefreshControl(onRefresh?: () => unknown): JSX.Element | undefined {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }

  const refreshContent = async (): Promise<void> => {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshContent()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
