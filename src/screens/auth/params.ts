export type AuthParamList = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  ResetCode: { email: string };
  NewPassword: { email: string; code: string };
};
