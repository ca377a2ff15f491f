import type { JSX } from 'react';
import { CATEGORIES, CATEGORY_DETAILS } from '../../constants/labels';
import type { Category } from '../../types/api';
import { Chip, ChipScroller } from '../common';

interface CategoryChipsProps {
  /** Undefined selects "All". */
  value: Category | undefined;
  onChange: (category: Category | undefined) => void;
}

export const CategoryChips = ({ value, onChange }: CategoryChipsProps): JSX.Element => (
  <ChipScroller>
    <Chip label="All" isSelected={value === undefined} onPress={() => onChange(undefined)} />
    {CATEGORIES.map(category => (
      <Chip
        key={category}
        {...CATEGORY_DETAILS[category]}
        isSelected={category === value}
        onPress={() => onChange(category)}
      />
    ))}
  </ChipScroller>
);
