import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { FormPage } from '../../components/account/FormPage';
import { NewPasswordField } from '../../components/auth/NewPasswordField';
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
    showSnackbar('Your password has been changed.');
    // The code is used up, so this form cannot be submitted again after a failed sign-in.
    await signIn({ email, password }).catch(() => navigation.popTo('SignIn'));
  });

  return (
    <FormPage
      title="Reset password"
      icon={LockKeyhole}
      heading="Choose a new password"
      message="We'll sign you in here, and sign you out on every other device."
      offlineMessage="Reconnect to save your password."
      control={form.control}
      submitButton={{ label: 'Save and sign in', onPress: submitForm }}
    >
      <NewPasswordField
        control={form.control}
        name="password"
        label="New password"
        autoFocus
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
    </FormPage>
  );
};
