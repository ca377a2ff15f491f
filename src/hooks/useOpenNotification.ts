import { StackActions, useNavigation } from '@react-navigation/native';
import { NOTIFICATION_KIND_DETAILS } from '../constants/notificationKinds';
import type { RootStackParamList } from '../navigation/types';
import { useMarkNotificationReadMutation } from '../services/notificationsApi';
import type { Notification } from '../types/api';

/** Returns the function that marks a notification as read and opens its subject. */
export function useOpenNotification(): (notification: Notification) => void {
  const navigation = useNavigation();
  const [markNotificationRead] = useMarkNotificationReadMutation();

  const openTab = (params: RootStackParamList['Tabs']): void =>
    navigation.dispatch(StackActions.popTo('Tabs', params));

  return ({ id, kind, listingId, orderId, read }) => {
    if (!read) {
      void markNotificationRead(id);
    }
    const { subject } = NOTIFICATION_KIND_DETAILS[kind];
    if (subject === 'wallet') {
      navigation.navigate('Wallet');
    } else if (subject === 'profile') {
      openTab({ screen: 'Profile' });
    } else if (subject === 'myListings') {
      openTab({ screen: 'Activity', params: { section: 'listings' } });
    } else if (subject === 'order' && orderId !== null) {
      navigation.navigate('OrderDetail', { orderId });
    } else if (listingId !== null) {
      navigation.navigate(subject === 'result' ? 'DrawResult' : 'ListingDetail', { listingId });
    }
  };
}
