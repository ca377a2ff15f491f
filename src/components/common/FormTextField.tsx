import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type JSX } from 'react';
import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { validateAmount } from '../../utils/money';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';

type FormTextFieldProps<Values extends FieldValues> = TextFieldProps &
  Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'>;

/** A `TextField` bound to a string value of a react-hook-form form. */
export const FormTextField = <Values extends FieldValues>({
  control,
  name,
  rules,
  ...props
}: FormTextFieldProps<Values>): JSX.Element => {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? props.error}
    />
  );
};

export const FormEmailField = <Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): JSX.Element => (
  <FormTextField
    icon={Mail}
    placeholder="you@example.com"
    keyboardType="email-address"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    rules={{ required: 'Enter an email address.' }}
    {...props}
  />
);

export const FormPasswordField = <Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): JSX.Element => {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      icon={Lock}
      secureTextEntry={!isRevealed}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      rules={{ required: 'Enter your password.' }}
      trailing={
        <Touchable
          aria-label={isRevealed ? 'Hide password' : 'Show password'}
          drawnSize={20}
          onPress={() => setIsRevealed(!isRevealed)}
        >
          <Icon icon={isRevealed ? EyeOff : Eye} color="textSecondary" />
        </Touchable>
      }
      {...props}
    />
  );
};

/** Holds the amount as typed. Read it with `parseCents`. */
export const FormAmountField = <Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): JSX.Element => (
  <FormTextField
    leading={
      <Text aria-hidden variant="input" color="textSecondary">
        $
      </Text>
    }
    keyboardType="decimal-pad"
    // The iOS number pads have no return key, and get a Done bar only with this.
    returnKeyType="done"
    placeholder="0.00"
    rules={{ validate: validateAmount }}
    {...props}
  />
);
