import SpellCheck from 'lucide-react-native/icons/spell-check';
import type { JSX } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { BrowseFilters } from '../../hooks/useBrowseFilters';
import { useColors } from '../../hooks/useColors';
import type { BrowsePage, MatchCount } from '../../types/api';
import { formatCount, formatInteger } from '../../utils/text';
import { Column, Notice, Row, Text } from '../common';
import { RecentSearches } from './RecentSearches';
import { SortButton } from './SortButton';

interface BrowseListHeaderProps {
  filters: BrowseFilters;
  firstPage: BrowsePage | undefined;
  /** The list still shows the results of the previous filters. */
  isStale: boolean;
}

export const BrowseListHeader = ({
  filters,
  firstPage,
  isStale,
}: BrowseListHeaderProps): JSX.Element => {
  const colors = useColors();
  return (
    <Column gap={8} style={styles.header}>
      {filters.searchText === '' && <RecentSearches onSelect={filters.setSearchText} />}
      <Row justify="space-between" isWrapping>
        <Row>
          <Text aria-live="polite" color="textSecondary">
            {firstPage?.matchCount && formatMatchCount(firstPage.matchCount)}
          </Text>
          {isStale && (
            <ActivityIndicator accessibilityLabel="Updating results" color={colors.primary} />
          )}
        </Row>
        <SortButton value={filters.sort} onChange={filters.setSort} />
      </Row>
      {firstPage?.isApproximate && (
        <Column style={styles.notice}>
          <Notice icon={SpellCheck} message="No exact matches. Showing similar spellings." />
        </Column>
      )}
    </Column>
  );
};

function formatMatchCount({ value, isCapped }: MatchCount): string {
  return isCapped ? `${formatInteger(value)}+ live listings` : formatCount(value, 'live listing');
}

const styles = StyleSheet.create({
  header: { marginTop: -8, marginBottom: -4 },
  notice: { marginBottom: 4 },
});
