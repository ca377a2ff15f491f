import KeyRound from 'lucide-react-native/icons/key-round';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { PasswordResetLayout } from '../../components/auth/PasswordResetLayout';
import { FormEmailField } from '../../components/common';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { StackScreenProps } from '../../navigation/types';
import { useRequestPasswordResetMutation } from '../../services/sessionApi';

export const ForgotPasswordScreen = ({
  navigation,
  route,
}: StackScreenProps<'ForgotPassword'>): JSX.Element => {
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const form = useForm({ defaultValues: { email: route.params.email } });

  const submitForm = useFormSubmit(form, async ({ email }) => {
    await requestPasswordReset({ email }).unwrap();
    navigation.navigate('ResetCode', { email: email.trim() });
  });

  return (
    <PasswordResetLayout
      stepNumber={1}
      icon={KeyRound}
      heading="Forgot your password?"
      message="Enter the email you signed up with, and we'll send you a 6-digit code."
      control={form.control}
      submitLabel="Send code"
      onSubmit={submitForm}
    >
      <FormEmailField
        control={form.control}
        name="email"
        label="Account email"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
    </PasswordResetLayout>
  );
};
