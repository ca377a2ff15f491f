import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { JSX } from 'react';
import { View } from 'react-native';
import { radii } from '../../config/theme';
import { STAFF_ACTION_TYPE_DETAILS } from '../../constants/staffActionTypes';
import { createStylesHook } from '../../hooks/useColors';
import type { StaffAction } from '../../types/api';
import { formatHandle } from '../../utils/text';
import { formatTime } from '../../utils/time';
import { Column, Icon, IconCircle, Row, Text, Touchable } from '../common';

interface StaffActionRowProps {
  action: StaffAction;
  onPress: () => void;
}

export const StaffActionRow = ({ action, onPress }: StaffActionRowProps): JSX.Element => {
  const styles = useStyles();
  const { title, icon, tone } = STAFF_ACTION_TYPE_DETAILS[action.type];
  const subjectName = action.member ? formatHandle(action.member.handle) : action.listingTitle;
  return (
    <Touchable disabled={subjectName === null} onPress={onPress} style={styles.row}>
      <Row gap={12}>
        <IconCircle icon={icon} tone={tone} />
        <Column gap={2} isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text numberOfLines={2}>{subjectName ?? 'Deleted listing'}</Text>
          <Text variant="caption" color="textSecondary">
            By {formatHandle(action.actor.handle)} · {formatTime(action.createdAt)}
          </Text>
        </Column>
        {subjectName !== null && <Icon icon={ChevronRight} color="textSecondary" />}
      </Row>
      {action.reason !== null && (
        <View style={styles.reason}>
          <Text variant="caption">{action.reason}</Text>
        </View>
      )}
    </Touchable>
  );
};

const useStyles = createStylesHook(colors => ({
  row: { gap: 8, paddingVertical: 12 },
  reason: {
    marginLeft: 52,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
}));
