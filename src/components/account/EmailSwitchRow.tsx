import Mail from 'lucide-react-native/icons/mail';
import { useState, type JSX } from 'react';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { toApiError } from '../../services/apiError';
import { useUpdateCurrentUserMutation } from '../../services/sessionApi';
import { SwitchRow } from '../common';

/** Moves at once, and moves back if the change is not saved. */
export const EmailSwitchRow = (): JSX.Element => {
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const showSnackbar = useSnackbar();
  const [updateCurrentUser] = useUpdateCurrentUserMutation();
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  const savePreference = async (isEmailEnabled: boolean): Promise<void> => {
    setPendingValue(isEmailEnabled);
    const { error } = await updateCurrentUser({ isEmailEnabled });
    setPendingValue(null);
    if (error) {
      showSnackbar(toApiError(error).message, 'error');
    }
  };

  return (
    <SwitchRow
      icon={Mail}
      title="Email updates"
      subtitle="Wins, sales, refunds and shipping"
      value={pendingValue ?? user.isEmailEnabled}
      isDisabled={isOffline || pendingValue !== null}
      onChange={value => void savePreference(value)}
    />
  );
};
