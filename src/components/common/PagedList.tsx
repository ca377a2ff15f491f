import { useMemo, type JSX, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, FlatList, type FlatListProps } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { Page } from '../../types/api';
import { QueryView, type QueryState } from './QueryView';
import { ListSkeleton } from './Skeleton';
import { TextButton } from './TextButton';

export interface PagedQueryState<Item> extends QueryState<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  ref?: Ref<FlatList<Item>>;
  query: PagedQueryState<Item>;
  emptyState: JSX.Element;
  skeleton?: ReactNode;
}

/** An endless list over an infinite query, with pull to refresh and every state. */
export const PagedList = <Item extends { id: string }>({
  query,
  emptyState,
  skeleton,
  contentContainerStyle,
  ...props
}: PagedListProps<Item>): JSX.Element => {
  const colors = useColors();
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(query.refetch);
  const items = useMemo(() => mergePages(query.currentData?.pages), [query.currentData]);

  const loadNextPage = (): void => {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  };
  const footer = query.isFetching ? (
    <ActivityIndicator accessibilityLabel="Loading more" color={colors.primary} />
  ) : (
    <TextButton label="Load more" onPress={loadNextPage} />
  );

  return (
    <QueryView query={query} skeleton={skeleton ?? <ListSkeleton />}>
      {() => (
        <FlatList
          data={items}
          keyExtractor={item => item.id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={refreshControl}
          onEndReached={query.isError ? undefined : loadNextPage}
          ListEmptyComponent={emptyState}
          ListFooterComponent={query.hasNextPage ? footer : null}
          contentContainerStyle={[contentStyle, contentContainerStyle]}
          {...props}
        />
      )}
    </QueryView>
  );
};

/** A row can move to the next page between two requests; it is kept at its first position. */
export function mergePages<Item extends { id: string }>(pages: Page<Item>[] = []): Item[] {
  const items = pages.flatMap(page => page.items);
  return [...new Map(items.map(item => [item.id, item])).values()];
}
