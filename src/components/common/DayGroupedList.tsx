import { useMemo, type JSX, type ReactNode } from 'react';
import { View } from 'react-native';
import { GUTTER, radii } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDate, formatDay } from '../../utils/time';
import { Divider } from './Divider';
import { ErrorState } from './ErrorState';
import { mergePages, PagedList, type PagedQueryState } from './PagedList';
import { ScrollContent } from './ScrollContent';
import { ListSkeleton } from './Skeleton';
import { Text } from './Text';

interface DayGroupedListProps<Item> {
  query: PagedQueryState<Item>;
  renderRow: (item: Item) => ReactNode;
  emptyState: JSX.Element;
  /** Stays visible while the rows are loading or have failed to load. */
  ListHeaderComponent?: JSX.Element;
  /** Defaults to refetching `query`. */
  onRefresh?: () => unknown;
}

/** Draws one card per day. Each row is its own list item, so a long day is virtualised too. */
export const DayGroupedList = <Item extends { id: string; createdAt: string }>({
  query,
  renderRow,
  emptyState,
  ListHeaderComponent,
  onRefresh = query.refetch,
}: DayGroupedListProps<Item>): JSX.Element => {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const dates = useMemo(
    () => mergePages(query.currentData?.pages).map(item => formatDate(item.createdAt)),
    [query.currentData],
  );

  if (ListHeaderComponent && query.currentData === undefined) {
    return (
      <ScrollContent>
        {ListHeaderComponent}
        {query.isError ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <View style={styles.skeleton}>
            <ListSkeleton />
          </View>
        )}
      </ScrollContent>
    );
  }
  return (
    <PagedList
      query={query}
      emptyState={emptyState}
      refreshControl={refreshControl}
      ListHeaderComponent={ListHeaderComponent}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => {
        const isFirstOfDay = dates[index] !== dates[index - 1];
        const isLastOfDay = dates[index] !== dates[index + 1];
        return (
          <>
            {isFirstOfDay && <DayHeading isoTime={item.createdAt} />}
            <View
              style={[styles.row, isFirstOfDay && styles.firstRow, isLastOfDay && styles.lastRow]}
            >
              {!isFirstOfDay && <Divider />}
              {renderRow(item)}
            </View>
          </>
        );
      }}
    />
  );
};

const DayHeading = ({ isoTime }: { isoTime: string }): JSX.Element => {
  const styles = useStyles();
  const day = useServerTime(nowMs => formatDay(isoTime, nowMs));
  return (
    <Text role="heading" variant="overline" color="textSecondary" style={styles.heading}>
      {day}
    </Text>
  );
};

const useStyles = createStylesHook(colors => ({
  content: { gap: 0 },
  skeleton: { marginHorizontal: -GUTTER, marginTop: -GUTTER },
  heading: { marginVertical: 8 },
  row: {
    paddingHorizontal: 14,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    marginBottom: 8,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  footer: { paddingTop: 8 },
}));
