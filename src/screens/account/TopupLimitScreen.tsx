import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { JSX } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormPage } from '../../components/account/FormPage';
import { FormAmountField, Notice } from '../../components/common';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { StackScreenProps } from '../../navigation/types';
import { useSetTopupLimitMutation } from '../../services/accountApi';
import { formatCents, formatCentsForInput, parseCents } from '../../utils/money';

export const TopupLimitScreen = ({
  navigation,
  route,
}: StackScreenProps<'TopupLimit'>): JSX.Element => {
  const currentCents = route.params.limitCents;
  const showSnackbar = useSnackbar();
  const [setTopupLimit] = useSetTopupLimitMutation();
  const form = useForm({
    defaultValues: { limitCents: currentCents === null ? '' : formatCentsForInput(currentCents) },
  });
  const requestedCents = parseCents(useWatch({ control: form.control, name: 'limitCents' }));

  const submitForm = useFormSubmit(form, async values => {
    const { pendingLimit } = await setTopupLimit({
      limitCents: parseCents(values.limitCents),
    }).unwrap();
    showSnackbar(pendingLimit ? 'Your higher limit is scheduled.' : 'Your limit is set.');
    navigation.goBack();
  });

  return (
    <FormPage
      title="Top-up limit"
      icon={Gauge}
      heading="Set your budget"
      message="Choose the most you can add to your wallet in any 30 days."
      offlineMessage="Reconnect to change your limit."
      control={form.control}
      submitButton={{
        label:
          requestedCents === null ? 'Set limit' : `Set limit to ${formatCents(requestedCents)}`,
        requiresConnection: true,
        onPress: submitForm,
      }}
      footer={
        <Notice
          icon={Hourglass}
          title="Time to think it over"
          message="A new or lower limit applies right away. Raising or removing it takes 24 hours."
        />
      }
    >
      <FormAmountField
        control={form.control}
        name="limitCents"
        label="30-day limit"
        hint="Pending top-ups count toward it."
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
    </FormPage>
  );
};
