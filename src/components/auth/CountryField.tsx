import type { JSX } from 'react';
import { useController, type Control } from 'react-hook-form';
import { COUNTRY_LABELS } from '../../constants/labels';
import type { SignUpInput } from '../../types/api';
import { RadioGroup } from '../common';

const DEFAULT_HINT = 'For members 18 or older in Canada or the US.';

const COUNTRY_OPTIONS = [
  {
    value: 'CA',
    label: COUNTRY_LABELS.CA,
    hint: 'For members 18 or older. Your wallet will be in CAD.',
  },
  {
    value: 'US',
    label: COUNTRY_LABELS.US,
    hint: 'For members 18 or older. Your wallet will be in USD.',
  },
  { value: 'OTHER', label: 'Other' },
];

export const CountryField = ({ control }: { control: Control<SignUpInput> }): JSX.Element => {
  const { field, fieldState } = useController({
    control,
    name: 'country',
    rules: { required: 'Choose your country.' },
  });
  return (
    <RadioGroup
      isInline
      label="Country"
      options={COUNTRY_OPTIONS}
      value={field.value}
      hint={COUNTRY_OPTIONS.find(option => option.value === field.value)?.hint ?? DEFAULT_HINT}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
};
