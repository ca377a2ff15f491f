import type { TopupInput } from '../../types/api';

export type WalletParamList = {
  Wallet: undefined;
  /** `previousInput` refills the form after a payment that failed. */
  AddFunds: { shortfallCents?: number; previousInput?: TopupInput } | undefined;
  TopupPayment: { topupId: string; shortfallCents?: number };
  Withdraw: undefined;
  PayoutMethod: undefined;
  PayoutQueue: undefined;
};
