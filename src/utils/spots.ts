import type { Hold, SpotGrid } from '../types/api';
import { formatCount, formatInteger } from './text';

const MAX_LISTED_SPOT_COUNT = 3;

export type SpotState = 'free' | 'picked' | 'owned' | 'held' | 'sold';

/** A tap that the server has not answered yet. */
export interface PendingChange {
  spotNumber: number;
  state: 'free' | 'picked';
}

interface SpotSources {
  grid: SpotGrid;
  activeHolds: Hold[];
  pendingChanges: PendingChange[];
}

/** Returns the state of spot `n` at index `n - 1`. */
export function computeSpotStates(
  spotCount: number,
  { grid, activeHolds, pendingChanges }: SpotSources,
): SpotState[] {
  const states = new Array<SpotState>(spotCount).fill('free');
  const setState = (spotNumber: number, state: SpotState): void => {
    states[spotNumber - 1] = state;
  };
  // Each source overrides the ones before it.
  grid.heldNumbers.forEach(spotNumber => setState(spotNumber, 'held'));
  activeHolds.forEach(hold => setState(hold.number, 'picked'));
  pendingChanges.forEach(change => setState(change.spotNumber, change.state));
  grid.soldNumbers.forEach(spotNumber => setState(spotNumber, 'sold'));
  grid.ownedNumbers.forEach(spotNumber => setState(spotNumber, 'owned'));
  return states;
}

/** "spot 7", "spots 17, 24 and 33" or "40 spots". */
export function formatSpotList(spotNumbers: number[]): string {
  if (spotNumbers.length > MAX_LISTED_SPOT_COUNT) {
    return formatCount(spotNumbers.length, 'spot');
  }
  const lastNumber = spotNumbers[spotNumbers.length - 1];
  return spotNumbers.length === 1
    ? `spot ${lastNumber}`
    : `spots ${spotNumbers.slice(0, -1).join(', ')} and ${lastNumber}`;
}

/** "5 in 100 odds". */
export function formatOdds(entryCount: number, spotCount: number): string {
  return `${formatInteger(entryCount)} in ${formatInteger(spotCount)} odds`;
}

export function listSpotNumbers(spotStates: SpotState[], state: SpotState): number[] {
  return spotStates.flatMap((spotState, index) => (spotState === state ? index + 1 : []));
}
