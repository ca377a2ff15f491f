import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { JSX } from 'react';
import type { Listing } from '../../../types/api';
import { formatCents } from '../../../utils/money';
import { formatCount } from '../../../utils/text';
import { Notice, TextButton } from '../../common';

export const RefundNotice = ({ listing }: { listing: Listing }): JSX.Element => {
  const navigation = useNavigation();
  return (
    <Notice
      tone="success"
      icon={RotateCcw}
      title={`${formatCents(listing.paidCents)} refunded`}
      message={`What you paid for ${formatCount(listing.ownedSpotCount, 'spot')} went back to your wallet.`}
      trailing={
        <TextButton
          label="Wallet"
          accessibilityLabel="Open wallet"
          color="success"
          onPress={() => navigation.navigate('Wallet')}
        />
      }
    />
  );
};
