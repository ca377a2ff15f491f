import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import type { JSX } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { EmptyState } from '../common';

export const NoListingsState = (): JSX.Element => {
  const navigation = useNavigation();
  const nextStep = useIsOffline()
    ? "Start a draft now and submit it when you're back online."
    : 'All it takes is a photo and a price.';
  return (
    <EmptyState
      icon={Plus}
      title="No listings yet"
      message={`Be the first to list something. ${nextStep}`}
      action={{ label: 'Sell', icon: Tag, onPress: () => navigation.navigate('CreateListing') }}
    />
  );
};
