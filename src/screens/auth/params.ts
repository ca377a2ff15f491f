export type AuthParamList = {
  SignIn: undefined;
  SignUp: undefined;
};
