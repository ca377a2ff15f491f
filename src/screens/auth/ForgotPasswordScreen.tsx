import KeyRound from 'lucide-react-native/icons/key-round';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { FormPage } from '../../components/account/FormPage';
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
    <FormPage
      title="Reset password"
      icon={KeyRound}
      heading="Forgot your password?"
      message="Enter the email you signed up with, and we'll send you a 6-digit code."
      offlineMessage="Reconnect to get a code."
      control={form.control}
      submitButton={{ label: 'Send code', onPress: submitForm }}
    >
      <FormEmailField
        control={form.control}
        name="email"
        label="Account email"
        placeholder="you@example.com"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
    </FormPage>
  );
};
