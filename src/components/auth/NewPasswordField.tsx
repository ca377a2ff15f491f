import type { JSX } from 'react';
import type { FieldValues, UseControllerProps } from 'react-hook-form';
import { FormPasswordField, type TextFieldProps } from '../common';

type NewPasswordFieldProps<Values extends FieldValues> = TextFieldProps &
  Pick<UseControllerProps<Values>, 'control' | 'name'>;

export const NewPasswordField = <Values extends FieldValues>(
  props: NewPasswordFieldProps<Values>,
): JSX.Element => (
  <FormPasswordField
    autoComplete="new-password"
    placeholder="8+ characters"
    rules={{ required: 'Choose a password.' }}
    {...props}
  />
);
