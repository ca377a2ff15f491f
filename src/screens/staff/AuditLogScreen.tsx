import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { JSX } from 'react';
import { EmptyState, PagedList, Screen } from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { StaffActionCard } from '../../components/staff/StaffActionCard';
import { useListStaffActionsInfiniteQuery } from '../../services/staffApi';

export const AuditLogScreen = (): JSX.Element => {
  const actionsQuery = useListStaffActionsInfiniteQuery();
  return (
    <Screen
      header={<StackHeader title="Audit log" />}
      offlineMessage="The latest actions may be missing."
    >
      <PagedList
        query={actionsQuery}
        renderItem={({ item }) => <StaffActionCard action={item} />}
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
