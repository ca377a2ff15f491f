import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { JSX } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  Card,
  FormLayout,
  FormTextField,
  Notice,
  QueryView,
  RadioGroup,
  Screen,
} from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { OrderSummary } from '../../components/orders/OrderSummary';
import { DISPUTE_CATEGORY_LABELS } from '../../constants/orderLabels';
import type { StackScreenProps } from '../../navigation/types';
import { useGetOrderQuery, useOpenDisputeMutation } from '../../services/ordersApi';
import type { DisputeInput, Order } from '../../types/api';
import { ignoreApiError } from '../../utils/ignoreApiError';

const CATEGORY_OPTIONS = Object.entries(DISPUTE_CATEGORY_LABELS).map(([value, label]) => ({
  value,
  label,
}));

export const ReportProblemScreen = ({ route }: StackScreenProps<'ReportProblem'>): JSX.Element => {
  const query = useGetOrderQuery(route.params.orderId);
  return (
    <Screen
      header={<StackHeader title="Report a problem" />}
      offlineMessage="Reconnect to send your report."
    >
      <QueryView query={query}>{order => <DisputeForm order={order} />}</QueryView>
    </Screen>
  );
};

const DisputeForm = ({ order }: { order: Order }): JSX.Element => {
  const [openDispute] = useOpenDisputeMutation();
  const form = useForm<DisputeInput>({ defaultValues: { category: undefined, description: '' } });
  const category = useController({
    control: form.control,
    name: 'category',
    rules: { required: 'Choose what went wrong.' },
  });
  return (
    <FormLayout
      form={form}
      submitLabel="Send report"
      successMessage="Report sent. We'll let you know what we decide."
      onSubmit={values =>
        ignoreApiError('already_disputed', openDispute({ orderId: order.id, ...values }).unwrap())
      }
    >
      <Card>
        <OrderSummary order={order} />
      </Card>
      <Card gap={16}>
        <RadioGroup
          label="What went wrong?"
          options={CATEGORY_OPTIONS}
          value={category.field.value}
          error={category.fieldState.error?.message}
          onChange={category.field.onChange}
        />
        <FormTextField
          control={form.control}
          name="description"
          label="What happened?"
          placeholder="What you expected, and what you got"
          hint="You can report an order once. The seller sees this too."
          rules={{ required: 'Tell us what happened.' }}
          multiline
        />
      </Card>
      <Notice
        icon={ShieldCheck}
        title="We hold the payment while we review"
        message="If we cancel the order, what you paid goes back to your wallet."
      />
    </FormLayout>
  );
};
