import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, type JSX } from 'react';
import { View } from 'react-native';
import type { ListingSort } from '../../types/api';
import type { Option } from '../../types/option';
import { OptionSheet, TextButton, type BottomSheetHandle } from '../common';

const SORT_OPTIONS: Record<ListingSort, Option<ListingSort>> = {
  ending_soon: { value: 'ending_soon', label: 'Ending soon', description: 'Least time left first' },
  newest: { value: 'newest', label: 'Newest', description: 'Just listed first' },
  fullest: { value: 'fullest', label: 'Fullest', description: 'Closest to picking a winner first' },
  price: { value: 'price', label: 'Price', description: 'Lowest spot price first' },
};

interface SortButtonProps {
  value: ListingSort;
  onChange: (sort: ListingSort) => void;
}

export const SortButton = ({ value, onChange }: SortButtonProps): JSX.Element => {
  const sheetRef = useRef<BottomSheetHandle>(null);
  const { label } = SORT_OPTIONS[value];

  return (
    <View>
      <TextButton
        label={label}
        accessibilityLabel={`Sort by: ${label}`}
        icon={ArrowUpDown}
        trailingIcon={ChevronDown}
        onPress={() => sheetRef.current?.open()}
      />
      <OptionSheet
        ref={sheetRef}
        title="Sort by"
        options={Object.values(SORT_OPTIONS)}
        value={value}
        onChange={onChange}
      />
    </View>
  );
};
