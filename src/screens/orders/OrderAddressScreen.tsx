import Lock from 'lucide-react-native/icons/lock';
import { useState, type JSX } from 'react';
import { useForm } from 'react-hook-form';
import {
  Card,
  Divider,
  FormEmailField,
  FormLayout,
  ListGroup,
  Notice,
  QueryView,
  Screen,
  SwitchRow,
} from '../../components/common';
import { ListingRow } from '../../components/listings/ListingRow';
import { StackHeader } from '../../components/navigation/Header';
import { AddressForm } from '../../components/orders/AddressForm';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import type { StackScreenProps } from '../../navigation/types';
import {
  useGetOrderQuery,
  useSetOrderAddressMutation,
  useSetSavedAddressMutation,
} from '../../services/ordersApi';
import type { Address, Order } from '../../types/api';

const PRIVACY_MESSAGE =
  'Only the seller and our staff can see it. You can change it until the order is sent.';

export const OrderAddressScreen = ({ route }: StackScreenProps<'OrderAddress'>): JSX.Element => {
  const query = useGetOrderQuery(route.params.orderId);
  return (
    <Screen
      header={<StackHeader title="Delivery details" />}
      offlineMessage="Reconnect to save your details."
    >
      <QueryView query={query}>
        {order =>
          order.isDigital ? <DeliveryEmailForm order={order} /> : <OrderAddressForm order={order} />
        }
      </QueryView>
    </Screen>
  );
};

const OrderAddressForm = ({ order }: { order: Order }): JSX.Element => {
  const { address: savedAddress } = useCurrentUser();
  const [setOrderAddress] = useSetOrderAddressMutation();
  const [setSavedAddress] = useSetSavedAddressMutation();
  const [shouldSaveToProfile, setShouldSaveToProfile] = useState(savedAddress === null);
  const isSavedAddressUsable =
    savedAddress !== null && order.shippingCountries.includes(savedAddress.country);

  const saveAddress = async (address: Address): Promise<void> => {
    await setOrderAddress({ orderId: order.id, ...address }).unwrap();
    if (shouldSaveToProfile) {
      await setSavedAddress(address).unwrap();
    }
  };

  return (
    <AddressForm
      address={order.address ?? (isSavedAddressUsable ? savedAddress : null)}
      countries={order.shippingCountries}
      privacyMessage={PRIVACY_MESSAGE}
      onSubmit={saveAddress}
    >
      <ListGroup>
        <SwitchRow
          title="Use for future orders"
          value={shouldSaveToProfile}
          onChange={setShouldSaveToProfile}
        />
      </ListGroup>
    </AddressForm>
  );
};

const DeliveryEmailForm = ({ order }: { order: Order }): JSX.Element => {
  const { email } = useCurrentUser();
  const [setOrderAddress] = useSetOrderAddressMutation();
  const form = useForm({ defaultValues: { deliveryEmail: order.deliveryEmail ?? email } });
  return (
    <FormLayout
      form={form}
      submitLabel="Save email"
      successMessage="Delivery email saved"
      onSubmit={values => setOrderAddress({ orderId: order.id, ...values }).unwrap()}
    >
      <Card gap={16}>
        <ListingRow listing={order.listing} subtitle="Digital delivery" />
        <Divider />
        <FormEmailField
          control={form.control}
          name="deliveryEmail"
          label="Delivery email"
          hint="The seller transfers the item to this address."
          returnKeyType="done"
        />
      </Card>
      <Notice icon={Lock} message={PRIVACY_MESSAGE} />
    </FormLayout>
  );
};
