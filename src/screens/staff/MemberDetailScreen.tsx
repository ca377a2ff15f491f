import Package from 'lucide-react-native/icons/package';
import Pause from 'lucide-react-native/icons/pause';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { JSX } from 'react';
import {
  ListGroup,
  ListRow,
  Notice,
  QueryView,
  Screen,
  ScrollContent,
} from '../../components/common';
import { StackHeader } from '../../components/navigation/Header';
import { MemberCard } from '../../components/staff/MemberCard';
import { MemberWalletCard } from '../../components/staff/MemberWalletCard';
import { SuspensionActions } from '../../components/staff/SuspensionActions';
import type { StackScreenProps } from '../../navigation/types';
import { useGetMemberQuery } from '../../services/staffApi';
import { formatDateTime } from '../../utils/time';

export const MemberDetailScreen = ({
  navigation,
  route,
}: StackScreenProps<'MemberDetail'>): JSX.Element => {
  const { userId } = route.params;
  const memberQuery = useGetMemberQuery(userId);
  return (
    <Screen
      header={<StackHeader title="Member" />}
      offlineMessage="Reconnect to suspend or reinstate."
    >
      <QueryView query={memberQuery}>
        {member => (
          <>
            <ScrollContent onRefresh={memberQuery.refetch}>
              {member.suspensionReason !== null && (
                <Notice
                  tone="danger"
                  icon={ShieldAlert}
                  title="Suspended"
                  message={member.suspensionReason}
                />
              )}
              {member.selfExcludedUntil !== null && (
                <Notice
                  icon={Pause}
                  title="Taking a break"
                  message={`Until ${formatDateTime(member.selfExcludedUntil)}`}
                />
              )}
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
              </ListGroup>
            </ScrollContent>
            {(member.canSuspend || member.canReinstate) && <SuspensionActions member={member} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
};
