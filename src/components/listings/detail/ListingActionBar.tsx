import { useNavigation } from '@react-navigation/native';
import Dices from 'lucide-react-native/icons/dices';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { formatCents } from '../../../utils/money';
import { ActionBar, Button, Row, type ButtonProps } from '../../common';
import { BuyItNowDialog } from './BuyItNowDialog';
import type { ListingSectionProps } from './types';
import { WithdrawToEditDialog } from './WithdrawToEditDialog';

export const ListingActionBar = ({ listing, phase }: ListingSectionProps): JSX.Element => {
  const navigation = useNavigation();
  const [openDialog, setOpenDialog] = useState<'buyItNow' | 'withdraw' | null>(null);
  const mainAction = useMainAction({ listing, phase }, () => setOpenDialog('withdraw'));
  const closeDialog = (): void => setOpenDialog(null);

  // The dialogs stay mounted in every phase, because their own requests change the phase.
  return (
    <>
      <ActionBar>
        <Row gap={12} align="stretch">
          {listing.canBuy && phase === 'live' && (
            <Button
              caption="Buy It Now"
              label={formatCents(listing.binPriceCents)}
              variant="outlined"
              requiresConnection
              onPress={() => setOpenDialog('buyItNow')}
              style={styles.secondaryButton}
            />
          )}
          {phase === 'drawn' && listing.orderId !== null && (
            <Button
              label="View result"
              variant="outlined"
              onPress={() => navigation.navigate('DrawResult', { listingId: listing.id })}
              style={styles.secondaryButton}
            />
          )}
          <Button isFlexible {...mainAction} />
        </Row>
      </ActionBar>
      <BuyItNowDialog
        listing={listing}
        isVisible={openDialog === 'buyItNow'}
        onClose={closeDialog}
      />
      <WithdrawToEditDialog
        listingId={listing.id}
        isVisible={openDialog === 'withdraw'}
        onClose={closeDialog}
      />
    </>
  );
};

function useMainAction(
  { listing, phase }: ListingSectionProps,
  onWithdraw: () => void,
): ButtonProps {
  const navigation = useNavigation();
  const { id: listingId, orderId } = listing;

  if (listing.canBuy && phase === 'live') {
    const onPress = (): void => navigation.navigate('SpotPicker', { listingId });
    return { label: 'Pick spots', icon: LayoutGrid, requiresConnection: true, onPress };
  }
  if (listing.canEdit) {
    const onPress = (): void => navigation.navigate('CreateListing', { listingId, mode: 'edit' });
    return { label: 'Edit listing', icon: Pencil, onPress };
  }
  if (listing.canWithdraw) {
    return { label: 'Edit listing', icon: Pencil, onPress: onWithdraw };
  }
  if (orderId !== null) {
    const onPress = (): void => navigation.navigate('OrderDetail', { orderId });
    return { label: 'View order', icon: Package, onPress };
  }
  if (phase === 'filled' || phase === 'drawn') {
    const onPress = (): void => navigation.navigate('DrawResult', { listingId });
    return {
      label: phase === 'drawn' ? 'View result' : 'Follow the selection',
      icon: Dices,
      onPress,
    };
  }
  if (listing.isSeller) {
    const onPress = (): void =>
      navigation.navigate(
        'Tabs',
        { screen: 'Activity', params: { section: 'listings' } },
        { pop: true },
      );
    return { label: 'Manage in My Listings', icon: Tag, onPress };
  }
  const onPress = (): void => navigation.navigate('Tabs', { screen: 'Browse' }, { pop: true });
  return { label: 'Browse live listings', icon: Search, onPress };
}

const styles = StyleSheet.create({
  secondaryButton: { minWidth: '39%', maxWidth: '52%' },
});
