import type { JSX } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import {
  Avatar,
  Card,
  Column,
  Divider,
  FormLayout,
  FormTextField,
  QueryView,
  Screen,
  Text,
} from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { OrderSummary } from '../../components/orders/OrderSummary';
import { StarPicker } from '../../components/orders/StarPicker';
import type { StackScreenProps } from '../../navigation/types';
import { useGetOrderQuery, useRateSellerMutation } from '../../services/ordersApi';
import type { Order } from '../../types/api';
import { ignoreApiError } from '../../utils/ignoreApiError';
import { formatHandle } from '../../utils/text';

const MAX_COMMENT_LENGTH = 500;

export const RateSellerScreen = ({ route }: StackScreenProps<'RateSeller'>): JSX.Element => {
  const query = useGetOrderQuery(route.params.orderId);
  return (
    <Screen
      header={<StackHeader title="Rate seller" />}
      offlineMessage="Reconnect to send your rating."
    >
      <QueryView query={query}>{order => <RatingForm order={order} />}</QueryView>
    </Screen>
  );
};

const RatingForm = ({ order }: { order: Order }): JSX.Element => {
  const [rateSeller] = useRateSellerMutation();
  const form = useForm({ defaultValues: { stars: 0, comment: '' } });
  const { control } = form;
  const stars = useController({
    control,
    name: 'stars',
    rules: { validate: value => value > 0 || 'Choose 1 to 5 stars.' },
  });
  const comment = useWatch({ control, name: 'comment' });
  return (
    <FormLayout
      form={form}
      submitLabel="Submit rating"
      successMessage="Thanks for your rating"
      onSubmit={values =>
        ignoreApiError('already_rated', rateSeller({ orderId: order.id, ...values }).unwrap())
      }
    >
      <Card>
        <OrderSummary order={order} />
      </Card>
      <Card gap={16}>
        <RatingPrompt handle={order.seller.handle} />
        <StarPicker
          value={stars.field.value}
          error={stars.fieldState.error?.message}
          onChange={stars.field.onChange}
        />
        <Divider />
        <FormTextField
          control={control}
          name="comment"
          label="Comment (optional)"
          placeholder="Packaging, speed, condition…"
          hint={`${comment.length} of ${MAX_COMMENT_LENGTH}. Shown on the seller's profile.`}
          maxLength={MAX_COMMENT_LENGTH}
          multiline
        />
      </Card>
    </FormLayout>
  );
};

const RatingPrompt = ({ handle }: { handle: string | null }): JSX.Element => (
  <Column gap={4} align="center">
    <Avatar handle={handle} isLarge />
    <Text variant="bodyStrong" color="textSecondary">
      {formatHandle(handle)}
    </Text>
    <Text role="heading" variant="title2" align="center">
      How did it go?
    </Text>
  </Column>
);
