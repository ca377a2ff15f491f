import type { JSX } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { typography } from '../../config/theme';
import type { Currency } from '../../types/api';
import { formatCentsForInput, parseCents } from '../../utils/money';
import { Card, Chip, Column, FormAmountField, Row, Text } from '../common';

export type AmountForm = UseFormReturn<{ amount: string }>;

interface AmountCardProps {
  form: AmountForm;
  currency: Currency;
  hint: string;
  presets: { label: string; amountCents: number }[];
}

export const AmountCard = ({ form, currency, hint, presets }: AmountCardProps): JSX.Element => {
  const typedCents = parseCents(useWatch({ control: form.control, name: 'amount' }));
  const selectAmount = (amountCents: number): void =>
    form.setValue('amount', formatCentsForInput(amountCents), { shouldValidate: true });

  return (
    <Card>
      <FormAmountField
        control={form.control}
        name="amount"
        label="Amount"
        hint={hint}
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
      <Row role="radiogroup" aria-label="Suggested amounts" isWrapping>
        {presets.map(({ label, amountCents }) => (
          <Column key={label} style={styles.preset}>
            <Chip
              label={label}
              isSelected={amountCents === typedCents}
              onPress={() => selectAmount(amountCents)}
            />
          </Column>
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  input: {
    minHeight: 60,
    fontFamily: typography.title1.fontFamily,
    fontSize: typography.title1.fontSize,
  },
  // The padding keeps the chip's hit area inside its parent.
  preset: { flexGrow: 1, marginVertical: -6, paddingVertical: 6 },
});
