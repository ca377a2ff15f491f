import { memo, type JSX } from 'react';
import { shallowEqual } from 'react-redux';
import type { PendingChange, SpotState } from '../../utils/spots';
import { Row, Touchable } from '../common';
import { SpotTile } from './SpotTile';

export const CELL_GAP = 6;

const STATE_LABELS: Record<SpotState, string> = {
  free: 'free',
  picked: 'your pick',
  owned: 'owned by you',
  held: 'held by someone else',
  sold: 'sold',
};

export interface CellOptions {
  size: number;
  isDisabled: boolean;
  onChange: (change: PendingChange) => unknown;
}

interface SpotCellProps extends CellOptions {
  spotNumber: number;
  state: SpotState;
}

interface SpotRowProps extends CellOptions {
  firstNumber: number;
  states: SpotState[];
}

const SpotCell = memo(
  ({ spotNumber, state, size, isDisabled, onChange }: SpotCellProps): JSX.Element => (
    <Touchable
      aria-label={`Spot ${spotNumber}, ${STATE_LABELS[state]}`}
      aria-selected={state === 'picked'}
      disabled={isDisabled || (state !== 'free' && state !== 'picked')}
      drawnSize={size}
      onPress={() => onChange({ spotNumber, state: state === 'free' ? 'picked' : 'free' })}
    >
      <SpotTile spotNumber={spotNumber} state={state} size={size} />
    </Touchable>
  ),
);

export const SpotRow = memo(
  ({ firstNumber, states, ...cellOptions }: SpotRowProps): JSX.Element => (
    <Row gap={CELL_GAP} style={{ height: cellOptions.size + CELL_GAP }}>
      {states.map((state, index) => (
        <SpotCell key={index} spotNumber={firstNumber + index} state={state} {...cellOptions} />
      ))}
    </Row>
  ),
  areRowPropsEqual,
);

/** Compares `states` by content, because every change to the grid creates new arrays. */
function areRowPropsEqual(
  { states: previousStates, ...previousProps }: SpotRowProps,
  { states: nextStates, ...nextProps }: SpotRowProps,
): boolean {
  return shallowEqual(previousStates, nextStates) && shallowEqual(previousProps, nextProps);
}
