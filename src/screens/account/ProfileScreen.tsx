import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { JSX } from 'react';
import { AccountMenu } from '../../components/account/AccountMenu';
import { BreakNotice } from '../../components/account/BreakNotice';
import { MarketplaceMenu } from '../../components/account/MarketplaceMenu';
import { ProfileCard } from '../../components/account/ProfileCard';
import { SignOutRow } from '../../components/account/SignOutRow';
import { SuspensionNotice } from '../../components/account/SuspensionNotice';
import { IconButton, ListGroup, ListRow, Screen, ScrollContent } from '../../components/common';
import { TabHeader } from '../../components/navigation/Header';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import type { TabScreenProps } from '../../navigation/types';
import { useGetCurrentUserQuery } from '../../services/sessionApi';
import { useGetWalletQuery } from '../../services/walletApi';

export const ProfileScreen = ({ navigation }: TabScreenProps<'Profile'>): JSX.Element => {
  const user = useCurrentUser();
  const userQuery = useGetCurrentUserQuery();
  const walletQuery = useGetWalletQuery();
  const refetchProfile = (): Promise<unknown> =>
    Promise.all([userQuery.refetch(), walletQuery.refetch()]);
  useRefetchOnReturn(refetchProfile);

  const editButton = (
    <IconButton
      icon={Pencil}
      label="Edit handle"
      onPress={() => navigation.navigate('EditHandle')}
    />
  );

  return (
    <Screen
      header={<TabHeader title="Profile" trailing={editButton} />}
      offlineMessage="Reconnect to change your settings."
    >
      <ScrollContent onRefresh={refetchProfile}>
        <ProfileCard user={user} />
        <SuspensionNotice reason={user.suspensionReason} />
        <BreakNotice endsAt={user.selfExcludedUntil} />
        {user.isReviewer && user.suspensionReason === null && (
          <ListGroup>
            <ListRow
              icon={ShieldCheck}
              tone="hero"
              title="Staff tools"
              subtitle="Reviews, payouts and disputes"
              onPress={() => navigation.navigate('StaffHome')}
            />
          </ListGroup>
        )}
        <MarketplaceMenu user={user} wallet={walletQuery.currentData} />
        <AccountMenu />
        <ListGroup>
          <SignOutRow />
          <ListRow
            icon={Trash2}
            tone="danger"
            title="Request data deletion"
            subtitle="Close your account for good"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
};
