import { Stack } from '../../navigation/stack';
import { NotificationsScreen } from './NotificationsScreen';

export const activityRoutes = <Stack.Screen name="Notifications" component={NotificationsScreen} />;
