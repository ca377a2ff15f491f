import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { JSX } from 'react';
import { DayGroupedList, EmptyState, Screen } from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { StaffActionRow } from '../../components/staff/StaffActionRow';
import { STAFF_ACTION_TYPE_DETAILS } from '../../constants/staffActionTypes';
import type { StackScreenProps } from '../../navigation/types';
import { useListStaffActionsInfiniteQuery } from '../../services/staffApi';
import type { StaffAction } from '../../types/api';

export const AuditLogScreen = ({ navigation }: StackScreenProps<'AuditLog'>): JSX.Element => {
  const actionsQuery = useListStaffActionsInfiniteQuery();

  const openSubject = ({ type, subjectId, member }: StaffAction): void => {
    const { subject } = STAFF_ACTION_TYPE_DETAILS[type];
    if (subject === 'listing') {
      navigation.navigate('ReviewDetail', { listingId: subjectId });
    } else if (subject === 'order') {
      navigation.navigate('OrderDetail', { orderId: subjectId });
    } else if (member !== null) {
      navigation.navigate('MemberDetail', { userId: member.id });
    }
  };

  return (
    <Screen
      header={<StackHeader title="Audit log" />}
      offlineMessage="The latest actions may be missing."
    >
      <DayGroupedList
        query={actionsQuery}
        renderRow={action => <StaffActionRow action={action} onPress={() => openSubject(action)} />}
        emptyState={
          <EmptyState
            icon={ScrollText}
            title="No actions yet"
            message="Every staff decision is recorded here, with who made it and why."
          />
        }
      />
    </Screen>
  );
};
