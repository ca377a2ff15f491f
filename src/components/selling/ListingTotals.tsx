import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../config/theme';
import type { ListingState, ListingTotals } from '../../types/api';
import { formatInteger } from '../../utils/text';
import { Card, Chip, ChipScroller, StatisticRow } from '../common';

const FILTER_LABELS: Record<ListingState, string> = {
  live: 'Live',
  pending: 'In review',
  rejected: 'Rejected',
  draft: 'Drafts',
  filled: 'Selection pending',
  drawn: 'Drawn',
  sold_bin: 'Bought outright',
  ended_unfilled: "Didn't fill",
  cancelled: 'Cancelled',
};

const STATES = Object.keys(FILTER_LABELS) as ListingState[];

interface ListingStateFilterProps extends ListingTotals {
  /** Undefined selects every state. */
  value: ListingState | undefined;
  onChange: (state: ListingState | undefined) => void;
}

/** One chip, with its total, for each state in which the seller has a listing. */
export const ListingStateFilter = ({
  totals,
  value,
  onChange,
}: ListingStateFilterProps): JSX.Element | null => {
  const shownStates = STATES.filter(state => state === value || countListings(totals, [state]) > 0);
  if (shownStates.length === 0) {
    return null;
  }
  return (
    <View style={styles.filter}>
      <ChipScroller>
        <Chip
          label={`All · ${formatTotal(totals, STATES)}`}
          isSelected={value === undefined}
          onPress={() => onChange(undefined)}
        />
        {shownStates.map(state => (
          <Chip
            key={state}
            label={`${FILTER_LABELS[state]} · ${formatTotal(totals, [state])}`}
            isSelected={state === value}
            onPress={() => onChange(state)}
          />
        ))}
      </ChipScroller>
    </View>
  );
};

export const ListingTotalsCard = ({ totals }: ListingTotals): JSX.Element => (
  <Card>
    <StatisticRow
      align="center"
      statistics={[
        { label: 'On sale', value: formatTotal(totals, ['live']) },
        { label: 'In review', value: formatTotal(totals, ['pending']) },
        { label: 'Sold', value: formatTotal(totals, ['filled', 'drawn', 'sold_bin']) },
      ]}
    />
  </Card>
);

function countListings(totals: ListingTotals['totals'], states: ListingState[]): number {
  return totals
    .filter(total => states.includes(total.state))
    .reduce((sum, total) => sum + total.listingCount, 0);
}

function formatTotal(totals: ListingTotals['totals'], states: ListingState[]): string {
  return formatInteger(countListings(totals, states));
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 8 },
});
