import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type JSX } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { endSession } from '../../services/api';
import { useSignOutMutation } from '../../services/sessionApi';
import { ConfirmDialog, ListRow } from '../common';

export const SignOutRow = (): JSX.Element => {
  const dispatch = useAppDispatch();
  const [revokeSession] = useSignOutMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const signOut = async (): Promise<void> => {
    // A failure is ignored, so that a member can also sign out offline.
    await revokeSession();
    endSession(dispatch);
  };

  return (
    <>
      <ListRow
        icon={LogOut}
        tone="neutral"
        title="Sign out"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon={LogOut}
        title="Sign out?"
        message="Your wallet, spots and orders stay in your account. A listing you haven't saved is removed from this phone."
        confirmLabel="Yes, sign out"
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};
