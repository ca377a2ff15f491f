import { useCallback, useMemo, useState } from 'react';
import { useSnackbar } from '../contexts/SnackbarContext';
import { toApiError } from '../services/apiError';
import {
  spotsApi,
  useHoldSpotsMutation,
  useReleaseAllHoldsMutation,
  useReleaseHoldMutation,
} from '../services/spotsApi';
import type { Hold, Listing, SpotGrid } from '../types/api';
import { computeSpotStates, type PendingChange, type SpotState } from '../utils/spots';
import { useActiveHolds } from './useActiveHolds';
import { useHoldQueue, type HoldRequest } from './useHoldQueue';

export interface SpotSelection {
  spotStates: SpotState[];
  activeHolds: Hold[];
  changeSpot: (change: PendingChange) => Promise<void>;
  pickRandomSpots: (randomSpotCount: number) => Promise<void>;
  clearPicks: () => Promise<void>;
  waitForHolds: () => Promise<Hold[]>;
}

/** The server's grid with the member's unanswered taps applied on top. A refusal shows a snackbar. */
export function useSpotSelection(listing: Listing, initialGrid: SpotGrid): SpotSelection {
  const { id: listingId, spotCount } = listing;
  // Read from the store, whose notifications are batched: a grid passed down as a prop would lag a
  // frame behind `pendingChanges`, and a confirmed pick would flicker.
  const { data: grid = initialGrid } = spotsApi.endpoints.getSpotGrid.useQueryState(listingId);
  const showSnackbar = useSnackbar();
  const [holdSpots] = useHoldSpotsMutation();
  const [releaseHold] = useReleaseHoldMutation();
  const [releaseAllHolds] = useReleaseAllHoldsMutation();
  const { enqueueRequest, waitForHolds } = useHoldQueue(listingId);
  const activeHolds = useActiveHolds(grid.activeHolds);
  const [pendingChanges, setPendingChanges] = useState<PendingChange[]>([]);

  const spotStates = useMemo(
    () => computeSpotStates(spotCount, { grid, activeHolds, pendingChanges }),
    [spotCount, grid, activeHolds, pendingChanges],
  );

  const submitRequest = useCallback(
    (sendRequest: HoldRequest) =>
      enqueueRequest(sendRequest).catch((error: unknown) =>
        showSnackbar(toApiError(error).message, 'error'),
      ),
    [enqueueRequest, showSnackbar],
  );

  const changeSpot = useCallback(
    async (change: PendingChange) => {
      const { spotNumber, state } = change;
      setPendingChanges(changes => [...changes, change]);
      await submitRequest(() =>
        state === 'picked'
          ? holdSpots({ listingId, spotNumbers: [spotNumber] })
          : releaseHold({ listingId, spotNumber }),
      );
      setPendingChanges(changes => changes.filter(pendingChange => pendingChange !== change));
    },
    [listingId, submitRequest, holdSpots, releaseHold],
  );

  return {
    spotStates,
    activeHolds,
    changeSpot,
    pickRandomSpots: randomSpotCount =>
      submitRequest(() => holdSpots({ listingId, randomSpotCount })),
    clearPicks: () => submitRequest(() => releaseAllHolds(listingId)),
    waitForHolds,
  };
}
