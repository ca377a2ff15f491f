import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { JSX } from 'react';
import { DayGroupedList, EmptyState, IconButton, Screen } from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { useGetActivitySummaryQuery } from '../../services/activityApi';
import { toApiError } from '../../services/apiError';
import {
  useListNotificationsInfiniteQuery,
  useMarkAllNotificationsReadMutation,
} from '../../services/notificationsApi';

const MarkAllReadButton = (): JSX.Element | null => {
  const showSnackbar = useSnackbar();
  const isOffline = useIsOffline();
  const { data: summary } = useGetActivitySummaryQuery();
  const [markAllNotificationsRead] = useMarkAllNotificationsReadMutation();

  const markAllRead = (): void => {
    markAllNotificationsRead()
      .unwrap()
      .then(() => showSnackbar('All marked as read.'))
      .catch((error: unknown) => showSnackbar(toApiError(error).message, 'error'));
  };

  return summary?.unreadNotificationCount && !isOffline ? (
    <IconButton icon={CheckCheck} label="Mark all as read" tone="primary" onPress={markAllRead} />
  ) : null;
};

export const NotificationsScreen = (): JSX.Element => {
  const notificationsQuery = useListNotificationsInfiniteQuery();
  const openNotification = useOpenNotification();
  return (
    <Screen
      header={<StackHeader title="Notifications" trailing={<MarkAllReadButton />} />}
      offlineMessage="Reconnect for the latest."
    >
      <DayGroupedList
        query={notificationsQuery}
        renderRow={notification => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        emptyState={
          <EmptyState
            icon={Bell}
            title="No notifications yet"
            message="Spot confirmations, results, refunds and shipping updates will appear here."
          />
        }
      />
    </Screen>
  );
};
