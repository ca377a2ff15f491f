import Wallet from 'lucide-react-native/icons/wallet';
import type { JSX } from 'react';
import { useGetWalletQuery } from '../../services/walletApi';
import { formatCents } from '../../utils/money';
import { ListGroup, ListRow, Text } from '../common';

export const CurrentBalanceRow = ({ shortfallCents }: { shortfallCents?: number }): JSX.Element => {
  const { currentData: wallet } = useGetWalletQuery();
  return (
    <ListGroup>
      <ListRow
        icon={Wallet}
        tone="gold"
        title="Wallet balance"
        subtitle={
          shortfallCents === undefined
            ? undefined
            : `Your purchase needs ${formatCents(shortfallCents)} more`
        }
        trailing={
          <Text variant="headline" isTabular>
            {wallet ? formatCents(wallet.balanceCents) : '–'}
          </Text>
        }
      />
    </ListGroup>
  );
};
