import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import Search from 'lucide-react-native/icons/search';
import Tag from 'lucide-react-native/icons/tag';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER } from '../../config/theme';
import { useGetOrderCountsQuery, useListOrdersInfiniteQuery } from '../../services/ordersApi';
import type { QueryOf } from '../../types/api';
import { formatInteger } from '../../utils/text';
import { Chip, EmptyState, PagedList, Row } from '../common';
import { OrderCard } from './OrderCard';

type Role = NonNullable<QueryOf<'listOrders'>['role']>;

export const OrdersSection = (): JSX.Element => {
  const { data: counts, refetch: refetchCounts } = useGetOrderCountsQuery();
  const [selectedRole, setSelectedRole] = useState<Role>();
  // Stored, so that the list stays on Sold after the last sale is shipped.
  if (selectedRole === undefined && counts?.readyToShipCount && !counts.needsAddressCount) {
    setSelectedRole('seller');
  }
  const role = selectedRole ?? 'buyer';
  const ordersQuery = useListOrdersInfiniteQuery({ role });
  const refetch = (): Promise<unknown> => Promise.all([ordersQuery.refetch(), refetchCounts()]);

  return (
    <>
      <Row role="radiogroup" aria-label="Orders" isWrapping style={styles.roles}>
        <Chip
          label={appendCount('Bought', counts?.needsAddressCount, 'to do')}
          isSelected={role === 'buyer'}
          onPress={() => setSelectedRole('buyer')}
        />
        <Chip
          label={appendCount('Sold', counts?.readyToShipCount, 'to ship')}
          isSelected={role === 'seller'}
          onPress={() => setSelectedRole('seller')}
        />
      </Row>
      <PagedList
        key={role}
        query={{ ...ordersQuery, refetch }}
        renderItem={({ item }) => <OrderCard order={item} />}
        emptyState={<NoOrders role={role} />}
        contentContainerStyle={styles.list}
      />
    </>
  );
};

const NoOrders = ({ role }: { role: Role }): JSX.Element => {
  const navigation = useNavigation();
  return role === 'buyer' ? (
    <EmptyState
      icon={Package}
      title="No orders yet"
      message="When you win an item or use Buy It Now, you can follow it to your door here."
      action={{
        label: 'Browse listings',
        icon: Search,
        onPress: () => navigation.navigate('Tabs', { screen: 'Browse' }),
      }}
    />
  ) : (
    <EmptyState
      icon={Truck}
      title="Nothing to ship yet"
      message="When one of your listings sells, its order appears here."
      action={{
        label: 'List an item',
        icon: Tag,
        onPress: () => navigation.navigate('CreateListing'),
      }}
    />
  );
};

function appendCount(label: string, count: number | undefined, suffix: string): string {
  return count ? `${label} · ${formatInteger(count)} ${suffix}` : label;
}

const styles = StyleSheet.create({
  roles: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 8 },
  list: { paddingTop: 4 },
});
