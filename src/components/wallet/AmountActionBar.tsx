import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { formatCents, parseCents } from '../../utils/money';
import { ActionBar, Button, FormError } from '../common';

interface AmountActionBarProps {
  control: Control<{ amount: string }>;
  verb: string;
  icon: LucideIcon;
  isDisabled: boolean;
  onSubmit: () => Promise<void>;
}

/** The button repeats the parsed amount, so the member sees how their text was read. */
export const AmountActionBar = ({
  control,
  verb,
  icon,
  isDisabled,
  onSubmit,
}: AmountActionBarProps): JSX.Element => {
  const amountCents = parseCents(useWatch({ control, name: 'amount' }));
  const label = `${verb} ${amountCents === null ? 'funds' : formatCents(amountCents)}`;
  return (
    <ActionBar>
      <FormError control={control} />
      <Button
        label={label}
        icon={icon}
        isDisabled={isDisabled}
        requiresConnection
        onPress={onSubmit}
      />
    </ActionBar>
  );
};
