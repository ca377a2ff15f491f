import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { BirthDateField } from '../../components/auth/BirthDateField';
import { CountryField } from '../../components/auth/CountryField';
import { LegalLinks } from '../../components/auth/LegalLinks';
import { NewPasswordField } from '../../components/auth/NewPasswordField';
import { Button, FormEmailField, FormError, Row, Text, TextButton } from '../../components/common';
import { useEnvironment } from '../../contexts/EnvironmentContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { StackScreenProps } from '../../navigation/types';
import { useSignUpMutation } from '../../services/sessionApi';
import { sessionStarted } from '../../store/sessionSlice';
import type { SignUpInput } from '../../types/api';
import { parseBirthDate } from '../../utils/birthDate';

export const SignUpScreen = ({ navigation }: StackScreenProps<'SignUp'>): JSX.Element => {
  const dispatch = useAppDispatch();
  const { getDeviceDetails } = useEnvironment().deviceServices;
  const [signUp] = useSignUpMutation();
  const form = useForm<SignUpInput>({
    defaultValues: { email: '', password: '', dob: '', country: '' },
  });
  const { errors } = form.formState;
  // An invalid text field takes the focus, which scrolls it into view. Other errors do not.
  const shouldScrollToEnd =
    Boolean(errors.country ?? errors.root) && !(errors.email ?? errors.password ?? errors.dob);

  const submitForm = useFormSubmit(form, async values => {
    const dob = parseBirthDate(values.dob) ?? values.dob;
    const session = await signUp({ ...values, dob, device: getDeviceDetails() }).unwrap();
    dispatch(sessionStarted(session));
  });

  return (
    <AuthLayout
      title="Create your account"
      offlineMessage="Reconnect to create your account."
      shouldScrollToEnd={shouldScrollToEnd}
      mainAction={
        <>
          <FormError control={form.control} />
          <Button label="Create account" onPress={submitForm} />
        </>
      }
      alternativeAction={
        <Row gap={4} justify="center" isWrapping>
          <Text color="textSecondary">Already a member?</Text>
          <TextButton label="Sign in" onPress={() => navigation.popTo('SignIn')} />
        </Row>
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
      <NewPasswordField
        control={form.control}
        name="password"
        label="Password"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('dob')}
      />
      <BirthDateField control={form.control} />
      <CountryField control={form.control} />
      <LegalLinks />
    </AuthLayout>
  );
};
