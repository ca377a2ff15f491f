export type WalletParamList = {
  Wallet: undefined;
  AddFunds: { shortfallCents: number } | undefined;
  Withdraw: undefined;
  PayoutMethod: undefined;
  PayoutQueue: undefined;
};
