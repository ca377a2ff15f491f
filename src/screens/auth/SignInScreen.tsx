import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { TrustPoints } from '../../components/auth/TrustPoints';
import {
  Button,
  FormEmailField,
  FormError,
  FormPasswordField,
  Row,
  TextButton,
} from '../../components/common';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSignIn } from '../../hooks/useSignIn';
import type { StackScreenProps } from '../../navigation/types';

export const SignInScreen = ({ navigation }: StackScreenProps<'SignIn'>): JSX.Element => {
  const signIn = useSignIn();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const submitForm = useFormSubmit(form, signIn);

  return (
    <AuthLayout
      title="Sign in to Spotlot"
      offlineMessage="Reconnect to sign in."
      mainAction={
        <>
          <FormError control={form.control} />
          <Button label="Sign in" onPress={submitForm} />
        </>
      }
      alternativeAction={
        <Button
          label="Create an account"
          variant="outlined"
          onPress={() => navigation.navigate('SignUp')}
        />
      }
    >
      <FormEmailField
        control={form.control}
        name="email"
        label="Email"
        textContentType="username"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label="Password"
        placeholder="Your password"
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
      <Row justify="space-between" isWrapping>
        <TextButton
          label="Forgot password?"
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
        <TextButton label="Help" onPress={() => navigation.navigate('Help')} />
      </Row>
      <TrustPoints />
    </AuthLayout>
  );
};
