import { useIsFocused } from '@react-navigation/native';
import type { SubscriptionOptions } from '@reduxjs/toolkit/query';

const DEFAULT_INTERVAL_MS = 2_000;

/** Query options that poll only while the screen is focused and the app is in the foreground. */
export function usePollingOptions(
  isEnabled = true,
  intervalMs = DEFAULT_INTERVAL_MS,
): Pick<SubscriptionOptions, 'pollingInterval' | 'skipPollingIfUnfocused'> {
  const isFocused = useIsFocused();
  return { pollingInterval: isEnabled && isFocused ? intervalMs : 0, skipPollingIfUnfocused: true };
}
