export type AccountParamList = {
  EditHandle: undefined;
  ChangePassword: undefined;
  SpendingLimits: undefined;
  DeleteAccount: undefined;
  Help: undefined;
  HelpArticle: { article: 'selection' | 'refunds' | 'fees' | 'rules' | 'privacy' };
};
