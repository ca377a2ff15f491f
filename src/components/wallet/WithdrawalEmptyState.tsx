import { useNavigation } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import type { Wallet } from '../../types/api';
import { formatCents } from '../../utils/money';
import { EmptyState } from '../common';

export const WithdrawalEmptyState = ({ wallet }: { wallet: Wallet }): JSX.Element => {
  const { balanceCents, pendingEarningsCents } = wallet;
  const navigation = useNavigation();

  if (balanceCents < 0) {
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="urgent"
        title="Withdrawals are paused"
        message={`A reversed payment left your balance ${formatCents(-balanceCents)} below zero. Add funds to cover it.`}
        action={{ label: 'Add funds', onPress: () => navigation.navigate('AddFunds') }}
      />
    );
  }
  if (pendingEarningsCents > 0) {
    const openOrders = (): void =>
      navigation.navigate(
        'Tabs',
        { screen: 'Activity', params: { section: 'orders' } },
        { pop: true },
      );
    return (
      <EmptyState
        icon={Tag}
        title="Nothing to withdraw yet"
        message={`Your ${formatCents(pendingEarningsCents)} of pending earnings is released on delivery, or 14 days after you ship.`}
        action={{ label: 'View orders', onPress: openOrders }}
      />
    );
  }
  return (
    <EmptyState
      icon={Tag}
      title="Nothing to withdraw yet"
      message="Only earnings from your sales can be withdrawn. They are released on delivery, or 14 days after you ship."
      action={{ label: 'Sell an item', onPress: () => navigation.navigate('CreateListing') }}
    />
  );
};
