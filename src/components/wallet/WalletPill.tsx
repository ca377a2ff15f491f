import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type { JSX } from 'react';
import { radii } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useGetWalletQuery } from '../../services/walletApi';
import { formatCents } from '../../utils/money';
import { IconCircle, Text, Touchable } from '../common';

/** Shows the balance in a header, and opens the wallet. */
export const WalletPill = (): JSX.Element => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { currentData: wallet, refetch } = useGetWalletQuery();
  useRefetchOnReturn(refetch);
  const balance = wallet && formatCents(wallet.balanceCents);
  const isNegative = wallet !== undefined && wallet.balanceCents < 0;

  return (
    <Touchable
      aria-label={balance ? `Wallet, ${balance}` : 'Wallet'}
      drawnSize={40}
      onPress={() => navigation.navigate('Wallet')}
      style={[styles.pill, isNegative && styles.negative]}
    >
      <IconCircle icon={Wallet} tone="gold" size={28} />
      <Text
        variant="bodyStrong"
        color={isNegative ? 'danger' : 'primary'}
        isTabular
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {balance ?? 'Wallet'}
      </Text>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 6,
    paddingRight: 14,
    borderRadius: radii.full,
    backgroundColor: colors.primarySoft,
  },
  negative: { backgroundColor: colors.dangerSoft },
}));
