import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { JSX } from 'react';
import {
  CardsSkeleton,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  ScrollContent,
} from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { QueueOverview } from '../../components/staff/QueueOverview';
import type { StackScreenProps } from '../../navigation/types';
import { useGetQueueCountsQuery } from '../../services/staffApi';

export const StaffHomeScreen = ({ navigation }: StackScreenProps<'StaffHome'>): JSX.Element => {
  const countsQuery = useGetQueueCountsQuery();
  return (
    <Screen
      header={<StackHeader title="Staff tools" />}
      offlineMessage="Reconnect for the latest counts."
    >
      <QueryView query={countsQuery} skeleton={<CardsSkeleton heights={[120, 260, 130]} />}>
        {counts => (
          <ScrollContent onRefresh={countsQuery.refetch}>
            <QueueOverview counts={counts} />
            <ListGroup title="Records">
              <ListRow
                icon={UserRoundSearch}
                tone="neutral"
                title="Find a member"
                subtitle="Wallet, orders and suspension"
                onPress={() => navigation.navigate('MemberLookup')}
              />
              <ListRow
                icon={ScrollText}
                tone="neutral"
                title="Audit log"
                subtitle="Who did what, and why"
                onPress={() => navigation.navigate('AuditLog')}
              />
            </ListGroup>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};
