import { Stack } from '../../navigation/stack';
import { SignInScreen } from './SignInScreen';

export const authRoutes = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
  </>
);
