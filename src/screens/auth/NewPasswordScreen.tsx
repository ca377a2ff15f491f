import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { NewPasswordField } from '../../components/auth/NewPasswordField';
import { PasswordResetLayout } from '../../components/auth/PasswordResetLayout';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSignIn } from '../../hooks/useSignIn';
import type { StackScreenProps } from '../../navigation/types';
import { useConfirmPasswordResetMutation } from '../../services/sessionApi';

export const NewPasswordScreen = ({
  navigation,
  route,
}: StackScreenProps<'NewPassword'>): JSX.Element => {
  const { email, code } = route.params;
  const showSnackbar = useSnackbar();
  const signIn = useSignIn();
  const [confirmPasswordReset] = useConfirmPasswordResetMutation();
  const form = useForm({ defaultValues: { password: '' } });

  const submitForm = useFormSubmit(form, async ({ password }) => {
    await confirmPasswordReset({ email, code, password }).unwrap();
    showSnackbar('Password changed');
    // The code is used up, so this form cannot be submitted again after a failed sign-in.
    await signIn({ email, password }).catch(() => navigation.popTo('SignIn'));
  });

  return (
    <PasswordResetLayout
      stepNumber={3}
      icon={LockKeyhole}
      heading="Choose a new password"
      message="We'll sign you in here, and sign you out on every other device."
      control={form.control}
      submitLabel="Save and sign in"
      onSubmit={submitForm}
    >
      <NewPasswordField
        control={form.control}
        name="password"
        label="New password"
        autoFocus
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
    </PasswordResetLayout>
  );
};
