import { useScrollToTop } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useEffect, useRef, type JSX } from 'react';
import type { FlatList, TextInput } from 'react-native';
import { EmptyState, IconButton, Screen } from '../../components/common';
import { BrowseListHeader } from '../../components/discovery/BrowseListHeader';
import { CategoryChips } from '../../components/discovery/CategoryChips';
import { ListingGrid } from '../../components/discovery/ListingGrid';
import { NoListingsState } from '../../components/discovery/NoListingsState';
import { SearchField } from '../../components/discovery/SearchField';
import { TabHeader } from '../../components/navigation/Header';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useBrowseFilters, type BrowseFilters } from '../../hooks/useBrowseFilters';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { TabScreenProps } from '../../navigation/types';
import { useBrowseListingsInfiniteQuery } from '../../services/discoveryApi';
import { searchCompleted } from '../../store/recentSearchesSlice';
import type { ListingSummary } from '../../types/api';

const SEARCH_DELAY_MS = 250;

export const BrowseScreen = ({ navigation }: TabScreenProps<'Browse'>): JSX.Element => {
  const dispatch = useAppDispatch();
  const searchFieldRef = useRef<TextInput>(null);
  const filters = useBrowseFilters(searchFieldRef);
  const trimmedText = filters.searchText.trim();

  const completeSearch = useCallback(() => {
    searchFieldRef.current?.blur();
    if (trimmedText !== '') {
      dispatch(searchCompleted(trimmedText));
    }
  }, [dispatch, trimmedText]);
  // Results appear while typing, so most searches end by opening one, without the Search key.
  useEffect(() => navigation.addListener('blur', completeSearch), [completeSearch, navigation]);

  const header = (
    <TabHeader
      title="Browse"
      trailing={
        <IconButton
          icon={Heart}
          label="Watchlist"
          onPress={() => navigation.navigate('Watchlist')}
        />
      }
    >
      <SearchField
        ref={searchFieldRef}
        value={filters.searchText}
        onChangeText={filters.setSearchText}
        onSubmitEditing={completeSearch}
      />
      <CategoryChips value={filters.category} onChange={filters.setCategory} />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <BrowseResults filters={filters} />
    </Screen>
  );
};

const BrowseResults = ({ filters }: { filters: BrowseFilters }): JSX.Element => {
  const { category, sort } = filters;
  const searchText = useDebouncedValue(filters.searchText.trim(), SEARCH_DELAY_MS);
  const query = useBrowseListingsInfiniteQuery({ category, sort, q: searchText || undefined });
  // The previous results stay until the next arrive, so that typing never flashes the skeleton.
  const visibleData = query.isError ? query.currentData : query.data;
  const isStale = visibleData !== query.currentData;

  const listRef = useRef<FlatList<ListingSummary>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [category, searchText, sort]);

  const noMatchesState = (
    <EmptyState
      icon={SearchX}
      title="Nothing matches"
      message="Try fewer words or another category."
      action={{ label: 'Clear filters', onPress: filters.clearFilters }}
    />
  );
  return (
    <ListingGrid
      ref={listRef}
      query={{ ...query, currentData: visibleData }}
      header={
        <BrowseListHeader filters={filters} firstPage={visibleData?.pages[0]} isStale={isStale} />
      }
      emptyState={category || searchText || isStale ? noMatchesState : <NoListingsState />}
    />
  );
};
