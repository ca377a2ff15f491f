import { useMemo, useRef } from 'react';
import { useStore } from 'react-redux';
import { spotsApi } from '../services/spotsApi';
import type { RootState } from '../store/createStore';
import type { ActiveHolds, Hold } from '../types/api';
import { useAppDispatch } from './useAppStore';

export type HoldRequest = () => { unwrap: () => Promise<ActiveHolds> };

interface HoldQueue {
  /** Sends the request after all earlier ones, and stores its holds in the cached grid. */
  enqueueRequest: (sendRequest: HoldRequest) => Promise<void>;
  /** Resolves with the member's holds once every queued request has been answered. */
  waitForHolds: () => Promise<Hold[]>;
}

/** Sends hold and release requests one at a time, so the server applies them in the order of the taps. */
export function useHoldQueue(listingId: string): HoldQueue {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const lastRequestRef = useRef(Promise.resolve());

  return useMemo(() => {
    const storeHolds = ({ activeHolds }: ActiveHolds): void => {
      // A poll in flight may have read the grid before this change, and would undo it on arrival.
      dispatch(spotsApi.util.getRunningQueryThunk('getSpotGrid', listingId))?.abort();
      dispatch(
        spotsApi.util.updateQueryData('getSpotGrid', listingId, grid => {
          grid.activeHolds = activeHolds;
        }),
      );
    };

    return {
      enqueueRequest(sendRequest) {
        const request = lastRequestRef.current.then(() => sendRequest().unwrap()).then(storeHolds);
        // The caller handles a failure; the queue continues with the next request.
        lastRequestRef.current = request.catch(() => undefined);
        return request;
      },
      async waitForHolds() {
        await lastRequestRef.current;
        const { data: grid } = spotsApi.endpoints.getSpotGrid.select(listingId)(store.getState());
        return grid?.activeHolds ?? [];
      },
    };
  }, [dispatch, store, listingId]);
}
