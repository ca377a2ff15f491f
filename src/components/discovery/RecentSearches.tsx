import History from 'lucide-react-native/icons/history';
import type { JSX } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { recentSearchesCleared, selectRecentSearches } from '../../store/recentSearchesSlice';
import { Chip, ChipScroller, Column, Row, Text, TextButton } from '../common';

interface RecentSearchesProps {
  onSelect: (searchText: string) => void;
}

export const RecentSearches = ({ onSelect }: RecentSearchesProps): JSX.Element | null => {
  const dispatch = useAppDispatch();
  const searchTexts = useAppSelector(selectRecentSearches);
  if (searchTexts.length === 0) {
    return null;
  }
  return (
    <Column gap={6}>
      <Row justify="space-between">
        <Text role="heading" variant="overline" color="textSecondary">
          Recent searches
        </Text>
        <TextButton
          label="Clear"
          accessibilityLabel="Clear recent searches"
          onPress={() => dispatch(recentSearchesCleared())}
        />
      </Row>
      <ChipScroller>
        {searchTexts.map(searchText => (
          <Chip
            key={searchText}
            label={searchText}
            icon={History}
            onPress={() => onSelect(searchText)}
          />
        ))}
      </ChipScroller>
    </Column>
  );
};
