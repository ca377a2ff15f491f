import Calendar from 'lucide-react-native/icons/calendar';
import type { JSX } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import type { SignUpInput } from '../../types/api';
import { insertDateSeparator, normalizeBirthDate, parseBirthDate } from '../../utils/birthDate';
import { Text, TextField } from '../common';

const DATE_FORMAT = 'MM / DD / YYYY';

/** Holds the date as typed. Read it with `parseBirthDate`. */
export const BirthDateField = ({ control }: { control: Control<SignUpInput> }): JSX.Element => {
  const { field, fieldState } = useController({
    control,
    name: 'dob',
    rules: {
      required: 'Enter your date of birth.',
      validate: text => parseBirthDate(text) !== null || 'Enter a real date, like 04 / 18 / 1994.',
    },
  });
  // Enlarged text needs the whole width of the field.
  const hasFormatReminder = useWindowDimensions().fontScale <= 1 && field.value !== '';

  const handleBlur = (): void => {
    field.onChange(normalizeBirthDate(field.value));
    field.onBlur();
  };

  return (
    <TextField
      ref={field.ref}
      label="Date of birth"
      icon={Calendar}
      placeholder={DATE_FORMAT}
      keyboardType="number-pad"
      autoComplete="birthdate-full"
      textContentType="birthdate"
      returnKeyType="done"
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={text => field.onChange(insertDateSeparator(field.value, text))}
      onBlur={handleBlur}
      trailing={
        hasFormatReminder && (
          <Text aria-hidden variant="caption" color="textSecondary" maxFontSizeMultiplier={1}>
            {DATE_FORMAT}
          </Text>
        )
      }
    />
  );
};
