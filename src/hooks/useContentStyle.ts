import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../config/theme';

const SELL_BUTTON_OVERLAP = 24;

/** Pads scrolling content so that its end clears the home indicator and the raised Sell button. */
export function useContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap: 12,
    paddingTop: GUTTER,
    paddingHorizontal: GUTTER,
    paddingBottom: GUTTER + Math.max(insets.bottom, SELL_BUTTON_OVERLAP),
  };
}
