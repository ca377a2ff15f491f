import type { HelpArticleName } from '../../constants/helpArticles';

export type AccountParamList = {
  EditHandle: undefined;
  ChangePassword: undefined;
  SpendingLimits: undefined;
  TopupLimit: { limitCents: number | null };
  DeleteAccount: undefined;
  Help: undefined;
  HelpArticle: { article: HelpArticleName };
};
