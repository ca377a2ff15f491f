import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../config/theme';
import type { ListingState, ListingTotals } from '../../types/api';
import { formatInteger } from '../../utils/text';
import { Chip, ChipScroller } from '../common';

const FILTER_LABELS: Record<ListingState, string> = {
  live: 'Live',
  pending: 'Pending',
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
}: ListingStateFilterProps): JSX.Element => {
  const totalCount = totals.reduce((sum, total) => sum + total.listingCount, 0);
  const countListings = (state: ListingState): number =>
    totals.find(total => total.state === state)?.listingCount ?? 0;
  const shownStates = STATES.filter(state => state === value || countListings(state) > 0);
  return (
    <View style={styles.filter}>
      <ChipScroller>
        <Chip
          label={`All · ${formatInteger(totalCount)}`}
          isSelected={value === undefined}
          onPress={() => onChange(undefined)}
        />
        {shownStates.map(state => (
          <Chip
            key={state}
            label={`${FILTER_LABELS[state]} · ${formatInteger(countListings(state))}`}
            isSelected={state === value}
            onPress={() => onChange(state)}
          />
        ))}
      </ChipScroller>
    </View>
  );
};

const styles = StyleSheet.create({
  filter: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 8 },
});
