import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Smaller differences are network latency, and applying them would make countdowns jump. */
const MIN_OFFSET_CHANGE_MS = 1_500;

interface ConnectionState {
  isConnected: boolean;
  isServerReachable: boolean;
  /** Server time minus the phone's time. */
  serverTimeOffsetMs: number;
}

const initialState: ConnectionState = {
  isConnected: true,
  isServerReachable: true,
  serverTimeOffsetMs: 0,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isConnected = payload;
    },
    readFailed(state) {
      state.isServerReachable = false;
    },
    serverResponded(state, { payload }: PayloadAction<{ serverTimeOffsetMs: number }>) {
      state.isServerReachable = true;
      if (Math.abs(payload.serverTimeOffsetMs - state.serverTimeOffsetMs) >= MIN_OFFSET_CHANGE_MS) {
        state.serverTimeOffsetMs = payload.serverTimeOffsetMs;
      }
    },
  },
  selectors: {
    selectIsOffline: state => !state.isConnected || !state.isServerReachable,
    selectServerTimeOffsetMs: state => state.serverTimeOffsetMs,
  },
});

export const { connectivityChanged, readFailed, serverResponded } = connectionSlice.actions;
export const { selectIsOffline, selectServerTimeOffsetMs } = connectionSlice.selectors;
