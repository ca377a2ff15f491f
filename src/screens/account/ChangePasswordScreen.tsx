import KeyRound from 'lucide-react-native/icons/key-round';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { FormPage } from '../../components/account/FormPage';
import { NewPasswordField } from '../../components/auth/NewPasswordField';
import { FormPasswordField, Notice } from '../../components/common';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { StackScreenProps } from '../../navigation/types';
import { useChangePasswordMutation } from '../../services/sessionApi';

export const ChangePasswordScreen = ({
  navigation,
}: StackScreenProps<'ChangePassword'>): JSX.Element => {
  const showSnackbar = useSnackbar();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({ defaultValues: { password: '', newPassword: '' } });

  const submitForm = useFormSubmit(form, async values => {
    await changePassword(values).unwrap();
    showSnackbar('Your password has been changed.');
    navigation.goBack();
  });

  return (
    <FormPage
      title="Change password"
      icon={KeyRound}
      heading="Choose a new password"
      message="You'll stay signed in here, and be signed out on every other device."
      offlineMessage="Reconnect to change your password."
      control={form.control}
      submitButton={{ label: 'Save password', requiresConnection: true, onPress: submitForm }}
      footer={
        <Notice
          title="Forgot the current one?"
          message={'Sign out, then tap "Forgot password?" to get a code by email.'}
        />
      }
    >
      <FormPasswordField
        control={form.control}
        name="password"
        label="Current password"
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
    </FormPage>
  );
};
