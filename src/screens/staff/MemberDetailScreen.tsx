import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Tag from 'lucide-react-native/icons/tag';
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
import { MemberCard } from '../../components/staff/MemberCard';
import { MemberNotices } from '../../components/staff/MemberNotices';
import { MemberWalletCard } from '../../components/staff/MemberWalletCard';
import { SuspensionActions } from '../../components/staff/SuspensionActions';
import type { StackScreenProps } from '../../navigation/types';
import { useGetMemberQuery } from '../../services/staffApi';

export const MemberDetailScreen = ({
  navigation,
  route,
}: StackScreenProps<'MemberDetail'>): JSX.Element => {
  const { userId } = route.params;
  const memberQuery = useGetMemberQuery(userId);
  const openListings = (): void => navigation.navigate('MemberListings', { userId });
  return (
    <Screen
      header={<StackHeader title="Member" />}
      offlineMessage="Reconnect to suspend or reinstate."
    >
      <QueryView query={memberQuery} skeleton={<CardsSkeleton heights={[166, 176, 182]} />}>
        {member => (
          <>
            <ScrollContent onRefresh={memberQuery.refetch}>
              <MemberNotices member={member} onOpenListings={openListings} />
              <MemberCard member={member} />
              <MemberWalletCard wallet={member.wallet} />
              <ListGroup>
                <ListRow
                  icon={ReceiptText}
                  title="Wallet history"
                  onPress={() => navigation.navigate('MemberTransactions', { userId })}
                />
                <ListRow
                  icon={Package}
                  title="Orders"
                  onPress={() => navigation.navigate('MemberOrders', { userId })}
                />
                <ListRow icon={Tag} title="Live listings" onPress={openListings} />
              </ListGroup>
            </ScrollContent>
            {(member.canSuspend || member.canReinstate) && <SuspensionActions member={member} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
};
