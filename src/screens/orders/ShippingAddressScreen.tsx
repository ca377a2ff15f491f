import type { JSX } from 'react';
import { Screen } from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { AddressForm } from '../../components/orders/AddressForm';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { useSetSavedAddressMutation } from '../../services/ordersApi';

export const ShippingAddressScreen = (): JSX.Element => {
  const user = useCurrentUser();
  const [setSavedAddress] = useSetSavedAddressMutation();
  return (
    <Screen
      header={<StackHeader title="Shipping address" />}
      offlineMessage="Reconnect to save your address."
    >
      <AddressForm
        address={user.address}
        countries={['CA', 'US']}
        privacyMessage="It applies to new orders. Only their sellers and our staff can see it."
        onSubmit={address => setSavedAddress(address).unwrap()}
      />
    </Screen>
  );
};
