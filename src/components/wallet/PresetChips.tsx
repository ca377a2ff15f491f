import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import type { Option } from '../../types/option';
import { Chip, Column, Row } from '../common';

interface PresetChipsProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A choice of chips that fill the width of their parent. */
export const PresetChips = <Value extends number>({
  label,
  options,
  value,
  onChange,
}: PresetChipsProps<Value>): JSX.Element => (
  <Row role="radiogroup" aria-label={label} isWrapping>
    {options.map(option => (
      <Column key={option.value} style={styles.cell}>
        <Chip
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      </Column>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  // The padding keeps the chip's hit area inside its parent.
  cell: { flexGrow: 1, marginVertical: -6, paddingVertical: 6 },
});
