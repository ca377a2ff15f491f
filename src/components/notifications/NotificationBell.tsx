import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { JSX } from 'react';
import { useActivitySummary } from '../../services/activityApi';
import { CountBadge, IconCircle, Touchable } from '../common';

export const NotificationBell = (): JSX.Element => {
  const navigation = useNavigation();
  const unreadCount = useActivitySummary()?.unreadNotificationCount ?? 0;
  return (
    <Touchable
      aria-label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      drawnSize={40}
      onPress={() => navigation.navigate('Notifications')}
    >
      <IconCircle icon={Bell} tone="neutral" />
      <CountBadge count={unreadCount} />
    </Touchable>
  );
};
