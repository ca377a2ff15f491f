import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import {
  ActionBar,
  Button,
  FormEmailField,
  FormError,
  FormPasswordField,
  Screen,
  ScrollContent,
} from '../../components/common';
import { TabHeader } from '../../components/navigation/Header';
import { useEnvironment } from '../../contexts/EnvironmentContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSignInMutation } from '../../services/sessionApi';
import { sessionStarted } from '../../store/sessionSlice';

export const SignInScreen = (): JSX.Element => {
  const dispatch = useAppDispatch();
  const { getDeviceDetails } = useEnvironment().deviceServices;
  const [signIn] = useSignInMutation();
  const form = useForm({ defaultValues: { email: '', password: '' } });

  const submitForm = useFormSubmit(form, async values => {
    dispatch(sessionStarted(await signIn({ ...values, device: getDeviceDetails() }).unwrap()));
  });

  return (
    <Screen header={<TabHeader title="Welcome back" />} offlineMessage="Reconnect to sign in.">
      <ScrollContent>
        <FormEmailField
          control={form.control}
          name="email"
          label="Email"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormPasswordField
          control={form.control}
          name="password"
          label="Password"
          returnKeyType="go"
          onSubmitEditing={() => void submitForm()}
        />
      </ScrollContent>
      <ActionBar>
        <FormError control={form.control} />
        <Button label="Sign in" onPress={submitForm} />
      </ActionBar>
    </Screen>
  );
};
