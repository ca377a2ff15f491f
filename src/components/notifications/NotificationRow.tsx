import type { JSX } from 'react';
import { View } from 'react-native';
import { radii } from '../../config/theme';
import { NOTIFICATION_KIND_DETAILS } from '../../constants/notificationKinds';
import { createStylesHook } from '../../hooks/useColors';
import type { Notification } from '../../types/api';
import { formatTime } from '../../utils/time';
import { Column, IconCircle, Row, Text, Touchable } from '../common';

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export const NotificationRow = ({ notification, onPress }: NotificationRowProps): JSX.Element => {
  const styles = useStyles();
  const { kind, body, read, createdAt } = notification;
  const { title, icon, tone } = NOTIFICATION_KIND_DETAILS[kind];
  const time = formatTime(createdAt);
  return (
    <Touchable
      aria-label={`${read ? '' : 'Unread, '}${title}, ${body} ${time}`}
      onPress={onPress}
      style={styles.row}
    >
      <View>
        <IconCircle icon={icon} tone={tone} />
        {!read && <View style={styles.unreadDot} />}
      </View>
      <Column gap={2} isFlexible>
        <Row align="baseline" justify="space-between">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textSecondary" style={styles.time}>
            {time}
          </Text>
        </Row>
        <Text color={read ? 'textSecondary' : 'text'}>{body}</Text>
      </Column>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, paddingVertical: 12 },
  time: { flexShrink: 0 },
  unreadDot: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 14,
    height: 14,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
}));
