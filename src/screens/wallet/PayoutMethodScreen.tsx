import Landmark from 'lucide-react-native/icons/landmark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { FormIntroduction } from '../../components/account/FormIntroduction';
import {
  Card,
  FormEmailField,
  FormLayout,
  FormPasswordField,
  Notice,
  Screen,
} from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { useGetWalletQuery, useSetPayoutMethodMutation } from '../../services/walletApi';

export const PayoutMethodScreen = (): JSX.Element => {
  const currentEmail = useGetWalletQuery().currentData?.payoutEmail ?? null;
  const [setPayoutMethod] = useSetPayoutMethodMutation();
  const form = useForm({ defaultValues: { email: '', password: '' } });

  return (
    <Screen
      header={<StackHeader title="Payout method" />}
      offlineMessage="Reconnect to change your payout method."
    >
      <FormLayout
        form={form}
        submitLabel="Save payout method"
        successMessage="Payout method saved"
        onSubmit={values => setPayoutMethod(values).unwrap()}
      >
        <FormIntroduction
          icon={Landmark}
          heading="Get paid by PayPal"
          message={
            currentEmail === null
              ? 'Choose the account that receives your earnings.'
              : `Your withdrawals now go to ${currentEmail}.`
          }
        />
        <Card gap={16}>
          <FormEmailField
            control={form.control}
            name="email"
            label="PayPal email"
            hint="Check it carefully. A paid withdrawal can't be recalled."
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <FormPasswordField
            control={form.control}
            name="password"
            label="Spotlot password"
            hint="Confirms that it's you. We never ask for your PayPal password."
            returnKeyType="done"
          />
        </Card>
        <Notice
          icon={ShieldCheck}
          title="The first withdrawal is reviewed"
          message="To keep earnings safe, our staff check the first withdrawal to each new address."
        />
      </FormLayout>
    </Screen>
  );
};
