import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { refetchActiveQueries } from '../services/api';
import type { DeviceServices } from '../types/device';
import { connectivityChanged } from './connectionSlice';
import type { AppStore } from './createStore';

const UNREACHABLE_RETRY_INTERVAL_MS = 10_000;

/**
 * Refetches on reconnecting, on returning to the foreground, and periodically while the server is
 * unreachable. Returns the function that stops monitoring.
 */
export function monitorConnection(store: AppStore, deviceServices: DeviceServices): () => void {
  return setupListeners(
    store.dispatch,
    (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
      const appStateSubscription = AppState.addEventListener('change', appState => {
        dispatch(appState === 'active' ? onFocus() : onFocusLost());
      });
      const unsubscribeFromConnectivity = deviceServices.subscribeToConnectivity(isConnected => {
        dispatch(connectivityChanged(isConnected));
        dispatch(isConnected ? onOnline() : onOffline());
      });
      const retryTimer = setInterval(() => {
        const { isConnected, isServerReachable } = store.getState().connection;
        if (isConnected && !isServerReachable) {
          dispatch(refetchActiveQueries());
        }
      }, UNREACHABLE_RETRY_INTERVAL_MS);

      return () => {
        appStateSubscription.remove();
        unsubscribeFromConnectivity();
        clearInterval(retryTimer);
      };
    },
  );
}
