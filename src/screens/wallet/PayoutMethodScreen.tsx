import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import {
  ActionBar,
  Button,
  Card,
  FormEmailField,
  FormError,
  FormPasswordField,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  ScrollContent,
} from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { StackScreenProps } from '../../navigation/types';
import { useGetWalletQuery, useSetPayoutMethodMutation } from '../../services/walletApi';

export const PayoutMethodScreen = ({
  navigation,
}: StackScreenProps<'PayoutMethod'>): JSX.Element => {
  const showSnackbar = useSnackbar();
  const currentEmail = useGetWalletQuery().currentData?.payoutEmail ?? null;
  const [setPayoutMethod] = useSetPayoutMethodMutation();
  const form = useForm({ defaultValues: { email: '', password: '' } });

  const saveMethod = useFormSubmit(form, async values => {
    await setPayoutMethod(values).unwrap();
    showSnackbar('Payout method saved');
    navigation.goBack();
  });

  return (
    <Screen
      header={<StackHeader title="Payout method" />}
      offlineMessage="Reconnect to change your payout method."
    >
      <ScrollContent>
        {currentEmail !== null && (
          <ListGroup>
            <ListRow
              icon={WalletCards}
              tone="gold"
              title={currentEmail}
              subtitle="Receives your withdrawals now"
            />
          </ListGroup>
        )}
        <Card gap={16}>
          <FormEmailField
            control={form.control}
            name="email"
            label="PayPal email"
            hint="Check it carefully: your withdrawals go to this address."
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <FormPasswordField
            control={form.control}
            name="password"
            label="Spotlot password"
            hint="Confirms that it's you. We never ask for your PayPal password."
            returnKeyType="done"
            onSubmitEditing={() => void saveMethod()}
          />
        </Card>
        <Notice
          icon={ShieldCheck}
          title="The first withdrawal is reviewed"
          message="To keep earnings safe, our staff check the first withdrawal to each new address."
        />
      </ScrollContent>
      <ActionBar>
        <FormError control={form.control} />
        <Button label="Save payout method" requiresConnection onPress={saveMethod} />
      </ActionBar>
    </Screen>
  );
};
