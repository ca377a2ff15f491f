import type { JSX } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { typography } from '../../config/theme';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import type { Option } from '../../types/option';
import { formatCentsForInput, parseCents, validateAmount } from '../../utils/money';
import { Card, Text, TextField } from '../common';
import { PresetChips } from './PresetChips';

interface AmountCardProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  hint: string;
  /** Their values are in cents. */
  presets: Option<number>[];
}

export const AmountCard = <Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  presets,
}: AmountCardProps<Values>): JSX.Element => {
  const { currency } = useCurrentUser();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: validateAmount },
  });

  return (
    <Card>
      <TextField
        ref={field.ref}
        label={label}
        hint={hint}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        placeholder="0.00"
        keyboardType="decimal-pad"
        returnKeyType="done"
        maxFontSizeMultiplier={1.3}
        style={styles.input}
        leading={
          <Text aria-hidden variant="title1" color="textSecondary">
            $
          </Text>
        }
        trailing={
          <Text variant="label" color="textSecondary">
            {currency}
          </Text>
        }
      />
      <PresetChips
        label="Suggested amounts"
        options={presets}
        value={parseCents(field.value)}
        onChange={amountCents => field.onChange(formatCentsForInput(amountCents))}
      />
    </Card>
  );
};

export function createDollarPreset(dollars: number): Option<number> {
  return { label: `$${dollars}`, value: dollars * 100 };
}

const styles = StyleSheet.create({
  input: {
    minHeight: 60,
    fontFamily: typography.title1.fontFamily,
    fontSize: typography.title1.fontSize,
  },
});
