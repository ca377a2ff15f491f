import { Stack } from '../../navigation/stack';
import { AddFundsScreen } from './AddFundsScreen';
import { PayoutMethodScreen } from './PayoutMethodScreen';
import { PayoutQueueScreen } from './PayoutQueueScreen';
import { TopupPaymentScreen } from './TopupPaymentScreen';
import { WalletScreen } from './WalletScreen';
import { WithdrawScreen } from './WithdrawScreen';

export const walletRoutes = (
  <>
    <Stack.Screen name="Wallet" component={WalletScreen} />
    <Stack.Screen name="AddFunds" component={AddFundsScreen} />
    <Stack.Screen name="TopupPayment" component={TopupPaymentScreen} />
    <Stack.Screen name="Withdraw" component={WithdrawScreen} />
    <Stack.Screen name="PayoutMethod" component={PayoutMethodScreen} />
  </>
);

export const payoutReviewRoutes = <Stack.Screen name="PayoutQueue" component={PayoutQueueScreen} />;
