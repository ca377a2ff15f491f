import MailCheck from 'lucide-react-native/icons/mail-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { CodeField } from '../../components/auth/CodeField';
import { PasswordResetLayout } from '../../components/auth/PasswordResetLayout';
import { Button, Divider, Text } from '../../components/common';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { StackScreenProps } from '../../navigation/types';
import { toApiError } from '../../services/apiError';
import {
  useRequestPasswordResetMutation,
  useVerifyPasswordResetCodeMutation,
} from '../../services/sessionApi';

export const ResetCodeScreen = ({
  navigation,
  route,
}: StackScreenProps<'ResetCode'>): JSX.Element => {
  const { email } = route.params;
  const showSnackbar = useSnackbar();
  const [verifyCode] = useVerifyPasswordResetCodeMutation();
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const form = useForm({ defaultValues: { code: '' } });

  const submitForm = useFormSubmit(form, async ({ code }) => {
    await verifyCode({ email, code }).unwrap();
    navigation.navigate('NewPassword', { email, code });
  });

  const resendCode = async (): Promise<void> => {
    const { error } = await requestPasswordReset({ email });
    if (error) {
      form.setError('root', { message: toApiError(error).message });
      return;
    }
    form.reset();
    showSnackbar('New code requested. Use the one in the latest email.');
  };

  return (
    <PasswordResetLayout
      stepNumber={2}
      icon={MailCheck}
      heading="Check your email"
      message={`If ${email} has an account, a code is on its way.`}
      control={form.control}
      submitLabel="Continue"
      onSubmit={submitForm}
    >
      <CodeField control={form.control} onComplete={() => void submitForm()} />
      <Divider />
      <Text variant="caption" color="textSecondary">
        A code works for 15 minutes and 5 tries. Nothing yet? Check your spam folder.
      </Text>
      <Button
        label="Send a new code"
        icon={RefreshCw}
        variant="soft"
        isSmall
        onPress={resendCode}
      />
    </PasswordResetLayout>
  );
};
