import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import WalletIcon from 'lucide-react-native/icons/wallet';
import type { JSX } from 'react';
import type { User, Wallet } from '../../types/api';
import { formatCents } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { ListGroup, ListRow } from '../common';

interface MarketplaceMenuProps {
  user: User;
  /** Undefined until it has loaded. */
  wallet?: Wallet;
}

export const MarketplaceMenu = ({ user, wallet }: MarketplaceMenuProps): JSX.Element => {
  const navigation = useNavigation();
  const { address, ratingCount } = user;
  return (
    <ListGroup title="Buying and selling">
      <ListRow
        icon={WalletIcon}
        tone="gold"
        title="Wallet"
        subtitle={
          wallet ? `Balance ${formatCents(wallet.balanceCents)}` : 'Balance and transactions'
        }
        onPress={() => navigation.navigate('Wallet')}
      />
      <ListRow
        icon={Heart}
        title="Watchlist"
        subtitle="Listings you follow"
        onPress={() => navigation.navigate('Watchlist')}
      />
      <ListRow
        icon={Star}
        title="Ratings received"
        subtitle={ratingCount === 0 ? 'No ratings yet' : formatCount(ratingCount, 'rating')}
        onPress={() => navigation.navigate('SellerProfile', { userId: user.id })}
      />
      <ListRow
        icon={MapPin}
        title="Shipping address"
        subtitle={address ? `${address.line1}, ${address.city}` : 'Where your orders are sent'}
        onPress={() => navigation.navigate('ShippingAddress')}
      />
      <ListRow
        icon={Landmark}
        title="Payout method"
        subtitle={wallet?.payoutEmail ?? 'Where your earnings are paid'}
        onPress={() => navigation.navigate('PayoutMethod')}
      />
    </ListGroup>
  );
};
