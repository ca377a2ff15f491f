import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { useWatch } from 'react-hook-form';
import { formatCents, parseCents } from '../../utils/money';
import { ActionBar, Button, FormError } from '../common';
import type { AmountForm } from './AmountCard';

interface AmountActionBarProps {
  form: AmountForm;
  verb: string;
  icon: LucideIcon;
  onSubmit: () => Promise<void>;
}

/** The button repeats the parsed amount, so the member sees how their text was read. */
export const AmountActionBar = ({
  form,
  verb,
  icon,
  onSubmit,
}: AmountActionBarProps): JSX.Element => {
  const amountCents = parseCents(useWatch({ control: form.control, name: 'amount' }));
  const label = `${verb} ${amountCents === null ? 'funds' : formatCents(amountCents)}`;
  return (
    <ActionBar>
      <FormError control={form.control} />
      <Button label={label} icon={icon} requiresConnection onPress={onSubmit} />
    </ActionBar>
  );
};
