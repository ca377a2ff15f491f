import type { JSX } from 'react';
import { View } from 'react-native';
import { radii } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import type { Option } from '../../types/option';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RadioGroupProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Places short options side by side. */
  isInline?: boolean;
}

export const RadioGroup = <Value extends string | number>({
  options,
  value,
  onChange,
  isInline,
  ...fieldProps
}: RadioGroupProps<Value>): JSX.Element => {
  const styles = useStyles();
  return (
    <Field {...fieldProps}>
      <Column
        role="radiogroup"
        aria-label={fieldProps.label}
        gap={8}
        style={isInline && styles.inline}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              accessibilityHint={option.description}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
              <Column gap={2} style={styles.labels}>
                <Text variant="bodyStrong" color={isSelected ? 'primary' : 'text'}>
                  {option.label}
                </Text>
                {option.description !== undefined && (
                  <Text variant="caption" color="textSecondary">
                    {option.description}
                  </Text>
                )}
              </Column>
              {option.icon && (
                <View style={styles.icon}>
                  <Icon icon={option.icon} color={isSelected ? 'primary' : 'textSecondary'} />
                </View>
              )}
            </Touchable>
          );
        })}
      </Column>
    </Field>
  );
};

const useStyles = createStylesHook(colors => ({
  inline: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 10,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selectedOption: {
    padding: 9,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primarySoft,
  },
  // No flexGrow: Yoga would widen each inline option to a whole line.
  labels: { flexShrink: 1 },
  icon: { marginLeft: 'auto' },
  indicator: {
    width: 20,
    height: 20,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { borderWidth: 6, borderColor: colors.primary },
}));
