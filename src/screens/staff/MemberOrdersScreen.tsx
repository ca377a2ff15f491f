import Package from 'lucide-react-native/icons/package';
import { useState, type JSX } from 'react';
import { EmptyState, PagedList, Screen, SegmentedControl } from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { MemberOrderCard } from '../../components/staff/MemberOrderCard';
import type { StackScreenProps } from '../../navigation/types';
import { useListMemberOrdersInfiniteQuery } from '../../services/staffApi';
import type { QueryOf } from '../../types/api';
import type { Option } from '../../types/option';

type Role = NonNullable<QueryOf<'listMemberOrders'>['role']>;

const ROLE_OPTIONS: Option<Role>[] = [
  { value: 'buyer', label: 'Bought' },
  { value: 'seller', label: 'Sold' },
];

const EMPTY_MESSAGES: Record<Role, string> = {
  buyer: "This member hasn't won or bought an item.",
  seller: "This member hasn't sold an item.",
};

export const MemberOrdersScreen = ({
  navigation,
  route,
}: StackScreenProps<'MemberOrders'>): JSX.Element => {
  const { userId } = route.params;
  const [role, setRole] = useState<Role>('buyer');
  const ordersQuery = useListMemberOrdersInfiniteQuery({ userId, role });
  const header = (
    <StackHeader title="Member's orders">
      <SegmentedControl options={ROLE_OPTIONS} value={role} onChange={setRole} />
    </StackHeader>
  );

  return (
    <Screen header={header} offlineMessage="The latest orders may be missing.">
      <PagedList
        key={role}
        query={ordersQuery}
        renderItem={({ item }) => (
          <MemberOrderCard
            order={item}
            memberId={userId}
            onPress={() => navigation.navigate('OrderDetail', { orderId: item.id })}
          />
        )}
        emptyState={<EmptyState icon={Package} title="No orders" message={EMPTY_MESSAGES[role]} />}
      />
    </Screen>
  );
};
