import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type JSX } from 'react';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useReinstateMemberMutation, useSuspendMemberMutation } from '../../services/staffApi';
import type { Member } from '../../types/api';
import { formatCount, formatHandle } from '../../utils/text';
import { ActionBar, Button, ReasonDialog } from '../common';

const SUSPENSION_PRESETS = [
  { label: 'Not shipping', reason: 'Several of your orders were never shipped.' },
  { label: 'Counterfeit', reason: 'An item you listed appears to be counterfeit.' },
  { label: 'Payments', reason: "We're checking a payment on your account." },
];

export const SuspensionActions = ({ member }: { member: Member }): JSX.Element => {
  const showSnackbar = useSnackbar();
  const [suspendMember] = useSuspendMemberMutation();
  const [reinstateMember] = useReinstateMemberMutation();
  const [openDialog, setOpenDialog] = useState<'suspend' | 'reinstate' | null>(null);
  const name = formatHandle(member.handle);

  const confirmSuspension = async (reason: string): Promise<void> => {
    await suspendMember({ userId: member.id, reason }).unwrap();
    showSnackbar(`${name} is suspended.`);
  };

  const confirmReinstatement = async (reason: string): Promise<void> => {
    await reinstateMember({ userId: member.id, reason }).unwrap();
    showSnackbar(`${name} is reinstated.`);
  };

  return (
    <>
      <ActionBar>
        {member.canReinstate ? (
          <Button
            label="Reinstate member"
            icon={UserRoundCheck}
            requiresConnection
            onPress={() => setOpenDialog('reinstate')}
          />
        ) : (
          <Button
            label="Suspend member"
            variant="dangerOutlined"
            icon={UserRoundX}
            requiresConnection
            onPress={() => setOpenDialog('suspend')}
          />
        )}
      </ActionBar>
      <ReasonDialog
        isVisible={openDialog === 'suspend'}
        icon={UserRoundX}
        title={`Suspend ${name}?`}
        message={describeSuspension(member)}
        confirmLabel="Suspend"
        isDestructive
        presets={SUSPENSION_PRESETS}
        onConfirm={confirmSuspension}
        onClose={() => setOpenDialog(null)}
      />
      <ReasonDialog
        isVisible={openDialog === 'reinstate'}
        icon={UserRoundCheck}
        title={`Reinstate ${name}?`}
        message="Their suspension ends at once. They'll see your reason."
        confirmLabel="Reinstate"
        onConfirm={confirmReinstatement}
        onClose={() => setOpenDialog(null)}
      />
    </>
  );
};

function describeSuspension({ liveListingCount }: Member): string {
  const effects = "They'll see your reason, and can't list, buy, add funds or withdraw.";
  return liveListingCount === 0
    ? effects
    : `${effects} This doesn't cancel their ${formatCount(liveListingCount, 'live listing')}.`;
}
