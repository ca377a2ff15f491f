import { useNavigation } from '@react-navigation/native';
import Dices from 'lucide-react-native/icons/dices';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import Tag from 'lucide-react-native/icons/tag';
import type { ButtonProps } from '../components/common';
import { useCurrentUser } from '../contexts/CurrentUserContext';
import type { RootStackParamList } from '../navigation/types';
import type { Listing } from '../types/api';
import { formatCents } from '../utils/money';
import { useIsSelfExcluded } from './useIsSelfExcluded';
import type { ListingPhase } from './useListingPhase';

export type ListingDialogName = 'buyItNow' | 'withdraw';

interface ListingActions {
  primary: ButtonProps;
  secondary?: ButtonProps;
}

/** Chooses the buttons of Listing Detail for this viewer and phase. */
export function useListingActions(
  listing: Listing,
  phase: ListingPhase,
  openDialog: (name: ListingDialogName) => void,
): ListingActions {
  const navigation = useNavigation();
  const isSelfExcluded = useIsSelfExcluded(useCurrentUser().selfExcludedUntil);
  const { id: listingId, orderId } = listing;
  const openPicker = (): void => navigation.navigate('SpotPicker', { listingId });
  const openResult = (): void => navigation.navigate('DrawResult', { listingId });
  const openEditor = (): void => navigation.navigate('CreateListing', { listingId, mode: 'edit' });
  const openTab = (tab: RootStackParamList['Tabs']): void =>
    navigation.navigate('Tabs', tab, { pop: true });

  if (listing.canBuy && phase === 'live') {
    return {
      primary: {
        label: 'Pick spots',
        icon: LayoutGrid,
        isDisabled: isSelfExcluded,
        requiresConnection: true,
        onPress: openPicker,
      },
      secondary: {
        caption: 'Buy It Now',
        label: formatCents(listing.binPriceCents),
        isDisabled: isSelfExcluded,
        requiresConnection: true,
        onPress: () => openDialog('buyItNow'),
      },
    };
  }
  if (listing.canEdit || listing.canWithdraw) {
    const onPress = (): void => (listing.canEdit ? openEditor() : openDialog('withdraw'));
    return { primary: { label: 'Edit listing', icon: Pencil, onPress } };
  }
  if (orderId !== null) {
    const onPress = (): void => navigation.navigate('OrderDetail', { orderId });
    return {
      primary: { label: 'View order', icon: Package, onPress },
      secondary: phase === 'drawn' ? { label: 'View result', onPress: openResult } : undefined,
    };
  }
  if (phase === 'filled' || phase === 'drawn') {
    const label = phase === 'drawn' ? 'View result' : 'Follow the selection';
    return { primary: { label, icon: Dices, onPress: openResult } };
  }
  if (listing.isSeller) {
    const onPress = (): void => openTab({ screen: 'Activity', params: { section: 'listings' } });
    return { primary: { label: 'Manage in My Listings', icon: Tag, onPress } };
  }
  const onPress = (): void => openTab({ screen: 'Browse' });
  return { primary: { label: 'Browse live listings', icon: Search, onPress } };
}
