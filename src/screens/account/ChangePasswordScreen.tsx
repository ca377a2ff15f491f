import KeyRound from 'lucide-react-native/icons/key-round';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { FormIntroduction } from '../../components/account/FormIntroduction';
import { NewPasswordField } from '../../components/auth/NewPasswordField';
import { Card, FormLayout, FormPasswordField, Notice, Screen } from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { useChangePasswordMutation } from '../../services/sessionApi';

export const ChangePasswordScreen = (): JSX.Element => {
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({ defaultValues: { password: '', newPassword: '' } });

  return (
    <Screen
      header={<StackHeader title="Change password" />}
      offlineMessage="Reconnect to change your password."
    >
      <FormLayout
        form={form}
        submitLabel="Save password"
        successMessage="Password changed"
        onSubmit={values => changePassword(values).unwrap()}
      >
        <FormIntroduction
          icon={KeyRound}
          heading="Choose a new password"
          message="You'll stay signed in here, and be signed out on every other device."
        />
        <Card gap={16}>
          <FormPasswordField
            control={form.control}
            name="password"
            label="Current password"
            autoFocus
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
          <NewPasswordField
            control={form.control}
            name="newPassword"
            label="New password"
            returnKeyType="done"
          />
        </Card>
        <Notice
          title="Forgot the current one?"
          message={'Sign out, then tap "Forgot password?" to get a code by email.'}
        />
      </FormLayout>
    </Screen>
  );
};
