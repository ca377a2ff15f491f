import AtSign from 'lucide-react-native/icons/at-sign';
import UserRound from 'lucide-react-native/icons/user-round';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { FormPage } from '../../components/account/FormPage';
import { FormTextField } from '../../components/common';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { StackScreenProps } from '../../navigation/types';
import { useUpdateCurrentUserMutation } from '../../services/sessionApi';

export const EditHandleScreen = ({ navigation }: StackScreenProps<'EditHandle'>): JSX.Element => {
  const user = useCurrentUser();
  const showSnackbar = useSnackbar();
  const [updateCurrentUser] = useUpdateCurrentUserMutation();
  const form = useForm({ defaultValues: { handle: user.handle } });

  const submitForm = useFormSubmit(form, async ({ handle }) => {
    await updateCurrentUser({ handle: handle.trim().replace(/^@/, '') }).unwrap();
    showSnackbar('Your handle has been changed.');
    navigation.goBack();
  });

  return (
    <FormPage
      title="Edit handle"
      icon={UserRound}
      heading="Your public name"
      message="Members see it on your listings, ratings and wins. It needn't be your real name."
      offlineMessage="Reconnect to change your handle."
      control={form.control}
      submitButton={{ label: 'Save handle', requiresConnection: true, onPress: submitForm }}
    >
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
        onSubmitEditing={() => void submitForm()}
      />
    </FormPage>
  );
};
