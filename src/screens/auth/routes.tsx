import { Stack } from '../../navigation/stack';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { NewPasswordScreen } from './NewPasswordScreen';
import { ResetCodeScreen } from './ResetCodeScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export const authRoutes = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} options={{ animation: 'fade' }} />
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <Stack.Screen name="ResetCode" component={ResetCodeScreen} />
    <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
  </>
);
