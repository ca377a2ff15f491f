import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import type { TabScreenProps } from '../navigation/types';
import type { Category, ListingSort } from '../types/api';

export interface BrowseFilters {
  searchText: string;
  category: Category | undefined;
  sort: ListingSort;
  setSearchText: (searchText: string) => void;
  setCategory: (category: Category | undefined) => void;
  setSort: (sort: ListingSort) => void;
  /** Keeps the sort. */
  clearFilters: () => void;
}

/** Browse's filters. Route parameters from another screen replace them. */
export function useBrowseFilters(searchFieldRef: RefObject<TextInput | null>): BrowseFilters {
  const navigation = useNavigation<TabScreenProps<'Browse'>['navigation']>();
  const { params } = useRoute<TabScreenProps<'Browse'>['route']>();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<Category>();
  const [sort, setSort] = useState(params?.sort ?? 'ending_soon');

  const clearFilters = useCallback(() => {
    setSearchText('');
    setCategory(undefined);
  }, []);

  useEffect(() => {
    if (!params?.sort && !params?.shouldStartSearch) {
      return;
    }
    clearFilters();
    setSort(currentSort => params.sort ?? currentSort);
    if (params.shouldStartSearch) {
      // The field can take focus only after the tab's native view is attached, in the next frame.
      requestAnimationFrame(() => searchFieldRef.current?.focus());
    }
    navigation.setParams({ sort: undefined, shouldStartSearch: undefined });
  }, [clearFilters, navigation, params, searchFieldRef]);

  return { searchText, category, sort, setSearchText, setCategory, setSort, clearFilters };
}
