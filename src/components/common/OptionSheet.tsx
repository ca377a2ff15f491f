import type { JSX } from 'react';
import type { Option } from '../../types/option';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { RadioGroup } from './RadioGroup';

export interface OptionSheetProps<Value> extends Pick<BottomSheetProps, 'ref' | 'title'> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A bottom sheet that closes once an option is chosen. */
export const OptionSheet = <Value extends string>({
  ref,
  title,
  options,
  value,
  onChange,
}: OptionSheetProps<Value>): JSX.Element => (
  <BottomSheet ref={ref} title={title}>
    <RadioGroup
      label={title}
      isLabelHidden
      options={options}
      value={value}
      onChange={selectedValue => {
        ref.current?.close();
        onChange(selectedValue);
      }}
    />
  </BottomSheet>
);
