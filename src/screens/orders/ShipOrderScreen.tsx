import Scale from 'lucide-react-native/icons/scale';
import Wallet from 'lucide-react-native/icons/wallet';
import type { JSX } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import {
  Card,
  FormLayout,
  FormTextField,
  Notice,
  QueryView,
  Screen,
  SelectField,
} from '../../components/common';
import { ListingRow } from '../../components/listings/ListingRow';
import { StackHeader } from '../../components/navigation/Header';
import { DestinationCard } from '../../components/orders/DestinationCard';
import { CARRIER_LABELS } from '../../constants/orderLabels';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import type { StackScreenProps } from '../../navigation/types';
import { useGetOrderQuery, useShipOrderMutation } from '../../services/ordersApi';
import type { Carrier, Currency, Order, ShipmentInput } from '../../types/api';
import { formatCents } from '../../utils/money';
import { describeOrderStage, getOrderStage } from '../../utils/orderStage';

/** Every parcel carrier, with those of the seller's country first. */
const CARRIERS_BY_CURRENCY: Record<Currency, Carrier[]> = {
  CAD: ['canada_post', 'purolator', 'ups', 'fedex', 'dhl', 'usps', 'other'],
  USD: ['usps', 'ups', 'fedex', 'dhl', 'canada_post', 'purolator', 'other'],
};

const TRACKING_NUMBER_FIELD = {
  label: 'Tracking number',
  hint: 'You can correct it until delivery.',
  rules: { required: 'Enter the tracking number.' },
  autoCapitalize: 'characters',
} as const;

const TRANSFER_REFERENCE_FIELD = {
  label: 'Transfer reference',
  hint: 'Transfer the item to the email above, then enter the confirmation number.',
  rules: { required: 'Enter the transfer reference.' },
  autoCapitalize: 'none',
} as const;

export const ShipOrderScreen = ({ route }: StackScreenProps<'ShipOrder'>): JSX.Element => {
  const query = useGetOrderQuery(route.params.orderId);
  return (
    <Screen
      header={<StackHeader title={getScreenTitle(query.currentData)} />}
      offlineMessage="Reconnect to update this order."
    >
      <QueryView query={query}>{order => <ShipmentForm order={order} />}</QueryView>
    </Screen>
  );
};

const ShipmentForm = ({ order }: { order: Order }): JSX.Element => {
  const { isDigital, canEditTracking } = order;
  const [shipOrder] = useShipOrderMutation();
  const form = useForm<ShipmentInput>({
    defaultValues: {
      carrier: isDigital ? 'digital' : (order.carrier ?? undefined),
      trackingNo: order.trackingNo ?? '',
    },
  });
  const isDisputed = getOrderStage(order) === 'disputed';
  const statusLabel = isDigital ? 'sent' : 'shipped';
  return (
    <FormLayout
      form={form}
      submitLabel={canEditTracking ? 'Save correction' : `Mark as ${statusLabel}`}
      successMessage={canEditTracking ? 'Correction saved' : `Marked as ${statusLabel}`}
      onSubmit={values => shipOrder({ orderId: order.id, ...values }).unwrap()}
    >
      {isDisputed && (
        <Notice
          tone="accent"
          icon={Scale}
          title="The buyer reported a problem"
          message="We may still cancel and refund this order after our review."
        />
      )}
      <Card>
        <ListingRow listing={order.listing} subtitle={describeOrderStage(order).title} />
      </Card>
      <DestinationCard order={order} />
      <Card gap={16}>
        {!isDigital && <CarrierField control={form.control} />}
        <FormTextField
          control={form.control}
          name="trackingNo"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          {...(isDigital ? TRANSFER_REFERENCE_FIELD : TRACKING_NUMBER_FIELD)}
        />
      </Card>
      {order.canShip && order.earnings && !isDisputed && (
        <Notice
          icon={Wallet}
          title={`You earn ${formatCents(order.earnings.earningsCents)}`}
          message={`Released on delivery, or 14 days after it's ${statusLabel}.`}
        />
      )}
    </FormLayout>
  );
};

const CarrierField = ({ control }: { control: Control<ShipmentInput> }): JSX.Element => {
  const { currency } = useCurrentUser();
  const { field, fieldState } = useController({
    control,
    name: 'carrier',
    rules: { required: 'Choose a carrier.' },
  });
  return (
    <SelectField
      label="Carrier"
      error={fieldState.error?.message}
      options={CARRIERS_BY_CURRENCY[currency].map(value => ({
        value,
        label: CARRIER_LABELS[value],
      }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
};

function getScreenTitle(order: Order | undefined): string {
  if (order?.canEditTracking) {
    return order.isDigital ? 'Edit reference' : 'Edit tracking';
  }
  return order?.isDigital ? 'Send order' : 'Ship order';
}
