import AtSign from 'lucide-react-native/icons/at-sign';
import UserRound from 'lucide-react-native/icons/user-round';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { FormIntroduction } from '../../components/account/FormIntroduction';
import { Card, FormLayout, FormTextField, Screen } from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { useUpdateCurrentUserMutation } from '../../services/sessionApi';

export const EditHandleScreen = (): JSX.Element => {
  const user = useCurrentUser();
  const [updateCurrentUser] = useUpdateCurrentUserMutation();
  const form = useForm({ defaultValues: { handle: user.handle } });

  const saveHandle = ({ handle }: { handle: string }): Promise<unknown> =>
    updateCurrentUser({ handle: handle.trim().replace(/^@/, '') }).unwrap();

  return (
    <Screen
      header={<StackHeader title="Edit handle" />}
      offlineMessage="Reconnect to change your handle."
    >
      <FormLayout
        form={form}
        submitLabel="Save handle"
        successMessage="Handle saved"
        onSubmit={saveHandle}
      >
        <FormIntroduction
          icon={UserRound}
          heading="Your public name"
          message="Members see it on your listings, ratings and wins. A nickname is fine."
        />
        <Card>
          <FormTextField
            control={form.control}
            name="handle"
            label="Handle"
            hint="3 to 20 letters, digits or underscores."
            icon={AtSign}
            autoFocus
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
        </Card>
      </FormLayout>
    </Screen>
  );
};
