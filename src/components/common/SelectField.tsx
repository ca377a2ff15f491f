import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, type JSX } from 'react';
import { radii } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import type { BottomSheetHandle } from './BottomSheet';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SelectFieldProps<Value> = FieldProps &
  Pick<OptionSheetProps<Value>, 'options' | 'value' | 'onChange'>;

/** A field that opens its options in a bottom sheet. */
export const SelectField = <Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): JSX.Element => {
  const styles = useStyles();
  const sheetRef = useRef<BottomSheetHandle>(null);
  const selectedLabel = options.find(option => option.value === value)?.label;

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${selectedLabel ?? 'Choose'}`}
        onPress={() => sheetRef.current?.open()}
        style={[styles.field, fieldProps.error !== undefined && styles.invalid]}
      >
        <Text variant="input" color={selectedLabel ? 'text' : 'textSecondary'}>
          {selectedLabel ?? 'Choose'}
        </Text>
        <Icon icon={ChevronDown} size={18} color="textSecondary" />
      </Touchable>
      <OptionSheet
        ref={sheetRef}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
};

const useStyles = createStylesHook(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
